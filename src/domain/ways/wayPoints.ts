import { interpolateCoordinate, wrapDegrees, type Coordinate } from '../geo/coordinate';
import { MAX_SEGMENT_SPAN_E7 } from './cellGrid';
import { E7_PER_DEGREE, type WayPoints } from './types';

/** A longer segment, over 100 km, is a data error. Subdividing it would fill thousands of cells. */
const MAX_SUBDIVISION_COUNT = 500;

export function getWayCoordinate(
  points: Record<keyof WayPoints, ArrayLike<number>>,
  index: number,
): Coordinate {
  return { lat: points.latitudesE7[index] / E7_PER_DEGREE, lon: points.longitudesE7[index] / E7_PER_DEGREE };
}

export function convertToWayPoints(coordinates: readonly Coordinate[]): WayPoints {
  return {
    latitudesE7: coordinates.map(({ lat }) => Math.round(lat * E7_PER_DEGREE)),
    longitudesE7: coordinates.map(({ lon }) => Math.round(lon * E7_PER_DEGREE)),
  };
}

function exceedsSpan(
  { latitudesE7, longitudesE7 }: WayPoints,
  from: number,
  to: number,
  spanE7: number,
): boolean {
  const latStep = latitudesE7[to] - latitudesE7[from];
  const lonStep = longitudesE7[to] - longitudesE7[from];
  return latStep > spanE7 || latStep < -spanE7 || lonStep > spanE7 || lonStep < -spanE7;
}

function hasLongSegment(points: WayPoints): boolean {
  for (let index = 1; index < points.latitudesE7.length; index++) {
    if (exceedsSpan(points, index - 1, index, MAX_SEGMENT_SPAN_E7)) return true;
  }
  return false;
}

/** Inserts points until no segment spans more than `MAX_SEGMENT_SPAN_E7`. */
export function subdivideLongSegments(points: WayPoints): WayPoints {
  if (!hasLongSegment(points)) return points;
  const coordinates = [getWayCoordinate(points, 0)];
  for (let index = 1; index < points.latitudesE7.length; index++) {
    const from = getWayCoordinate(points, index - 1);
    const to = getWayCoordinate(points, index);
    const spanDeg = Math.max(Math.abs(to.lat - from.lat), Math.abs(wrapDegrees(to.lon - from.lon)));
    const stepCount = Math.ceil((spanDeg * E7_PER_DEGREE) / MAX_SEGMENT_SPAN_E7);
    for (let step = 1; step < stepCount && stepCount <= MAX_SUBDIVISION_COUNT; step++) {
      coordinates.push(interpolateCoordinate(from, to, step / stepCount));
    }
    coordinates.push(to);
  }
  return convertToWayPoints(coordinates);
}

/** Drops each inner point that lies within `spanE7` of the last point kept. */
export function thinWayPoints(points: WayPoints, spanE7: number): WayPoints {
  const lastIndex = points.latitudesE7.length - 1;
  const keptIndexes = [0];
  for (let index = 1; index <= lastIndex; index++) {
    if (index === lastIndex || exceedsSpan(points, keptIndexes[keptIndexes.length - 1], index, spanE7)) {
      keptIndexes.push(index);
    }
  }
  return {
    latitudesE7: keptIndexes.map((index) => points.latitudesE7[index]),
    longitudesE7: keptIndexes.map((index) => points.longitudesE7[index]),
  };
}
