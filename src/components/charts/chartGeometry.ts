import type { Size } from '@/hooks/useLayout';
import { clamp } from '@/utils/math';

export interface ChartPoint {
  x: number;
  y: number;
}

export interface ChartAxes {
  /** Defaults to the first and last `x`. */
  xRange?: readonly [min: number, max: number];
  /** Defaults to the lowest and highest `y`. */
  yRange?: readonly [min: number, max: number];
  /** Keeps small variations from filling the height. */
  minYSpan?: number;
  /** Drawn as a dashed line and always in view. */
  baselineY?: number | null;
}

export interface ChartScale {
  getPixelX: (x: number) => number;
  getPixelY: (y: number) => number;
  getDataX: (pixelX: number) => number;
}

/** Leaves room for the marker at every edge. */
const INSET = 8;

export function createChartScale(
  points: readonly ChartPoint[],
  { width, height }: Size,
  { xRange, yRange, minYSpan = 1, baselineY }: ChartAxes,
): ChartScale {
  const [minX, maxX] = xRange ?? [points[0].x, points[points.length - 1].x];
  const [minY, maxY] = yRange ?? [
    points.reduce((min, { y }) => Math.min(min, y), baselineY ?? Infinity),
    points.reduce((max, { y }) => Math.max(max, y), baselineY ?? -Infinity),
  ];
  const xSpan = maxX - minX;
  const ySpan = Math.max(maxY - minY, minYSpan);
  const middleY = (minY + maxY) / 2;
  const plotWidth = width - 2 * INSET;
  return {
    getPixelX: (x) => (xSpan > 0 ? INSET + ((x - minX) / xSpan) * plotWidth : width / 2),
    getPixelY: (y) => height / 2 - ((y - middleY) / ySpan) * (height - 2 * INSET),
    getDataX: (pixelX) => minX + ((pixelX - INSET) / plotWidth) * xSpan,
  };
}

export function createLinePath(points: readonly ChartPoint[], { getPixelX, getPixelY }: ChartScale): string {
  return `M${points.map(({ x, y }) => `${getPixelX(x).toFixed(1)} ${getPixelY(y).toFixed(1)}`).join('L')}`;
}

export function findNearestIndex(points: readonly ChartPoint[], x: number): number {
  const nextIndex = points.findIndex((point) => point.x >= x);
  if (nextIndex === -1) return points.length - 1;
  const isPreviousNearer = nextIndex > 0 && x - points[nextIndex - 1].x < points[nextIndex].x - x;
  return isPreviousNearer ? nextIndex - 1 : nextIndex;
}

/** Returns the point of the line at `x`, clamped to the line's ends. */
export function interpolatePoint(points: readonly ChartPoint[], x: number): ChartPoint {
  const clampedX = clamp(x, points[0].x, points[points.length - 1].x);
  const nextIndex = points.findIndex((point) => point.x >= clampedX);
  if (nextIndex <= 0) return points[0];
  const [previous, next] = [points[nextIndex - 1], points[nextIndex]];
  const fraction = (clampedX - previous.x) / (next.x - previous.x);
  return { x: clampedX, y: previous.y + (next.y - previous.y) * fraction };
}
