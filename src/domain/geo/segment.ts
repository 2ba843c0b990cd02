import { getMetersPerDegreeLon, METERS_PER_DEGREE, wrapDegrees, type Coordinate } from './coordinate';

interface SegmentPosition {
  /** How far along the segment, from 0 to 1. */
  fraction: number;
  /** The distance from the target. */
  offsetM: number;
}

/** Works in the plane tangent at `target`, which is exact near it at any latitude. */
export function findNearestOnSegment(
  start: Coordinate,
  end: Coordinate,
  target: Coordinate,
): SegmentPosition {
  const metersPerDegreeLon = getMetersPerDegreeLon(target.lat);
  const eastM = wrapDegrees(target.lon - start.lon) * metersPerDegreeLon;
  const northM = (target.lat - start.lat) * METERS_PER_DEGREE;
  const segmentEastM = wrapDegrees(end.lon - start.lon) * metersPerDegreeLon;
  const segmentNorthM = (end.lat - start.lat) * METERS_PER_DEGREE;
  const squaredLength = segmentEastM * segmentEastM + segmentNorthM * segmentNorthM;
  const dotProduct = eastM * segmentEastM + northM * segmentNorthM;
  const fraction = dotProduct > 0 ? Math.min(1, dotProduct / squaredLength) : 0;
  return {
    fraction,
    offsetM: Math.hypot(eastM - fraction * segmentEastM, northM - fraction * segmentNorthM),
  };
}
