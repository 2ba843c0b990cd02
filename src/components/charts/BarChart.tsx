import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { StatusTone } from '@/constants/theme';
import { useLayoutSize } from '@/hooks/useLayout';
import { usePalette } from '@/hooks/useTheme';
import { Baseline } from './Baseline';
import { createChartScale, type ChartPoint } from './chartGeometry';
import { ChartScrubber } from './ChartScrubber';

const BAR_WIDTH_FRACTION = 0.68;
const BAR_RADIUS = 2.5;
const EMPTY_SLOT_HEIGHT = 4;

interface BarChartProps<Point> {
  label: string;
  valueText: string;
  /** At least one. `x` is the index of the slot. */
  points: readonly Point[];
  slotCount: number;
  height: number;
  baselineY: number | null;
  markerX: number | null;
  getTone: (y: number) => StatusTone;
  onScrub: (point: Point | null) => void;
}

/** Bars from zero, with a stub in each slot that has no value. */
export function BarChart<Point extends ChartPoint>(props: BarChartProps<Point>): ReactNode {
  const { points, slotCount, height, baselineY, markerX, getTone } = props;
  const palette = usePalette();
  const [size, handleLayout] = useLayoutSize();
  const maxY = Math.max(1, baselineY ?? 0, ...points.map(({ y }) => y));
  const scale = createChartScale(points, size, { xRange: [0, slotCount - 1], yRange: [0, maxY] });
  const barWidth = (scale.getPixelX(1) - scale.getPixelX(0)) * BAR_WIDTH_FRACTION;

  function renderSlot(x: number): ReactNode {
    const point = points.find((candidate) => candidate.x === x);
    const barHeight = Math.max(EMPTY_SLOT_HEIGHT, scale.getPixelY(0) - scale.getPixelY(point?.y ?? 0));
    return (
      <Rect
        key={x}
        x={scale.getPixelX(x) - barWidth / 2}
        y={scale.getPixelY(0) - barHeight}
        width={barWidth}
        height={barHeight}
        rx={BAR_RADIUS}
        fill={point ? palette[getTone(point.y)] : palette.edge}
        opacity={markerX === null || markerX === x ? 1 : 0.4}
      />
    );
  }

  return (
    <View onLayout={handleLayout} style={{ height }}>
      {size.width > 0 && (
        <Svg {...size} style={StyleSheet.absoluteFill}>
          {baselineY !== null && <Baseline y={scale.getPixelY(baselineY)} width={size.width} />}
          {Array.from({ length: slotCount }, (_, x) => renderSlot(x))}
        </Svg>
      )}
      <ChartScrubber {...props} scale={scale} />
    </View>
  );
}
