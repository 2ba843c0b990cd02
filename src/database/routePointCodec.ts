import type { RoutePoint } from '@/domain/routes/types';

const VALUES_PER_POINT = 3;

/** Packs each point as three little-endian doubles: latitude, longitude and elevation (NaN for none). */
export function encodeRoutePoints(points: readonly RoutePoint[]): Uint8Array {
  const values = new Float64Array(points.length * VALUES_PER_POINT);
  let offset = 0;
  for (const { lat, lon, ele } of points) {
    values[offset++] = lat;
    values[offset++] = lon;
    values[offset++] = ele ?? NaN;
  }
  return new Uint8Array(values.buffer);
}

export function decodeRoutePoints(encoded: Uint8Array): RoutePoint[] {
  // The copy starts at offset 0 of its buffer, and so has the alignment that Float64Array requires.
  const values = new Float64Array(new Uint8Array(encoded).buffer);
  const points: RoutePoint[] = [];
  for (let offset = 0; offset < values.length; offset += VALUES_PER_POINT) {
    const ele = values[offset + 2];
    points.push({ lat: values[offset], lon: values[offset + 1], ele: Number.isNaN(ele) ? null : ele });
  }
  return points;
}
