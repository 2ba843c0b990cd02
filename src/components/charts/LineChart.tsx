import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import type { StatusTone } from '@/constants/theme';
import { useLayoutSize, type Size } from '@/hooks/useLayout';
import { usePalette } from '@/hooks/useTheme';
import { Baseline } from './Baseline';
import {
  createChartScale,
  createLinePath,
  interpolatePoint,
  type ChartAxes,
  type ChartPoint,
  type ChartScale,
} from './chartGeometry';
import { ChartScrubber } from './ChartScrubber';

interface LineChartProps<Point extends ChartPoint> extends ChartAxes {
  /** Read by screen readers. */
  label: string;
  /** Read by screen readers for the marked point. */
  valueText?: string;
  /** In ascending order of `x`. Every point is drawn, so resample a long series to a few hundred. */
  points: readonly Point[];
  /** Without it, the chart fills its parent. */
  height?: number;
  tone?: StatusTone;
  /** Draws a dot on each point, for sparse series. */
  showsDots?: boolean;
  markerX?: number | null;
  /** Enables scrubbing. Receives the point nearest to the finger, and null on release. */
  onScrub?: (point: Point | null) => void;
}

/** A line above a tinted area. */
export function LineChart<Point extends ChartPoint>(props: LineChartProps<Point>): ReactNode {
  const { label, valueText, points, height, markerX = null, onScrub } = props;
  const [size, handleLayout] = useLayoutSize();
  const scale = points.length > 0 ? createChartScale(points, size, props) : null;
  const imageProps = onScrub ? {} : ({ accessible: true, role: 'img', 'aria-label': label } as const);

  return (
    <View {...imageProps} onLayout={handleLayout} style={height === undefined ? { flex: 1 } : { height }}>
      {scale && size.width > 0 && <Plot {...props} size={size} scale={scale} />}
      {scale && onScrub && (
        <ChartScrubber
          label={label}
          valueText={valueText}
          points={points}
          scale={scale}
          markerX={markerX}
          onScrub={onScrub}
        />
      )}
    </View>
  );
}

type PlotProps = Omit<LineChartProps<ChartPoint>, 'onScrub'> & { size: Size; scale: ChartScale };

function Plot({
  points,
  size,
  scale,
  tone = 'accent',
  showsDots,
  baselineY = null,
  markerX = null,
}: PlotProps): ReactNode {
  const palette = usePalette();
  const { getPixelX, getPixelY } = scale;
  const linePath = createLinePath(points, scale);
  const marker = markerX === null ? null : interpolatePoint(points, markerX);

  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <Path d={`${linePath}V${size.height}H${getPixelX(points[0].x)}Z`} fill={palette[`${tone}Tint`]} />
      {baselineY !== null && <Baseline y={getPixelY(baselineY)} width={size.width} />}
      <Path
        d={linePath}
        fill="none"
        stroke={palette[tone]}
        strokeWidth={2.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {showsDots &&
        points.map(({ x, y }, index) => (
          <Circle key={index} cx={getPixelX(x)} cy={getPixelY(y)} r={3} fill={palette[tone]} />
        ))}
      {marker && <Marker x={getPixelX(marker.x)} y={getPixelY(marker.y)} chartHeight={size.height} />}
    </Svg>
  );
}

function Marker({ x, y, chartHeight }: ChartPoint & { chartHeight: number }): ReactNode {
  const palette = usePalette();
  return (
    <>
      <Line x1={x} x2={x} y1={y} y2={chartHeight} stroke={palette.primary} strokeWidth={1.5} />
      <Circle cx={x} cy={y} r={6} fill={palette.primary} stroke={palette.surface} strokeWidth={3} />
    </>
  );
}
