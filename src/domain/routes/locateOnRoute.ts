import type { Coordinate } from '../geo/coordinate';
import { findNearestPoint } from '../paths/nearestPoint';

/** Further from the line than this, a distance along the route would suggest that the runner passes it. */
const MAX_OFFSET_M = 100;

/** Returns the distance from the start at which the line passes nearest to `coordinate`, if it passes it. */
export function locateOnRoute(
  points: readonly Coordinate[],
  distancesM: Float64Array,
  coordinate: Coordinate,
): number | null {
  const { pointIndex, fraction, offsetM } = findNearestPoint(points, coordinate);
  if (offsetM > MAX_OFFSET_M) return null;
  return distancesM[pointIndex] + fraction * (distancesM[pointIndex + 1] - distancesM[pointIndex]);
}
