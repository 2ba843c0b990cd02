import type { Point } from '../geo/projection';

export interface Box {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** Returns the fractions of the way from `from` to `to` between which the value is within the limits. */
function getInsideRange(from: number, to: number, min: number, max: number): [number, number] {
  if (from === to) return from >= min && from <= max ? [0, 1] : [1, 0];
  const minFraction = (min - from) / (to - from);
  const maxFraction = (max - from) / (to - from);
  return from < to ? [minFraction, maxFraction] : [maxFraction, minFraction];
}

function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Returns the parts of a line that are inside `box` (Liang–Barsky). */
export function clipLine(points: readonly Point[], box: Box): Point[][] {
  const parts: Point[][] = [];
  let isInside = false;
  for (let index = 1; index < points.length; index++) {
    const from = points[index - 1];
    const to = points[index];
    const xRange = getInsideRange(from.x, to.x, box.minX, box.maxX);
    const yRange = getInsideRange(from.y, to.y, box.minY, box.maxY);
    const entry = Math.max(0, xRange[0], yRange[0]);
    const exit = Math.min(1, xRange[1], yRange[1]);
    if (entry < exit) {
      if (!isInside) parts.push([interpolatePoint(from, to, entry)]);
      parts[parts.length - 1].push(interpolatePoint(from, to, exit));
    }
    isInside = entry < exit && exit === 1;
  }
  return parts;
}
