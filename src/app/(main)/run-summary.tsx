import type { ReactNode } from 'react';
import { NoRunScreen } from '@/components/run/NoRunScreen';
import { RunSummary } from '@/components/run/RunSummary';
import { useEndedRun } from '@/hooks/run/useEndedRun';

export default function RunSummaryScreen(): ReactNode {
  const endedRun = useEndedRun();
  return endedRun ? <RunSummary {...endedRun} /> : <NoRunScreen />;
}
