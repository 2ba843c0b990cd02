import { useState } from 'react';
import type { Run, Trace } from '@/domain/recording/types';
import { useServices } from '../useServices';
import { useActiveRun } from './useActiveRun';

/**
 * Returns the run that waits on its summary. Steps and the health store's heart rate arrive after the end.
 * The last value outlives Save and Discard, so that the summary stays on screen while it closes.
 */
export function useEndedRun(): { run: Run; trace: Trace } | null {
  const { getEndedRun } = useServices().run;
  const summary = useActiveRun((snapshot) => snapshot?.summary);
  const [endedRun, setEndedRun] = useState(getEndedRun);
  const trace = getEndedRun()?.trace;
  if (summary && trace && summary !== endedRun?.run) setEndedRun({ run: summary, trace });
  return endedRun;
}
