import { METERS_PER_UNIT, type Units } from '@/utils/units';
import { wrapDegrees, type Coordinate } from '../geo/coordinate';
import { getMetersPerPixel, unprojectPoint } from '../geo/projection';
import { getFrameBounds, projectToFrame, type MapFrame } from './frame';
import type { DistanceMarker } from './markers';

/** Per group of markers. Each marker is a native view that moves on every frame of a gesture. */
const MAX_MARKER_COUNT = 60;
/** A little more than the width of a bookmark. */
const MIN_SPACING_PX = 36;
const MIN_DISTANCE_MARKER_SPACING_PX = 72;
const DISTANCE_MARKER_INTERVALS = [1, 2, 5, 10, 20, 50, 100, 200, 500, 1000];

function filterToFrame<Item extends Coordinate>(items: readonly Item[], frame: MapFrame): Item[] {
  const { south, west, north, east } = getFrameBounds(frame);
  const centerLon = (west + east) / 2;
  return items.filter(
    ({ lat, lon }) =>
      lat >= south && lat <= north && Math.abs(wrapDegrees(lon - centerLon)) <= east - centerLon,
  );
}

/** Keeps the first item of each grid square. The grid is fixed to the ground, so panning changes nothing. */
function keepOnePerSquare<Item extends Coordinate>(items: readonly Item[], squareSizeDeg: number): Item[] {
  const columnCount = Math.ceil(360 / squareSizeDeg) + 1;
  const occupiedSquares = new Set<number>();
  return items.filter(({ lat, lon }) => {
    const square = Math.floor(lat / squareSizeDeg) * columnCount + Math.floor(lon / squareSizeDeg);
    return !occupiedSquares.has(square) && occupiedSquares.add(square);
  });
}

function limitCount<Item extends Coordinate>(items: Item[], frame: MapFrame): Item[] {
  let keptItems = items;
  let squareSizeDeg = 16 / 2 ** Math.ceil(frame.zoom);
  for (; keptItems.length > MAX_MARKER_COUNT; squareSizeDeg *= 2) {
    keptItems = keepOnePerSquare(keptItems, squareSizeDeg);
  }
  return keptItems;
}

/** Returns the items inside `frame`, thinned evenly when there are too many to draw. */
export function getVisibleItems<Item extends Coordinate>(items: readonly Item[], frame: MapFrame): Item[] {
  return limitCount(filterToFrame(items, frame), frame);
}

/** Drops each item that would overlap an earlier one or one of `obstacles`. */
export function removeOverlaps<Item extends Coordinate>(
  items: readonly Item[],
  frame: MapFrame,
  obstacles: readonly Coordinate[] = [],
): Item[] {
  const keptPixels = obstacles.map((obstacle) => projectToFrame(frame, obstacle));
  return items.filter((item) => {
    const pixel = projectToFrame(frame, item);
    const isClear = keptPixels.every(({ x, y }) => Math.hypot(x - pixel.x, y - pixel.y) >= MIN_SPACING_PX);
    if (isClear) keptPixels.push(pixel);
    return isClear;
  });
}

/** Keeps every first, second, fifth or tenth marker, and so on, as the zoom leaves room for. */
export function getVisibleDistanceMarkers(
  markers: readonly DistanceMarker[],
  frame: MapFrame,
  units: Units,
): DistanceMarker[] {
  const unitLengthPx = METERS_PER_UNIT[units] / getMetersPerPixel(unprojectPoint(frame).lat, frame.zoom);
  const interval = DISTANCE_MARKER_INTERVALS.find(
    (count) => count * unitLengthPx >= MIN_DISTANCE_MARKER_SPACING_PX,
  );
  if (interval === undefined) return [];
  const spacedMarkers = markers.filter(({ value }) => value % interval === 0);
  return getVisibleItems(spacedMarkers, frame);
}
