import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Run } from '@/domain/recording/types';
import { formatCount } from '@/utils/formatCount';
import { formatLongDate } from '@/utils/formatDate';
import { StartCard } from '../run/StartCard';
import { Header } from '../ui/Header';
import { ListRow } from '../ui/ListRow';
import { QueryState } from '../ui/QueryState';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { RecentRoutes } from './RecentRoutes';
import { WeekCard } from './WeekCard';

function HistoryHeading({ runCount }: { runCount: number }): ReactNode {
  if (runCount > 0) return <Section title={`History · ${formatCount(runCount, 'run')}`} />;
  return (
    <Section title="History">
      <RowGroup>
        <ListRow
          icon="footsteps"
          label="No runs yet"
          description="Each run that you save appears here, with its map and splits."
        />
      </RowGroup>
    </Section>
  );
}

/** Everything on the Run tab above the history rows. */
export function RunOverview({
  runsQuery,
  now,
}: {
  runsQuery: UseQueryResult<Run[]>;
  now: number;
}): ReactNode {
  return (
    <View className="gap-3 pb-2.5">
      <Header overline={formatLongDate(now)} title="Run" />
      <StartCard />
      <QueryState query={runsQuery} errorTitle="Couldn't load your runs" skeletonHeights={[168, 96, 96]}>
        {(runs) => (
          <>
            <RecentRoutes runs={runs} />
            <Section title="This week">
              <WeekCard runs={runs} now={now} />
            </Section>
            <HistoryHeading runCount={runs.length} />
          </>
        )}
      </QueryState>
    </View>
  );
}
