import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { OfflineMap } from '@/domain/ways/types';
import { useDeleteMap } from '@/hooks/maps/useOfflineMaps';
import { useNow } from '@/hooks/useDeviceState';
import { formatBytes, formatCount } from '@/utils/formatCount';
import { formatShortDate } from '@/utils/formatDate';
import { RouteThumbnail } from '../map/RouteThumbnail';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FlatIconButton } from '../ui/IconButton';
import { PressableArea } from '../ui/PressableArea';

export function OfflineMapCard({ map, onPress }: { map: OfflineMap; onPress: () => void }): ReactNode {
  const deleteMap = useDeleteMap();
  const now = useNow();
  const size = formatBytes(map.sizeBytes);
  const wayCount = formatCount(map.wayCount, 'path or road', 'paths and roads');
  return (
    <Card isPadded={false} className="flex-row items-center pr-1">
      <PressableArea onPress={onPress} className="flex-1 flex-row items-center gap-3.5 py-2.5 pl-2.5">
        <RouteThumbnail previewLine={map.outline} isFilled />
        <View className="flex-1 gap-0.5">
          <AppText variant="cardTitle" numberOfLines={2}>
            {map.name}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {wayCount}
          </AppText>
          <View className="flex-row flex-wrap items-baseline gap-x-2.5">
            <AppText variant="numberSmall" tone="accent">
              {size}
            </AppText>
            <AppText variant="caption" tone="secondary">
              Added {formatShortDate(map.createdAt, now)}
            </AppText>
          </View>
        </View>
      </PressableArea>
      <FlatIconButton
        icon="trash-outline"
        label={`Delete ${map.name}`}
        tone="secondary"
        iconSize={20}
        onPress={() => deleteMap.mutate(map)}
      />
    </Card>
  );
}
