import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import { SKIP_INTERVAL_S } from '@/domain/player/playback';
import { usePlayerActions, usePlayerState } from '@/hooks/player/usePlayer';
import { useLayoutSize } from '@/hooks/useLayout';
import { formatTimer } from '@/utils/formatDuration';
import { clamp } from '@/utils/math';
import { AppText } from '../ui/AppText';
import { SLIDER_DEAD_ZONE_PX, SliderArea } from '../ui/SliderArea';

const MAX_TAP_DISTANCE_PX = 6;

export function PositionSlider(): ReactNode {
  const playerPositionS = usePlayerState((state) => Math.floor(state.positionS));
  const durationS = usePlayerState((state) => Math.floor(state.durationS ?? 0));
  const isBuffering = usePlayerState((state) => state.isBuffering);
  const { seekTo, skipBy } = usePlayerActions();
  const [{ width }, handleLayout] = useLayoutSize();
  const [draggedPositionS, setDraggedPositionS] = useState<number | null>(null);

  const hasDuration = durationS > 0;
  const positionS = draggedPositionS ?? playerPositionS;
  const percent = hasDuration ? clamp(positionS / durationS, 0, 1) * 100 : 0;
  const convertToPositionS = (x: number): number => clamp(x / width, 0, 1) * durationS;

  const gesture = useCompetingGestures(
    usePanGesture({
      runOnJS: true,
      enabled: hasDuration,
      activeOffsetX: SLIDER_DEAD_ZONE_PX,
      failOffsetY: SLIDER_DEAD_ZONE_PX,
      onUpdate: ({ x }) => setDraggedPositionS(convertToPositionS(x)),
      onDeactivate: ({ x, canceled }) => {
        if (!canceled) seekTo(convertToPositionS(x));
      },
      onFinalize: () => setDraggedPositionS(null),
    }),
    useTapGesture({
      runOnJS: true,
      enabled: hasDuration,
      maxDistance: MAX_TAP_DISTANCE_PX,
      onActivate: ({ x }) => seekTo(convertToPositionS(x)),
    }),
  );

  return (
    <View className="px-2">
      <SliderArea
        label="Playback position"
        value={playerPositionS}
        maxValue={durationS}
        valueText={formatTimer(playerPositionS)}
        gesture={gesture}
        onStep={(direction) => skipBy(direction * SKIP_INTERVAL_S)}
        onLayout={handleLayout}
        className="-my-2 h-11 justify-center"
      >
        <View className="h-1.5 rounded-full bg-edge">
          <View className="h-1.5 rounded-full bg-accent" style={{ width: `${percent}%` }} />
        </View>
        <View className="absolute -ml-2.5 h-5 w-5 rounded-full bg-accent" style={{ left: `${percent}%` }} />
      </SliderArea>
      <View className="flex-row items-center justify-between">
        <AppText variant="numberSmall" tone={draggedPositionS === null ? 'secondary' : 'accent'}>
          {formatTimer(positionS)}
        </AppText>
        {isBuffering && (
          <AppText variant="caption" tone="secondary">
            Loading…
          </AppText>
        )}
        <AppText variant="numberSmall" tone="secondary">
          {hasDuration ? `−${formatTimer(durationS - positionS)}` : '–:––'}
        </AppText>
      </View>
    </View>
  );
}
