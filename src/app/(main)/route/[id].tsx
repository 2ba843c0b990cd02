import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RouteDetail } from '@/components/routes/detail/RouteDetail';
import { BackBar } from '@/components/ui/BackBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { ScrollScreen } from '@/components/ui/Screen';
import { useRouteBookmarks } from '@/hooks/routes/useBookmarks';
import { useRoute } from '@/hooks/routes/useRoutes';

const SKELETON_HEIGHTS = [240, 76, 116, 160];

export default function RouteDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const routeQuery = useRoute(id);
  const bookmarksQuery = useRouteBookmarks(id);

  if (routeQuery.data && bookmarksQuery.data) {
    return <RouteDetail route={routeQuery.data} bookmarks={bookmarksQuery.data} />;
  }
  return (
    <ScrollScreen topBar={<BackBar />}>
      <QueryState<unknown>
        query={routeQuery.data ? bookmarksQuery : routeQuery}
        errorTitle="Couldn't open this route"
        skeletonHeights={SKELETON_HEIGHTS}
      >
        {() => (
          <EmptyState icon="map" title="Route not found" message="It has been deleted from this phone.">
            <Button label="Go to Routes" onPress={() => router.dismissTo('/')} />
          </EmptyState>
        )}
      </QueryState>
    </ScrollScreen>
  );
}
