import { getMetersPerDegreeLon, METERS_PER_DEGREE, wrapDegrees, type Coordinate } from './coordinate';

/** A box in degrees. `west <= east` always holds: across the antimeridian, one of them exceeds ±180. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** Returns the bounds of a line of at least one point. */
export function getBounds(points: readonly Coordinate[]): Bounds {
  let { lat: south, lon: west } = points[0];
  let north = south;
  let east = west;
  let unwrappedLon = west;
  for (let index = 1; index < points.length; index++) {
    const { lat, lon } = points[index];
    const step = lon - unwrappedLon;
    unwrappedLon = step > -180 && step < 180 ? lon : unwrappedLon + wrapDegrees(step);
    if (lat < south) south = lat;
    if (lat > north) north = lat;
    if (unwrappedLon < west) west = unwrappedLon;
    if (unwrappedLon > east) east = unwrappedLon;
  }
  return { south, west, north, east };
}

export function expandBounds({ south, west, north, east }: Bounds, marginM: number): Bounds {
  const latMargin = marginM / METERS_PER_DEGREE;
  const lonMargin = Math.min(180, marginM / getMetersPerDegreeLon(Math.max(-south, north)));
  return {
    south: Math.max(-90, south - latMargin),
    west: west - lonMargin,
    north: Math.min(90, north + latMargin),
    east: east + lonMargin,
  };
}
