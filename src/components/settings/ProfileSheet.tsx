import type { ReactNode } from 'react';
import { useProfileForm, useSaveProfile } from '@/hooks/settings/useProfileForm';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { ProfileInputs } from './ProfileInputs';

export function ProfileSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { control, handleSubmit, formState } = useProfileForm();
  const saveProfile = useSaveProfile();
  return (
    <Sheet title="Your profile" hasUnsavedChanges={formState.isDirty} onClose={onClose}>
      <ProfileInputs control={control} />
      <Button
        label="Save profile"
        icon="checkmark"
        isLoading={saveProfile.isPending}
        onPress={handleSubmit((fields) => saveProfile.mutate(fields, { onSuccess: onClose }))}
      />
    </Sheet>
  );
}
