import { useState, type ReactNode } from 'react';
import { NoRunScreen } from '@/components/run/NoRunScreen';
import { RunSummary } from '@/components/run/RunSummary';
import { useServices } from '@/hooks/useServices';

export default function RunSummaryScreen(): ReactNode {
  // Held in state, so that the summary stays on screen while it closes after Save or Discard.
  const [endedRun] = useState(useServices().run.getEndedRun);
  return endedRun ? <RunSummary {...endedRun} /> : <NoRunScreen />;
}
