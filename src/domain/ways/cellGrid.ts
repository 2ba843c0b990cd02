import type { Bounds } from '../geo/bounds';
import { wrapDegrees } from '../geo/coordinate';
import { E7_PER_DEGREE } from './types';

/** `detail` cells hold every walkable way; `overview` cells hold thinned major roads for low zooms. */
export type CellLevel = 'detail' | 'overview';

/** 0.02° is 2.2 km from north to south. Both sizes divide 180°, so no cell spans the antimeridian. */
export const CELL_SIZE_E7: Record<CellLevel, number> = { detail: 200_000, overview: 2_500_000 };

/** Longer segments are subdivided, which limits how far a way reaches out of its cell. */
export const MAX_SEGMENT_SPAN_E7 = 20_000;

type IndexRange = [first: number, last: number];

export interface CellRange {
  level: CellLevel;
  rows: IndexRange;
  /** Two ranges when the bounds cross the antimeridian. */
  columns: IndexRange[];
}

/** Returns the cells that can hold a segment within `bounds`. */
export function getCellRange({ south, west, north, east }: Bounds, level: CellLevel): CellRange {
  const marginDeg = MAX_SEGMENT_SPAN_E7 / E7_PER_DEGREE;
  const getIndex = (degrees: number): number => Math.floor((degrees * E7_PER_DEGREE) / CELL_SIZE_E7[level]);
  const firstLon = wrapDegrees(west - marginDeg);
  const lastLon = firstLon + (east - west) + 2 * marginDeg;
  const columns: IndexRange[] = [[getIndex(firstLon), getIndex(lastLon)]];
  if (lastLon >= 180) columns.push([getIndex(-180), getIndex(lastLon - 360)]);
  return { level, rows: [getIndex(south - marginDeg), getIndex(north + marginDeg)], columns };
}
