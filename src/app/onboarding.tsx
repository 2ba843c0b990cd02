import type { ReactNode } from 'react';
import { Header } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';

export default function OnboardingScreen(): ReactNode {
  return (
    <ScrollScreen>
      <Header overline="Welcome to" title="Farstride" />
    </ScrollScreen>
  );
}
