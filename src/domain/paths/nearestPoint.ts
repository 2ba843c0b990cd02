import { interpolateCoordinate, METERS_PER_DEGREE, type Coordinate } from '../geo/coordinate';
import { findNearestOnSegment } from '../geo/segment';

export interface NearestPoint {
  coordinate: Coordinate;
  /** Index of the point that starts the segment. */
  pointIndex: number;
  /** How far along that segment, from 0 to 1. */
  fraction: number;
  /** Distance from the target. */
  offsetM: number;
}

/**
 * `points` must have at least two entries. A finite `maxOffsetM` makes the search faster; when nothing is
 * nearer, the result is the first point with that offset.
 */
export function findNearestPoint(
  points: readonly Coordinate[],
  target: Coordinate,
  maxOffsetM = Infinity,
): NearestPoint {
  let nearest = { pointIndex: 0, fraction: 0, offsetM: maxOffsetM };
  // A segment that lies wholly outside this band of latitudes cannot be nearer.
  let minLat = target.lat - maxOffsetM / METERS_PER_DEGREE;
  let maxLat = target.lat + maxOffsetM / METERS_PER_DEGREE;
  let endLat = points[0].lat;

  for (let endIndex = 1, pointCount = points.length; endIndex < pointCount; endIndex++) {
    const startLat = endLat;
    endLat = points[endIndex].lat;
    if (startLat < minLat ? endLat < minLat : startLat > maxLat && endLat > maxLat) continue;

    const { fraction, offsetM } = findNearestOnSegment(points[endIndex - 1], points[endIndex], target);
    if (offsetM < nearest.offsetM) {
      nearest = { pointIndex: endIndex - 1, fraction, offsetM };
      minLat = target.lat - offsetM / METERS_PER_DEGREE;
      maxLat = target.lat + offsetM / METERS_PER_DEGREE;
    }
  }
  const { pointIndex, fraction, offsetM } = nearest;
  const coordinate = interpolateCoordinate(points[pointIndex], points[pointIndex + 1], fraction);
  return { coordinate, pointIndex, fraction, offsetM };
}
