import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { clamp } from '@/utils/math';
import { findNearestIndex, type ChartPoint, type ChartScale } from './chartGeometry';

/** A drag that first travels this far vertically scrolls the screen instead. */
const DRAG_THRESHOLD = 8;
/** Screen readers cross the chart in this many swipes. */
const ACCESSIBILITY_STEP_COUNT = 20;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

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

  function selectAdjacentPoint({ nativeEvent }: AccessibilityActionEvent): void {
    const stride = Math.ceil(points.length / ACCESSIBILITY_STEP_COUNT);
    const index = selectedIndex + (nativeEvent.actionName === 'increment' ? stride : -stride);
    onScrub(points[clamp(index, 0, points.length - 1)]);
  }

  const gesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onBegin: selectTouchedPoint,
    onUpdate: selectTouchedPoint,
    onFinalize: () => onScrub(null),
  });

  return (
    <View className="absolute inset-0">
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          collapsable={false}
          role="slider"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={points.length - 1}
          aria-valuenow={selectedIndex}
          aria-valuetext={valueText}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={selectAdjacentPoint}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
    </View>
  );
}
