import simplify from 'simplify-js';
import { getMetersPerDegreeLon, METERS_PER_DEGREE, wrapDegrees, type Coordinate } from './coordinate';

/** Longer lines are thinned to about this many points before simplification. */
const MAX_INPUT_POINT_COUNT = 400;
/** Tolerance as a fraction of the line's extent: under one pixel of a thumbnail. */
const TOLERANCE_FRACTION = 1 / 120;
const DECIMAL_COUNT = 5;

/** Returns the small outline of `points` that list rows store and draw. */
export function createPreviewLine(points: readonly Coordinate[]): Coordinate[] {
  if (points.length === 0) return [];
  const origin = points[0];
  const metersPerDegreeLon = getMetersPerDegreeLon(origin.lat);
  const stride = Math.ceil(points.length / MAX_INPUT_POINT_COUNT);
  const projectedPoints = points
    .filter((_, index) => index % stride === 0 || index === points.length - 1)
    .map(({ lat, lon }) => ({
      x: wrapDegrees(lon - origin.lon) * metersPerDegreeLon,
      y: (lat - origin.lat) * METERS_PER_DEGREE,
    }));
  const extentM = Math.max(...projectedPoints.map(({ x, y }) => Math.hypot(x, y)));
  return simplify(projectedPoints, extentM * TOLERANCE_FRACTION, true).map(({ x, y }) => ({
    lat: Number((origin.lat + y / METERS_PER_DEGREE).toFixed(DECIMAL_COUNT)),
    lon: Number(wrapDegrees(origin.lon + x / metersPerDegreeLon).toFixed(DECIMAL_COUNT)),
  }));
}
