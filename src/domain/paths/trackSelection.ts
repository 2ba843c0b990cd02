import { expandBounds, getBounds, type Bounds } from '../geo/bounds';
import type { Coordinate } from '../geo/coordinate';
import { findNearestPoint } from './nearestPoint';

/** Loading a track costs more than routing on it, so a snap uses only the most promising ones. */
const MAX_TRACK_COUNT = 6;
const TRACK_COUNT_PER_END = 2;
/** Preview lines further than this from a waypoint rank equally: their tracks are out of snapping distance. */
const MAX_RANKED_OFFSET_M = 400;
/** A preview line is no more accurate than this, so the search ends once enough tracks are this near. */
const PREVIEW_ACCURACY_M = 10;

/** What is known about a saved route or run without loading its points. */
export interface TrackOutline {
  previewLine: readonly Coordinate[];
  bounds: Bounds;
}

function doBoundsIntersect(first: Bounds, second: Bounds): boolean {
  return (
    first.south <= second.north &&
    first.north >= second.south &&
    first.west <= second.east &&
    first.east >= second.west
  );
}

/** Returns the `count` outlines with the lowest sum of distances from `waypoints`. */
function selectNearest<Outline extends TrackOutline>(
  outlines: readonly Outline[],
  waypoints: readonly Coordinate[],
  count: number,
): Outline[] {
  const rankedAreas = waypoints.map((waypoint) => expandBounds(getBounds([waypoint]), MAX_RANKED_OFFSET_M));
  let nearest: { outline: Outline; sumM: number }[] = [];
  let maxSumM = Infinity;
  for (const outline of outlines) {
    const nearWaypoints = waypoints.filter((_, index) =>
      doBoundsIntersect(outline.bounds, rankedAreas[index]),
    );
    let sumM = (waypoints.length - nearWaypoints.length) * MAX_RANKED_OFFSET_M;
    if (sumM >= maxSumM) continue;
    for (const waypoint of nearWaypoints) {
      sumM += findNearestPoint(outline.previewLine, waypoint, MAX_RANKED_OFFSET_M).offsetM;
    }
    if (sumM >= maxSumM) continue;

    nearest = [...nearest, { outline, sumM }]
      .sort((first, second) => first.sumM - second.sumM)
      .slice(0, count);
    if (nearest.length === count) maxSumM = nearest[count - 1].sumM;
    if (maxSumM <= PREVIEW_ACCURACY_M) break;
  }
  return nearest.map(({ outline }) => outline);
}

/** Selects the outlines in `bounds` that pass nearest to `from`, to `to`, and to both. */
export function selectTracks<Outline extends TrackOutline>(
  outlines: readonly Outline[],
  from: Coordinate,
  to: Coordinate,
  bounds: Bounds,
): Outline[] {
  const candidates = outlines.filter((outline) => doBoundsIntersect(outline.bounds, bounds));
  const selection = new Set([
    ...selectNearest(candidates, [from], TRACK_COUNT_PER_END),
    ...selectNearest(candidates, [to], TRACK_COUNT_PER_END),
    ...selectNearest(candidates, [from, to], MAX_TRACK_COUNT),
  ]);
  return [...selection].slice(0, MAX_TRACK_COUNT);
}
