import { clamp } from '@/utils/math';
import { getMetersPerDegreeLon, RADIANS_PER_DEGREE, wrapDegrees, type Coordinate } from './coordinate';

/** Web Mercator ends here, where the world is square. */
const MAX_LATITUDE = 85.051129;
/** Width of the world at zoom 0, as in Google Maps. */
const TILE_SIZE_PX = 256;

/** A point in a plane. In world units, the world is the unit square with its origin in the north-west. */
export interface Point {
  x: number;
  y: number;
}

export function projectLongitude(lon: number): number {
  return lon / 360 + 0.5;
}

export function projectLatitude(lat: number): number {
  const sine = Math.sin(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE);
  return 0.5 - Math.atanh(sine) / (2 * Math.PI);
}

/** Projects to Web Mercator world units. */
export function projectCoordinate({ lat, lon }: Coordinate): Point {
  return { x: projectLongitude(lon), y: projectLatitude(lat) };
}

export function unprojectPoint({ x, y }: Point): Coordinate {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: wrapDegrees((x - 0.5) * 360),
  };
}

export function getWorldSizePx(zoom: number): number {
  'worklet';
  return TILE_SIZE_PX * 2 ** zoom;
}

/** Wraps a difference of world x values into [-0.5, 0.5], the shorter way round the globe. */
export function wrapWorldDelta(deltaX: number): number {
  'worklet';
  return deltaX - Math.round(deltaX);
}

export function getMetersPerPixel(lat: number, zoom: number): number {
  return (getMetersPerDegreeLon(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE)) * 360) / getWorldSizePx(zoom);
}
