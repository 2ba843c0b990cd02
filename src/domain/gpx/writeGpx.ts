import type { Waypoint } from '../bookmarks/bookmarkDetails';
import type { BookmarkType } from '../bookmarks/types';
import type { Coordinate } from '../geo/coordinate';
import type { Trace, TracePoint } from '../recording/types';
import type { RoutePoint } from '../routes/types';
import { escapeXml } from '../xml/escapeXml';

export const GPX_FILE_TYPE = { mimeType: 'application/gpx+xml' };

const ROOT_ATTRIBUTES =
  'version="1.1" creator="Farstride" xmlns="http://www.topografix.com/GPX/1/1" ' +
  'xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1"';

/** Garmin's symbol names, which other apps also recognize. */
const SYMBOLS: Record<BookmarkType, string> = {
  water: 'Drinking Water',
  scenic: 'Scenic Area',
  rest: 'Picnic Area',
  other: 'Flag, Blue',
};

/** Writes every digit of `value`, and no exponent, which `xsd:decimal` forbids. */
function formatDecimal(value: number): string {
  const text = String(value);
  if (!text.includes('e-')) return text;
  const [mantissa, exponent] = String(Math.abs(value)).split('e-');
  return `${value < 0 ? '-' : ''}0.${'0'.repeat(Number(exponent) - 1)}${mantissa.replace('.', '')}`;
}

function formatCoordinate({ lat, lon }: Coordinate): string {
  return `lat="${formatDecimal(lat)}" lon="${formatDecimal(lon)}"`;
}

function formatName(name: string | null): string {
  return name === null ? '' : `<name>${escapeXml(name)}</name>`;
}

function formatWaypoint(waypoint: Waypoint): string {
  const { note, type } = waypoint;
  return `<wpt ${formatCoordinate(waypoint)}>${formatName(note)}<sym>${SYMBOLS[type]}</sym><type>${type}</type></wpt>`;
}

function formatTrackPoint(point: RoutePoint, recordedValues = ''): string {
  const elevation = point.ele === null ? '' : `<ele>${formatDecimal(point.ele)}</ele>`;
  return `<trkpt ${formatCoordinate(point)}>${elevation}${recordedValues}</trkpt>`;
}

function formatTracePoint(point: TracePoint): string {
  const heartRate =
    point.hr === null
      ? ''
      : `<extensions><gpxtpx:TrackPointExtension><gpxtpx:hr>${point.hr}</gpxtpx:hr></gpxtpx:TrackPointExtension></extensions>`;
  return formatTrackPoint(point, `<time>${new Date(point.t).toISOString()}</time>${heartRate}`);
}

function formatDocument(name: string, segments: string[][], waypoints: readonly Waypoint[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<gpx ${ROOT_ATTRIBUTES}>`,
    `<metadata>${formatName(name)}</metadata>`,
    ...waypoints.map(formatWaypoint),
    `<trk>${formatName(name)}<type>running</type>`,
    ...segments.map((trackPoints) => `<trkseg>\n${trackPoints.join('\n')}\n</trkseg>`),
    '</trk>',
    '</gpx>\n',
  ].join('\n');
}

/** Writes GPX 1.1 from which `parseGpx` reads the same name, points and waypoints. */
export function writeRouteGpx(
  name: string,
  points: readonly RoutePoint[],
  waypoints: readonly Waypoint[] = [],
): string {
  return formatDocument(name, [points.map((point) => formatTrackPoint(point))], waypoints);
}

/** Writes GPX 1.1 from which `parseGpxTrace` reads the same trace. */
export function writeRunGpx(name: string, trace: Trace, waypoints: readonly Waypoint[] = []): string {
  return formatDocument(
    name,
    trace.map((segment) => segment.map(formatTracePoint)),
    waypoints,
  );
}
