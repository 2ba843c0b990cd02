import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { ActiveRun } from '@/components/run/ActiveRun';
import { NoRunScreen } from '@/components/run/NoRunScreen';
import { useActiveRun } from '@/hooks/run/useActiveRun';

export default function ActiveRunScreen(): ReactNode {
  const run = useActiveRun((snapshot) => snapshot);
  if (!run) return <NoRunScreen />;
  return run.status === 'ended' ? <Redirect href="/run-summary" /> : <ActiveRun run={run} />;
}
