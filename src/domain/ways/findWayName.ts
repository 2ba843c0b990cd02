import {
  getMetersPerDegreeLon,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  wrapDegrees,
  type Coordinate,
} from '../geo/coordinate';
import { E7_PER_DEGREE, type WayCell } from './types';

/** Covers GPS error in a recorded route, and a pavement beside the center line of its street. */
const MAX_DISTANCE_M = 12;
/** A way that crosses the direction of travel at more than 30° is a different way. */
const MIN_ALIGNMENT = Math.cos(30 * RADIANS_PER_DEGREE);

/** A position on a route and the direction of travel there. */
export interface RouteSample extends Coordinate {
  bearingDeg: number;
}

/** Returns the distance to the segment that starts at point `index`, or Infinity when it runs across. */
function getAlignedDistanceM(
  { latitudesE7, longitudesE7 }: WayCell,
  index: number,
  sample: RouteSample,
): number {
  const metersPerDegreeLon = getMetersPerDegreeLon(sample.lat);
  const startX = wrapDegrees(longitudesE7[index] / E7_PER_DEGREE - sample.lon) * metersPerDegreeLon;
  const startY = (latitudesE7[index] / E7_PER_DEGREE - sample.lat) * METERS_PER_DEGREE;
  const stepX =
    wrapDegrees(longitudesE7[index + 1] / E7_PER_DEGREE - sample.lon) * metersPerDegreeLon - startX;
  const stepY = (latitudesE7[index + 1] / E7_PER_DEGREE - sample.lat) * METERS_PER_DEGREE - startY;
  const lengthM = Math.hypot(stepX, stepY);
  const bearing = sample.bearingDeg * RADIANS_PER_DEGREE;
  if (Math.abs(stepX * Math.sin(bearing) + stepY * Math.cos(bearing)) <= MIN_ALIGNMENT * lengthM)
    return Infinity;
  const fraction = Math.min(1, Math.max(0, -(startX * stepX + startY * stepY) / lengthM ** 2));
  return Math.hypot(startX + stepX * fraction, startY + stepY * fraction);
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
