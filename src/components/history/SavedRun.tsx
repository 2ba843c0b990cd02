import type { ReactNode } from 'react';
import type { Run } from '@/domain/recording/types';
import { SESSION_NAMES } from '@/domain/workout/types';
import { useSavedTrace } from '@/hooks/run/useSavedRuns';
import { useNow } from '@/hooks/useDeviceState';
import { formatRelativeDate, formatTimeOfDay } from '@/utils/formatDate';
import { Header } from '../ui/Header';
import { QueryState } from '../ui/QueryState';
import { RunBookmarks } from './RunBookmarks';
import { DetailRunStats, MainRunStats } from './RunStats';
import { getRunTitle } from './runTexts';
import { SplitsCard } from './SplitsCard';
import { TraceExplorer } from './TraceExplorer';

export function SavedRun({ run }: { run: Run }): ReactNode {
  const traceQuery = useSavedTrace(run.id);
  const start = `${formatRelativeDate(run.startedAt, useNow())} ${formatTimeOfDay(run.startedAt)}`;
  return (
    <>
      <Header
        overline={run.sessionType ? `${start} · ${SESSION_NAMES[run.sessionType]}` : start}
        title={getRunTitle(run)}
      />
      <MainRunStats run={run} />
      <QueryState query={traceQuery} errorTitle="Couldn't load the track" skeletonHeights={[216, 148]}>
        {(trace) => (
          <>
            <TraceExplorer run={run} trace={trace} />
            <DetailRunStats run={run} />
            <SplitsCard trace={trace} />
            <RunBookmarks runId={run.id} trace={trace} />
          </>
        )}
      </QueryState>
    </>
  );
}
