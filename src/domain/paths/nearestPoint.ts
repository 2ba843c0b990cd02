import {
  getMetersPerDegreeLon,
  interpolateCoordinate,
  METERS_PER_DEGREE,
  wrapDegrees,
  type Coordinate,
} from '../geo/coordinate';

export interface NearestPoint {
  coordinate: Coordinate;
  /** Index of the point that starts the segment. */
  pointIndex: number;
  /** How far along that segment, from 0 to 1. */
  fraction: number;
  /** Distance from the target. */
  offsetM: number;
}

/** Returns how far along a segment, from 0 to 1, it is nearest to the origin of the plane. */
function getNearestFraction(startX: number, startY: number, deltaX: number, deltaY: number): number {
  const projection = -(startX * deltaX + startY * deltaY);
  if (projection <= 0) return 0;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  return projection < squaredLength ? projection / squaredLength : 1;
}

/** `points` must have at least two entries. */
export function findNearestPoint(points: readonly Coordinate[], target: Coordinate): NearestPoint {
  const metersPerDegreeLon = getMetersPerDegreeLon(target.lat);
  let nearest = { pointIndex: 0, fraction: 0, squaredOffset: Infinity };
  for (let pointIndex = 0; pointIndex < points.length - 1; pointIndex++) {
    const start = points[pointIndex];
    const end = points[pointIndex + 1];
    const startX = wrapDegrees(start.lon - target.lon) * metersPerDegreeLon;
    const startY = (start.lat - target.lat) * METERS_PER_DEGREE;
    const deltaX = wrapDegrees(end.lon - start.lon) * metersPerDegreeLon;
    const deltaY = (end.lat - start.lat) * METERS_PER_DEGREE;
    const fraction = getNearestFraction(startX, startY, deltaX, deltaY);
    const x = startX + deltaX * fraction;
    const y = startY + deltaY * fraction;
    const squaredOffset = x * x + y * y;
    if (squaredOffset < nearest.squaredOffset) nearest = { pointIndex, fraction, squaredOffset };
  }
  const { pointIndex, fraction, squaredOffset } = nearest;
  const coordinate = interpolateCoordinate(points[pointIndex], points[pointIndex + 1], fraction);
  return { coordinate, pointIndex, fraction, offsetM: Math.sqrt(squaredOffset) };
}
