import { calculateSum } from '@/utils/math';
import { collapseWhitespace, truncateText } from '@/utils/text';
import { BYTES_PER_MB } from '@/utils/units';
import type { Waypoint } from '../bookmarks/bookmarkDetails';
import { getDistanceM } from '../geo/coordinate';
import type { Trace } from '../recording/types';
import { hasTwoDistinctPoints } from '../routes/analyzeRoute';
import { MAX_ROUTE_NAME_LENGTH } from '../routes/routeName';
import type { RoutePoint } from '../routes/types';
import {
  getContent,
  listContents,
  listElements,
  readGpxDocument,
  readText,
  type XmlNode,
} from './gpxDocument';
import { GpxError } from './gpxError';
import { listSegments, readRouteLeg, readTracePoint, readTrackPoint } from './gpxPoints';
import { readWaypoint } from './gpxWaypoints';

const MAX_FILE_BYTES = 20 * BYTES_PER_MB;
const MAX_POINT_COUNT = 50_000;
/** A shorter jump between two merged tracks or segments is an ordinary pause of the recording. */
const MIN_REPORTED_GAP_M = 200;
const DEFAULT_NAME = 'Imported route';

export interface GpxRoute {
  name: string;
  points: RoutePoint[];
  waypoints: Waypoint[];
  /** The length of each jump above 200 m between two merged tracks, segments or routes. */
  gapsM: number[];
}

/** Call it before reading a file, so that an oversized one is never loaded. */
export function assertGpxSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) throw new GpxError('too_large');
}

/** Returns the track segments that have points; without any, the routes. */
function readLines(gpx: XmlNode[]): RoutePoint[][] {
  const segments = listContents(gpx, 'trk')
    .flatMap(listSegments)
    .filter((segment) => segment.length > 0);
  if (segments.length > 0) return segments.map((segment) => segment.map(readTrackPoint));
  return listContents(gpx, 'rte')
    .map((route) => listElements(route, 'rtept').flatMap(readRouteLeg))
    .filter((line) => line.length > 0);
}

function mergeLines(lines: RoutePoint[][]): RoutePoint[] {
  const points = lines.flat();
  if (!hasTwoDistinctPoints(points)) throw new GpxError('no_line');
  return points;
}

function readName(gpx: XmlNode[], fileName: string): string {
  // GPX 1.0 has no `metadata` element: its name is a child of the root.
  const containers = [
    getContent(gpx, 'metadata'),
    gpx,
    ...listContents(gpx, 'trk'),
    ...listContents(gpx, 'rte'),
  ];
  const name = containers.map((container) => readText(container, 'name')).find(Boolean);
  const fileStem = collapseWhitespace(fileName.replace(/(\.gpx|\.xml)+$/i, ''));
  return truncateText(name || fileStem || DEFAULT_NAME, MAX_ROUTE_NAME_LENGTH);
}

function measureGaps(lines: RoutePoint[][]): number[] {
  return lines
    .slice(0, -1)
    .map((line, index) => getDistanceM(line[line.length - 1], lines[index + 1][0]))
    .filter((gapM) => gapM > MIN_REPORTED_GAP_M);
}

/** Reads a file as one route, or throws a `GpxError`. `fileName` names a route that has no name. */
export function parseGpx(bytes: Uint8Array, fileName = ''): GpxRoute {
  assertGpxSize(bytes.length);
  const gpx = readGpxDocument(bytes, MAX_POINT_COUNT);
  const lines = readLines(gpx);
  if (calculateSum(lines.map((line) => line.length)) > MAX_POINT_COUNT) throw new GpxError('too_many_points');
  const points = mergeLines(lines);
  const waypoints = listElements(gpx, 'wpt').map(readWaypoint);
  return { name: readName(gpx, fileName), points, waypoints, gapsM: measureGaps(lines) };
}

/** Reads only the line. It has no size limit, because a route saved from a long run can exceed it. */
export function parseGpxPoints(bytes: Uint8Array): RoutePoint[] {
  return mergeLines(readLines(readGpxDocument(bytes)));
}

/** Reads a recording: its segments, with the time and heart rate of each point. It has no size limit. */
export function parseGpxTrace(bytes: Uint8Array): Trace {
  return listContents(readGpxDocument(bytes), 'trk')
    .flatMap(listSegments)
    .map((segment) => segment.map(readTracePoint));
}
