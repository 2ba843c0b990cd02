import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { suggestRoutes } from '@/domain/coach/routeSuggestions';
import type { RouteSummary } from '@/domain/routes/types';
import { useRoutes } from '@/hooks/routes/useRoutes';
import { useUnits } from '@/hooks/useSettings';
import { formatDistance } from '@/utils/formatDistance';
import type { Units } from '@/utils/units';
import { RouteThumbnail } from '../map/RouteThumbnail';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { PressableArea } from '../ui/PressableArea';
import { QueryState } from '../ui/QueryState';
import { RowGroup } from '../ui/RowGroup';

const NEGLIGIBLE_DIFFERENCE_M = 200;

interface SuggestedRoutesProps {
  distanceM: number;
  isDisabled: boolean;
  onSelect: (routeId: string) => void;
}

function describeFit(differenceM: number, units: Units): string {
  if (Math.abs(differenceM) < NEGLIGIBLE_DIFFERENCE_M) return 'Just right';
  return `${formatDistance(Math.abs(differenceM), units)} ${differenceM > 0 ? 'longer' : 'shorter'}`;
}

function RouteRow({
  route,
  distanceM,
  isDisabled,
  onSelect,
}: SuggestedRoutesProps & { route: RouteSummary }): ReactNode {
  const units = useUnits();
  return (
    <PressableArea
      disabled={isDisabled}
      onPress={() => onSelect(route.id)}
      className="flex-row items-center gap-3 p-2.5 pr-4"
    >
      <RouteThumbnail previewLine={route.previewLine} size={52} />
      <View className="flex-1 gap-0.5">
        <AppText variant="label" numberOfLines={1}>
          {route.name}
        </AppText>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="numberSmall" tone="accent">
            {formatDistance(route.distanceM, units)}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {describeFit(route.distanceM - distanceM, units)}
          </AppText>
        </View>
      </View>
      <Icon name="play-circle" size={28} tone="accent" />
    </PressableArea>
  );
}

/** The saved routes that are about `distanceM` long. */
export function SuggestedRoutes(props: SuggestedRoutesProps): ReactNode {
  const units = useUnits();
  const routesQuery = useRoutes();
  return (
    <>
      <AppText variant="overline" tone="secondary" className="px-1">
        Routes of about {formatDistance(props.distanceM, units)}
      </AppText>
      <QueryState query={routesQuery} errorTitle="Couldn't load your routes" skeletonHeights={[80]}>
        {(routes) => {
          const suggestions = suggestRoutes(routes, props.distanceM);
          return (
            <RowGroup>
              {suggestions.map((route) => (
                <RouteRow key={route.id} route={route} {...props} />
              ))}
              {suggestions.length === 0 && (
                <ListRow
                  icon="map"
                  label="Plan a route"
                  description="No saved route is close to this distance."
                  onPress={() => router.navigate('/planner')}
                />
              )}
            </RowGroup>
          );
        }}
      </QueryState>
    </>
  );
}
