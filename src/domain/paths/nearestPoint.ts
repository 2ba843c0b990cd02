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

/**
 * `points` must have at least two entries. A finite `maxOffsetM` makes the search faster; when nothing is
 * nearer, the result is the first point with that offset.
 */
export function findNearestPoint(
  points: readonly Coordinate[],
  { lat, lon }: Coordinate,
  maxOffsetM = Infinity,
): NearestPoint {
  const metersPerDegreeLon = getMetersPerDegreeLon(lat);
  let nearest = { pointIndex: 0, fraction: 0, offsetM: maxOffsetM };
  // A segment that lies wholly outside this band of latitudes cannot be nearer.
  let minLat = lat - maxOffsetM / METERS_PER_DEGREE;
  let maxLat = lat + maxOffsetM / METERS_PER_DEGREE;

  for (let pointIndex = 0; pointIndex < points.length - 1; pointIndex++) {
    const start = points[pointIndex];
    const end = points[pointIndex + 1];
    if ((start.lat < minLat && end.lat < minLat) || (start.lat > maxLat && end.lat > maxLat)) continue;

    const startX = wrapDegrees(start.lon - lon) * metersPerDegreeLon;
    const startY = (start.lat - lat) * METERS_PER_DEGREE;
    const deltaX = wrapDegrees(end.lon - start.lon) * metersPerDegreeLon;
    const deltaY = (end.lat - start.lat) * METERS_PER_DEGREE;
    const fraction = getNearestFraction(startX, startY, deltaX, deltaY);
    const offsetM = Math.hypot(startX + deltaX * fraction, startY + deltaY * fraction);
    if (offsetM < nearest.offsetM) {
      nearest = { pointIndex, fraction, offsetM };
      minLat = lat - offsetM / METERS_PER_DEGREE;
      maxLat = lat + offsetM / METERS_PER_DEGREE;
    }
  }
  const { pointIndex, fraction, offsetM } = nearest;
  const coordinate = interpolateCoordinate(points[pointIndex], points[pointIndex + 1], fraction);
  return { coordinate, pointIndex, fraction, offsetM };
}
