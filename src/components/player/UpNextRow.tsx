import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { canPlayEpisode, getRemainingS } from '@/domain/player/playback';
import { getSourceName } from '@/domain/podcasts/episodeStatus';
import type { Episode } from '@/domain/podcasts/types';
import { useIsOnline } from '@/hooks/useDeviceState';
import { useLayoutSize } from '@/hooks/useLayout';
import { formatDuration } from '@/utils/formatDuration';
import { Artwork } from '../podcasts/Artwork';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { PressableArea } from '../ui/PressableArea';

/** The gap that `Section` leaves between its children. */
const ROW_GAP = 10;

interface UpNextRowProps {
  episode: Episode;
  onPress: () => void;
  /** `rowCount` is negative for a drag upwards. */
  onMove: (rowCount: number) => void;
}

function describeEpisode(episode: Episode): string {
  const remainingS = getRemainingS(episode);
  const source = getSourceName(episode);
  return remainingS === null ? source : `${formatDuration(remainingS)} · ${source}`;
}

export function UpNextRow({ episode, onPress, onMove }: UpNextRowProps): ReactNode {
  const canPlay = canPlayEpisode(episode, useIsOnline());
  const [{ height }, handleLayout] = useLayoutSize();
  const offsetY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    zIndex: offsetY.get() === 0 ? 0 : 1,
    transform: [{ translateY: offsetY.get() }],
  }));
  const dragGesture = usePanGesture({
    // Below the scroll view's touch slop, so that the handle wins.
    minDistance: 1,
    onUpdate: ({ translationY }) => offsetY.set(translationY),
    onDeactivate: ({ translationY, canceled }) => {
      if (!canceled) scheduleOnRN(onMove, Math.round(translationY / (height + ROW_GAP)));
    },
    onFinalize: () => offsetY.set(0),
  });

  return (
    <Animated.View onLayout={handleLayout} style={dragStyle}>
      <Card isPadded={false} className="flex-row items-center">
        <PressableArea onPress={onPress} className="flex-1 flex-row items-center gap-3 p-2.5">
          <Artwork path={episode.artworkPath} size={44} />
          <View className="flex-1">
            <AppText variant="label" numberOfLines={1}>
              {episode.title}
            </AppText>
            <AppText variant="caption" tone={canPlay ? 'secondary' : 'warning'} numberOfLines={1}>
              {canPlay ? describeEpisode(episode) : 'Not downloaded · skipped offline'}
            </AppText>
          </View>
        </PressableArea>
        <GestureDetector gesture={dragGesture}>
          <View testID="drag-handle" collapsable={false} className="h-14 w-12 items-center justify-center">
            <Icon name="reorder-two" size={24} tone="secondary" />
          </View>
        </GestureDetector>
      </Card>
    </Animated.View>
  );
}
