import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Run } from '@/domain/recording/types';
import { SESSION_NAMES } from '@/domain/workout/types';
import { useUnits } from '@/hooks/useSettings';
import { formatRelativeDate } from '@/utils/formatDate';
import { formatDistance } from '@/utils/formatDistance';
import { formatTimer } from '@/utils/formatDuration';
import { RouteThumbnail } from '../map/RouteThumbnail';
import { AppText } from '../ui/AppText';
import { PressableCard } from '../ui/PressableCard';
import { formatAveragePace, getRunTitle } from './runTexts';

export function RunRow({ run, now }: { run: Run; now: number }): ReactNode {
  const units = useUnits();
  const date = formatRelativeDate(run.startedAt, now);
  const distance = formatDistance(run.distanceM, units);
  const time = formatTimer(run.movingTimeS);

  return (
    <PressableCard
      aria-label={`${date}, ${getRunTitle(run)}, ${distance} in ${time}`}
      onPress={() => router.navigate(`/runs/${run.id}`)}
      isPadded={false}
      className="flex-row items-center gap-3 p-2.5"
    >
      <RouteThumbnail previewLine={run.previewLine} size={68} />
      <View className="flex-1 gap-0.5">
        <AppText variant="caption" tone="secondary" numberOfLines={1}>
          {run.sessionType ? `${date} · ${SESSION_NAMES[run.sessionType]}` : date}
        </AppText>
        <AppText variant="cardTitle" numberOfLines={1}>
          {getRunTitle(run)}
        </AppText>
        <View className="flex-row flex-wrap gap-x-3">
          <AppText variant="numberSmall" tone="accent">
            {distance}
          </AppText>
          <AppText variant="numberSmall" tone="secondary">
            {time}
          </AppText>
          <AppText variant="numberSmall" tone="secondary">
            {`${formatAveragePace(run, units)}/${units}`}
          </AppText>
        </View>
      </View>
    </PressableCard>
  );
}
