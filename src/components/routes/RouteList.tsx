import { router } from 'expo-router';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { VirtualList } from '@/components/ui/VirtualList';
import { createRouteSearch } from '@/domain/routes/searchRoutes';
import type { RouteSummary } from '@/domain/routes/types';
import { useDeleteRoute } from '@/hooks/routes/useRouteActions';
import { formatInteger } from '@/utils/formatCount';
import { AddRouteButtons } from './AddRouteButtons';
import { RouteActions } from './RouteActions';
import { RouteCard } from './RouteCard';
import { SwipeToDelete } from './SwipeToDelete';

/** The Routes tab with at least one route. */
export function RouteList({ routes }: { routes: readonly RouteSummary[] }): ReactNode {
  const [query, setQuery] = useState('');
  const [menuRoute, setMenuRoute] = useState<RouteSummary | null>(null);
  const { mutate: deleteRoute } = useDeleteRoute();
  const searchRoutes = useMemo(() => createRouteSearch(routes), [routes]);
  const matchingRoutes = useMemo(() => searchRoutes(query), [searchRoutes, query]);

  const renderRoute = useCallback(
    ({ item: route }: { item: RouteSummary }) => (
      <SwipeToDelete onDelete={() => deleteRoute(route)}>
        {(isSwiping) => (
          <RouteCard
            route={route}
            onPress={() => {
              if (!isSwiping) router.navigate(`/route/${route.id}`);
            }}
            onOpenActions={() => setMenuRoute(route)}
          />
        )}
      </SwipeToDelete>
    ),
    [deleteRoute],
  );

  return (
    <Screen>
      <VirtualList
        data={matchingRoutes}
        keyExtractor={(route) => route.id}
        renderItem={renderRoute}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <Header overline={`${formatInteger(routes.length)} saved · Ready offline`} title="Routes" />
            <SearchField label="Search routes" value={query} onChangeText={setQuery} />
            <AddRouteButtons />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No matching routes"
            message="Check the spelling, or try fewer words."
          >
            <Button label="Show all routes" variant="neutral" onPress={() => setQuery('')} />
          </EmptyState>
        }
      />
      <RouteActions route={menuRoute} onClose={() => setMenuRoute(null)} />
    </Screen>
  );
}
