import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RouteThumbnail } from '@/components/map/RouteThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { FlatIconButton } from '@/components/ui/IconButton';
import { PressableCard } from '@/components/ui/PressableCard';
import type { RouteSummary } from '@/domain/routes/types';
import { useUnits } from '@/hooks/useSettings';
import { formatDistance, formatElevation } from '@/utils/formatDistance';
import { ROUTE_SOURCE_LABELS } from './routeSourceLabels';

interface RouteCardProps {
  route: RouteSummary;
  onPress: () => void;
  /** Adds the button that opens the route's actions. */
  onOpenActions?: () => void;
}

export function RouteCard({ route, onPress, onOpenActions }: RouteCardProps): ReactNode {
  const units = useUnits();
  const source = ROUTE_SOURCE_LABELS[route.source];
  const distance = formatDistance(route.distanceM, units);
  const gain = route.elevationGainM === null ? null : formatElevation(route.elevationGainM, units);

  return (
    <View className="justify-center">
      <PressableCard
        aria-label={`${route.name}, ${distance}, ${gain ? `${gain} gain` : 'no elevation data'}, ${source}`}
        onPress={onPress}
        isPadded={false}
        className={`flex-row items-center gap-3.5 p-2.5 ${onOpenActions ? 'pr-10' : ''}`}
      >
        <RouteThumbnail previewLine={route.previewLine} />
        <View className="flex-1 gap-0.5">
          <AppText variant="overline" tone="secondary">
            {source}
          </AppText>
          <AppText variant="cardTitle" numberOfLines={2}>
            {route.name}
          </AppText>
          <View className="mt-0.5 flex-row flex-wrap items-center gap-x-3">
            <AppText variant="numberSmall" tone="accent">
              {distance}
            </AppText>
            <View className="flex-row items-center gap-1">
              <Icon name="arrow-up" size={14} tone="secondary" />
              <AppText variant="numberSmall" tone="secondary">
                {gain ?? '–'}
              </AppText>
            </View>
          </View>
        </View>
      </PressableCard>
      {onOpenActions && (
        <View className="absolute right-0">
          <FlatIconButton
            icon="ellipsis-vertical"
            label={`Actions for ${route.name}`}
            tone="secondary"
            iconSize={20}
            onPress={onOpenActions}
          />
        </View>
      )}
    </View>
  );
}
