import type { ReactNode } from 'react';
import type { Tip } from '@/domain/coach/types';
import { TipCard } from './TipCard';

export function RecoveryTips({ tips }: { tips: readonly Tip[] }): ReactNode {
  return <TipCard title="Recover well" tips={tips} />;
}
