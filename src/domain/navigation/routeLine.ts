import Flatbush from 'flatbush';
import { findMinimum } from '@/utils/array';
import {
  getBearingDeg,
  getMetersPerDegreeLon,
  METERS_PER_DEGREE,
  wrapDegrees,
  type Coordinate,
} from '../geo/coordinate';
import { getCoordinateAtDistance } from '../geo/line';
import { findNearestOnSegment } from '../geo/segment';
import { cleanLine, type CleanLine } from './cleanLine';

/** The index ranks segments by bounding box, so the nearest one is chosen among this many. */
const NEIGHBOR_COUNT = 16;

/** A route's line, indexed for matching. Progress is measured along it. */
export interface RouteLine extends CleanLine {
  /** One per segment. */
  bearingsDeg: number[];
  lengthM: number;
  segmentIndex: Flatbush;
}

/** The point of one segment that is nearest to a position. */
export interface Projection {
  progressM: number;
  /** The distance from the position. */
  offsetM: number;
  bearingDeg: number;
}

/** Index coordinates are meters from the start, so that they are continuous at the antimeridian. */
function convertToIndexPoint(start: Coordinate, { lat, lon }: Coordinate): { x: number; y: number } {
  return {
    x: wrapDegrees(lon - start.lon) * getMetersPerDegreeLon(start.lat),
    y: (lat - start.lat) * METERS_PER_DEGREE,
  };
}

function indexSegments(points: readonly Coordinate[]): Flatbush {
  const segmentIndex = new Flatbush(points.length - 1);
  const vertices = points.map((point) => convertToIndexPoint(points[0], point));
  vertices.slice(1).forEach((end, index) => {
    const { x, y } = vertices[index];
    segmentIndex.add(Math.min(x, end.x), Math.min(y, end.y), Math.max(x, end.x), Math.max(y, end.y));
  });
  segmentIndex.finish();
  return segmentIndex;
}

export function createRouteLine(
  routePoints: readonly Coordinate[],
  routeDistancesM: Float64Array,
): RouteLine {
  const line = cleanLine(routePoints, routeDistancesM);
  const { points, distancesM } = line;
  return {
    ...line,
    bearingsDeg: points.slice(1).map((end, index) => getBearingDeg(points[index], end)),
    lengthM: distancesM[points.length - 1],
    segmentIndex: indexSegments(points),
  };
}

export function getLinePoint(line: RouteLine, progressM: number): Coordinate {
  return getCoordinateAtDistance(line.points, line.distancesM, progressM);
}

export function projectOntoSegment(line: RouteLine, index: number, position: Coordinate): Projection {
  const { fraction, offsetM } = findNearestOnSegment(line.points[index], line.points[index + 1], position);
  const startM = line.distancesM[index];
  return {
    progressM: startM + fraction * (line.distancesM[index + 1] - startM),
    offsetM,
    bearingDeg: line.bearingsDeg[index],
  };
}

/** Returns a projection for each segment of the whole line within `radiusM`, in no particular order. */
export function findProjections(line: RouteLine, position: Coordinate, radiusM: number): Projection[] {
  const start = line.points[0];
  const { x, y } = convertToIndexPoint(start, position);
  const radiusX = (radiusM * getMetersPerDegreeLon(start.lat)) / getMetersPerDegreeLon(position.lat);
  return line.segmentIndex
    .search(x - radiusX, y - radiusM, x + radiusX, y + radiusM)
    .map((index) => projectOntoSegment(line, index, position))
    .filter(({ offsetM }) => offsetM <= radiusM);
}

export function findNearestProjection(line: RouteLine, position: Coordinate): Projection {
  const { x, y } = convertToIndexPoint(line.points[0], position);
  const projections = line.segmentIndex
    .neighbors(x, y, NEIGHBOR_COUNT)
    .map((index) => projectOntoSegment(line, index, position));
  return findMinimum(projections, ({ offsetM }) => offsetM);
}
