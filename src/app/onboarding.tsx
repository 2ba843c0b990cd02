import { useState, type ReactNode } from 'react';
import { PermissionsStep } from '@/components/onboarding/PermissionsStep';
import { ProfileStep } from '@/components/onboarding/ProfileStep';
import { WelcomeStep } from '@/components/onboarding/WelcomeStep';
import { useProfileForm } from '@/hooks/settings/useProfileForm';

export default function OnboardingScreen(): ReactNode {
  const [step, setStep] = useState<'welcome' | 'permissions' | 'profile'>('welcome');
  // Held here so that going back a step keeps what was typed.
  const form = useProfileForm();

  switch (step) {
    case 'welcome':
      return <WelcomeStep onContinue={() => setStep('permissions')} />;
    case 'permissions':
      return <PermissionsStep onBack={() => setStep('welcome')} onContinue={() => setStep('profile')} />;
    case 'profile':
      return <ProfileStep form={form} onBack={() => setStep('permissions')} />;
  }
}
