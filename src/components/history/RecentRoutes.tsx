import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { sortRoutesByLastUse } from '@/domain/history/recentRoutes';
import type { Run } from '@/domain/recording/types';
import type { RouteSummary } from '@/domain/routes/types';
import { useRoutes } from '@/hooks/routes/useRoutes';
import { useUnits } from '@/hooks/useSettings';
import { formatDistance } from '@/utils/formatDistance';
import { RouteThumbnail } from '../map/RouteThumbnail';
import { RouteCard } from '../routes/RouteCard';
import { AppText } from '../ui/AppText';
import { PressableCard } from '../ui/PressableCard';
import { Section } from '../ui/Section';

const TILE_COUNT = 3;

function openRoute(route: RouteSummary): void {
  router.navigate(`/route/${route.id}`);
}

function RouteTile({ route }: { route: RouteSummary }): ReactNode {
  const distance = formatDistance(route.distanceM, useUnits());
  return (
    <PressableCard
      aria-label={`${route.name}, ${distance}`}
      onPress={() => openRoute(route)}
      isPadded={false}
      containerClassName="flex-1"
      className="items-center gap-1.5 p-2"
    >
      <RouteThumbnail previewLine={route.previewLine} />
      <View className="w-full grow justify-center">
        <AppText variant="label" numberOfLines={2} maxFontSizeMultiplier={1.2} className="text-center">
          {route.name}
        </AppText>
      </View>
      <AppText variant="numberSmall" tone="accent" numberOfLines={1} adjustsFontSizeToFit>
        {distance}
      </AppText>
    </PressableCard>
  );
}

/** A row of tiles, or full-width cards when there are too few routes to fill the row. */
export function RecentRoutes({ runs }: { runs: readonly Run[] }): ReactNode {
  const routes = sortRoutesByLastUse(useRoutes().data ?? [], runs).slice(0, TILE_COUNT);
  if (routes.length === 0) return null;
  return (
    <Section title="Recent routes">
      {routes.length === TILE_COUNT ? (
        <View className="flex-row gap-2">
          {routes.map((route) => (
            <RouteTile key={route.id} route={route} />
          ))}
        </View>
      ) : (
        routes.map((route) => <RouteCard key={route.id} route={route} onPress={() => openRoute(route)} />)
      )}
    </Section>
  );
}
