import { clamp } from '@/utils/math';
import { getMetersPerPixel, unprojectPoint } from '../geo/projection';
import type { CellLevel } from '../ways/cellGrid';
import type { MapFrame } from './frame';
import { WAY_LAYERS, type WayLayer } from './wayDrawing';

interface LevelOfDetail {
  maxAreaKm2: number;
  level: CellLevel;
  layers: readonly WayLayer[];
  /** Set where a cell is much larger than the frame, so that drawing all of it would be wasteful. */
  isClipped: boolean;
}

/** Chosen by ground area rather than zoom, so that the work is the same at any latitude and view size. */
const LEVELS_OF_DETAIL: LevelOfDetail[] = [
  { maxAreaKm2: 4, level: 'detail', layers: WAY_LAYERS, isClipped: true },
  { maxAreaKm2: 40, level: 'detail', layers: WAY_LAYERS, isClipped: false },
  { maxAreaKm2: 100, level: 'detail', layers: ['path', 'minorRoad', 'majorRoad'], isClipped: false },
  { maxAreaKm2: 400, level: 'detail', layers: ['minorRoad', 'majorRoad'], isClipped: false },
  { maxAreaKm2: 40_000, level: 'overview', layers: ['majorRoad'], isClipped: false },
];

/** Returns undefined when `frame` shows too much ground for any way to be drawn. */
export function getLevelOfDetail(frame: MapFrame): LevelOfDetail | undefined {
  const kilometersPerPixel = getMetersPerPixel(unprojectPoint(frame).lat, frame.zoom) / 1000;
  const areaKm2 = frame.width * frame.height * kilometersPerPixel ** 2;
  return LEVELS_OF_DETAIL.find(({ maxAreaKm2 }) => areaKm2 <= maxAreaKm2);
}

/** Solid lines are thinner in an overview, and thicker at the zoom that is read at arm's length. */
export function getLineWidthScale(zoom: number): number {
  return clamp(1 + (zoom - 14) * 0.2, 0.75, 1.4);
}
