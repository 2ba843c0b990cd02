import type { ReactNode } from 'react';
import { Header } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';

export default function RunScreen(): ReactNode {
  return (
    <ScrollScreen>
      <Header overline="Farstride" title="Run" />
    </ScrollScreen>
  );
}
