import type { ReactNode } from 'react';
import { BackBar } from '@/components/ui/BackBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { ScrollScreen } from '@/components/ui/Screen';
import { useRoute } from '@/hooks/routes/useRoutes';
import { navigateBack } from '@/hooks/useBackNavigation';
import { Planner } from './Planner';

const SKELETON_HEIGHTS = [360, 160];

/** Loads a saved route and opens it in the planner. */
export function SavedRoutePlanner({ routeId }: { routeId: string }): ReactNode {
  const query = useRoute(routeId);
  if (query.data?.source === 'planned') return <Planner key={routeId} route={query.data} />;

  return (
    <ScrollScreen topBar={<BackBar />}>
      <QueryState query={query} errorTitle="Couldn't load this route" skeletonHeights={SKELETON_HEIGHTS}>
        {(route) => (
          <EmptyState
            icon="map"
            title="Can't edit this route"
            message={route ? 'An imported route keeps the line of its GPX file.' : 'It has been deleted.'}
          >
            <Button label="Go back" onPress={navigateBack} />
          </EmptyState>
        )}
      </QueryState>
    </ScrollScreen>
  );
}
