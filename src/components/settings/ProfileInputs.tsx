import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Profile } from '@/domain/profile/profile';
import type { ProfileForm } from '@/hooks/settings/useProfileForm';
import type { Units } from '@/utils/units';
import { ChipGroup, type ChipOption } from '../ui/ChipGroup';
import { Field } from '../ui/Field';
import { TextField } from '../ui/TextField';

export const SEX_OPTIONS: ChipOption<Profile['sex']>[] = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
  { value: 'other', label: 'Other' },
  { value: null, label: 'Not set' },
];

export const UNIT_OPTIONS: ChipOption<Units>[] = [
  { value: 'km', label: 'Kilometres' },
  { value: 'mi', label: 'Miles' },
];

type InputProps = Pick<ProfileForm, 'control'>;

export function ProfileInputs({ control }: InputProps): ReactNode {
  const { field } = useController({ control, name: 'sex' });
  return (
    <>
      <TextField
        control={control}
        name="birthYear"
        label="Birth year"
        placeholder="YYYY"
        inputMode="numeric"
        maxLength={4}
      />
      <Field label="Sex (optional)">
        <ChipGroup
          label="Sex"
          options={SEX_OPTIONS}
          value={field.value}
          onChange={field.onChange}
          isStretched
        />
      </Field>
      <TextField
        control={control}
        name="maxHr"
        label="Max heart rate (optional)"
        hint="Leave it empty to use an estimate from your age."
        placeholder="bpm"
        inputMode="numeric"
        maxLength={3}
      />
    </>
  );
}

export function UnitsInput({ control }: InputProps): ReactNode {
  const { field } = useController({ control, name: 'units' });
  return (
    <Field label="Units">
      <ChipGroup
        label="Units"
        options={UNIT_OPTIONS}
        value={field.value}
        onChange={field.onChange}
        isStretched
      />
    </Field>
  );
}
