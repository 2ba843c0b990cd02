import { clamp } from '@/utils/math';
import { getDistanceM, interpolateCoordinate, type Coordinate } from './coordinate';

/** Returns the distance along the line from its start to each of `points`. */
export function getCumulativeDistances(points: readonly Coordinate[]): Float64Array {
  const distancesM = new Float64Array(points.length);
  for (let index = 1; index < points.length; index++) {
    distancesM[index] = distancesM[index - 1] + getDistanceM(points[index - 1], points[index]);
  }
  return distancesM;
}

export function getLineLengthM(points: readonly Coordinate[]): number {
  return points.length === 0 ? 0 : getCumulativeDistances(points)[points.length - 1];
}

/** Returns the index of the segment that contains `distanceM`, clamped to the first and last segment. */
export function findSegmentIndex(distancesM: ArrayLike<number>, distanceM: number): number {
  let low = 0;
  let high = distancesM.length - 2;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (distancesM[middle] <= distanceM) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Returns the position `distanceM` along a line of at least two points, clamped to its ends. */
export function getCoordinateAtDistance(
  points: readonly Coordinate[],
  distancesM: ArrayLike<number>,
  distanceM: number,
): Coordinate {
  const index = findSegmentIndex(distancesM, distanceM);
  const segmentLengthM = distancesM[index + 1] - distancesM[index];
  const fraction = segmentLengthM > 0 ? clamp((distanceM - distancesM[index]) / segmentLengthM, 0, 1) : 0;
  return interpolateCoordinate(points[index], points[index + 1], fraction);
}
