import type { ReactNode } from 'react';
import { RunOverview } from '@/components/history/RunOverview';
import { RunRow } from '@/components/history/RunRow';
import { Screen } from '@/components/ui/Screen';
import { VirtualList } from '@/components/ui/VirtualList';
import { useSavedRuns } from '@/hooks/run/useSavedRuns';
import { useNow } from '@/hooks/useDeviceState';

export default function RunScreen(): ReactNode {
  const runsQuery = useSavedRuns();
  const now = useNow();
  return (
    <Screen>
      <VirtualList
        data={runsQuery.data}
        keyExtractor={(run) => run.id}
        renderItem={({ item }) => <RunRow run={item} now={now} />}
        ListHeaderComponent={<RunOverview runsQuery={runsQuery} now={now} />}
      />
    </Screen>
  );
}
