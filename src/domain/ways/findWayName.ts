import { getBearingDeg, METERS_PER_DEGREE, RADIANS_PER_DEGREE, type Coordinate } from '../geo/coordinate';
import { findNearestOnSegment } from '../geo/segment';
import { E7_PER_DEGREE, type WayCell } from './types';
import { getWayCoordinate } from './wayPoints';

/** Covers GPS error in a recorded route, and a pavement beside the center line of its street. */
const MAX_DISTANCE_M = 12;
/** A way that crosses the direction of travel at more than 30° is a different way. */
const MIN_ALIGNMENT = Math.cos(30 * RADIANS_PER_DEGREE);

/** A position on a route and the direction of travel there. */
export interface RouteSample extends Coordinate {
  bearingDeg: number;
}

/** Returns the distance to the segment that starts at point `index`, or Infinity when it is far or runs across. */
function getAlignedDistanceM(cell: WayCell, index: number, sample: RouteSample): number {
  const start = getWayCoordinate(cell, index);
  const end = getWayCoordinate(cell, index + 1);
  const { offsetM } = findNearestOnSegment(start, end, sample);
  if (offsetM >= MAX_DISTANCE_M) return Infinity;
  const alignment = Math.abs(Math.cos((getBearingDeg(start, end) - sample.bearingDeg) * RADIANS_PER_DEGREE));
  return alignment > MIN_ALIGNMENT ? offsetM : Infinity;
}

/** Returns the name of the nearest named way that runs along the route at `sample`. */
export function findWayName(cells: readonly WayCell[], sample: RouteSample): string | null {
  const southE7 = Math.floor((sample.lat - MAX_DISTANCE_M / METERS_PER_DEGREE) * E7_PER_DEGREE);
  const northE7 = Math.ceil((sample.lat + MAX_DISTANCE_M / METERS_PER_DEGREE) * E7_PER_DEGREE);
  let nearestName: string | null = null;
  let nearestDistanceM = MAX_DISTANCE_M;
  for (const cell of cells) {
    const { wayNames, wayStarts, latitudesE7 } = cell;
    for (let wayIndex = 0; wayIndex < wayNames.length; wayIndex++) {
      if (wayNames[wayIndex] === null) continue;
      for (let index = wayStarts[wayIndex]; index < wayStarts[wayIndex + 1] - 1; index++) {
        if (latitudesE7[index] < southE7 && latitudesE7[index + 1] < southE7) continue;
        if (latitudesE7[index] > northE7 && latitudesE7[index + 1] > northE7) continue;
        const distanceM = getAlignedDistanceM(cell, index, sample);
        if (distanceM < nearestDistanceM) {
          nearestDistanceM = distanceM;
          nearestName = wayNames[wayIndex];
        }
      }
    }
  }
  return nearestName;
}
