import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSaveProfile, type ProfileForm } from '@/hooks/settings/useProfileForm';
import { ProfileInputs, UnitsInput } from '../settings/ProfileInputs';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { ScrollScreen } from '../ui/Screen';
import { StepBar } from './StepBar';

export function ProfileStep({ form, onBack }: { form: ProfileForm; onBack: () => void }): ReactNode {
  const saveProfile = useSaveProfile();
  const submitForm = form.handleSubmit((fields) => saveProfile.mutate(fields));
  return (
    <ScrollScreen
      topBar={<StepBar stepNumber={3} onBack={onBack} />}
      footer={
        <Button label="Finish" icon="checkmark" isLoading={saveProfile.isPending} onPress={submitForm} />
      }
    >
      <Header overline="Step 3 of 3" title="About you" />
      <AppText tone="secondary" className="px-1">
        Your age or max heart rate sets your training zones.
      </AppText>
      <View className="mt-1 gap-5">
        <ProfileInputs control={form.control} />
        <UnitsInput control={form.control} />
      </View>
    </ScrollScreen>
  );
}
