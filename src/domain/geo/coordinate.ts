/** A WGS 84 position in degrees. */
export interface Coordinate {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Wraps an angle or a longitude into [-180, 180). */
export function wrapDegrees(angleDeg: number): number {
  return angleDeg >= -180 && angleDeg < 180 ? angleDeg : angleDeg - 360 * Math.floor((angleDeg + 180) / 360);
}

export function getMetersPerDegreeLon(lat: number): number {
  return METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Haversine distance. */
export function getDistanceM(from: Coordinate, to: Coordinate): number {
  const sinLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosProduct = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = sinLat * sinLat + cosProduct * sinLon * sinLon;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine < 1 ? haversine : 1));
}

/** Bearing in [0, 360), clockwise from north, in the local tangent plane. */
export function getBearingDeg(from: Coordinate, to: Coordinate): number {
  const eastM = wrapDegrees(to.lon - from.lon) * getMetersPerDegreeLon((from.lat + to.lat) / 2);
  const northM = (to.lat - from.lat) * METERS_PER_DEGREE;
  return (Math.atan2(eastM, northM) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Interpolates linearly, across the antimeridian where that is shorter. */
export function interpolateCoordinate(from: Coordinate, to: Coordinate, fraction: number): Coordinate {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: wrapDegrees(from.lon + wrapDegrees(to.lon - from.lon) * fraction),
  };
}

export function offsetCoordinate(origin: Coordinate, eastM: number, northM: number): Coordinate {
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lon: wrapDegrees(origin.lon + eastM / getMetersPerDegreeLon(origin.lat)),
  };
}
