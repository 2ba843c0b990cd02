import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { clamp } from '@/utils/math';
import { SLIDER_DEAD_ZONE_PX, SliderArea } from '../ui/SliderArea';
import { findNearestIndex, type ChartPoint, type ChartScale } from './chartGeometry';

/** Screen readers cross the chart in this many swipes. */
const ACCESSIBILITY_STEP_COUNT = 20;

interface ChartScrubberProps<Point> {
  label: string;
  valueText?: string;
  points: readonly Point[];
  scale: ChartScale;
  markerX: number | null;
  onScrub: (point: Point | null) => void;
}

/** Covers a chart and reports the point under the finger. Screen readers operate it as a slider. */
export function ChartScrubber<Point extends ChartPoint>({
  label,
  valueText,
  points,
  scale,
  markerX,
  onScrub,
}: ChartScrubberProps<Point>): ReactNode {
  const selectedIndex = markerX === null ? 0 : findNearestIndex(points, markerX);

  function selectTouchedPoint({ x }: { x: number }): void {
    onScrub(points[findNearestIndex(points, scale.getDataX(x))]);
  }

  function selectAdjacentPoint(direction: number): void {
    const stride = Math.ceil(points.length / ACCESSIBILITY_STEP_COUNT);
    const index = selectedIndex + direction * stride;
    onScrub(points[clamp(index, 0, points.length - 1)]);
  }

  const gesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: SLIDER_DEAD_ZONE_PX,
    failOffsetY: SLIDER_DEAD_ZONE_PX,
    onBegin: selectTouchedPoint,
    onUpdate: selectTouchedPoint,
    onFinalize: () => onScrub(null),
  });

  return (
    <View className="absolute inset-0">
      <SliderArea
        label={label}
        value={selectedIndex}
        maxValue={points.length - 1}
        valueText={valueText}
        gesture={gesture}
        onStep={selectAdjacentPoint}
        className="flex-1"
      />
    </View>
  );
}
