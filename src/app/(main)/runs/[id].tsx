import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SavedRun } from '@/components/history/SavedRun';
import { SavedRunActions } from '@/components/history/SavedRunActions';
import { BackBar } from '@/components/ui/BackBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FlatIconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { ScrollScreen } from '@/components/ui/Screen';
import { useDeleteRun, useSavedRun } from '@/hooks/run/useSavedRuns';
import { navigateBack } from '@/hooks/useBackNavigation';

export default function SavedRunScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const runQuery = useSavedRun(id);
  const deleteRun = useDeleteRun(id);

  return (
    <ScrollScreen
      topBar={
        <BackBar>
          {runQuery.data && (
            <FlatIconButton
              icon="trash-outline"
              label="Delete run"
              tone="danger"
              onPress={() => deleteRun.mutate()}
            />
          )}
        </BackBar>
      }
      footer={runQuery.data && <SavedRunActions run={runQuery.data} />}
    >
      <QueryState query={runQuery} errorTitle="Couldn't load this run" skeletonHeights={[72, 76, 216]}>
        {(run) =>
          run ? (
            <SavedRun run={run} />
          ) : (
            <EmptyState icon="footsteps" title="Run not found" message="This run has been deleted.">
              <Button label="Go back" onPress={navigateBack} />
            </EmptyState>
          )
        }
      </QueryState>
    </ScrollScreen>
  );
}
