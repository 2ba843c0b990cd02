import type { ReactNode } from 'react';
import type { Preferences } from '@/domain/profile/preferences';
import { usePreference, useProfileSetting } from '@/hooks/useSettings';
import type { ChipOption } from '../ui/ChipGroup';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { ChoiceRow } from './ChoiceRow';
import { UNIT_OPTIONS } from './ProfileInputs';

const APPEARANCE_OPTIONS: ChipOption<Preferences['appearance']>[] = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'System' },
];

export function DisplaySettings(): ReactNode {
  const [units, setUnits] = useProfileSetting('units');
  const [appearance, setAppearance] = usePreference('appearance');
  return (
    <Section title="Display">
      <RowGroup>
        <ChoiceRow
          icon="speedometer"
          label="Units"
          options={UNIT_OPTIONS}
          value={units}
          onChange={setUnits}
        />
        <ChoiceRow
          icon="contrast"
          label="Appearance"
          description="Light is easier to read in sunshine"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={setAppearance}
        />
      </RowGroup>
    </Section>
  );
}
