import type { Coordinate } from '../geo/coordinate';
import type { TracePoint } from '../recording/types';
import type { RoutePoint } from '../routes/types';
import { getContent, listContents, listElements, readText, type XmlNode } from './gpxDocument';
import { GpxError } from './gpxError';

/** No ground is this far from sea level. Devices write values such as -32768 or 1e25 for "unknown". */
const MAX_ELEVATION_M = 9000;

/** The parser leaves a track point's content as text. These patterns select its three scalar values. */
const ELEVATION_PATTERN = /<(?:[\w.-]+:)?ele(?:\s[^<>]*)?>([^<]*)/;
const TIME_PATTERN = /<(?:[\w.-]+:)?time(?:\s[^<>]*)?>([^<]*)/;
const HEART_RATE_PATTERN = /<(?:[\w.-]+:)?hr(?:\s[^<>]*)?>([^<]*)/;
const COMMENTS_AND_CDATA_MARKERS = /<!--[^]*?-->|<!\[CDATA\[|\]\]>/g;

/** Returns NaN for missing, blank or non-numeric `text`. */
function parseNumber(text: string | undefined): number {
  return text?.trim() ? Number(text) : NaN;
}

function parseElevation(text: string | undefined): number | null {
  const elevationM = parseNumber(text);
  return Math.abs(elevationM) <= MAX_ELEVATION_M ? elevationM : null;
}

export function readCoordinate(element: XmlNode): Coordinate {
  const lat = parseNumber(element[':@']?.lat);
  const lon = parseNumber(element[':@']?.lon);
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  if (!isInRange) throw new GpxError('invalid');
  return { lat, lon };
}

function findTrackPointValue(element: XmlNode, pattern: RegExp): string | undefined {
  const content = element.trkpt?.[0]['#text'] ?? '';
  return pattern.exec(
    content.includes('<!') ? content.replace(COMMENTS_AND_CDATA_MARKERS, '') : content,
  )?.[1];
}

/** Returns the `trkpt` elements of each segment of a track. */
export function listSegments(track: XmlNode[]): XmlNode[][] {
  return listContents(track, 'trkseg').map((segment) => listElements(segment, 'trkpt'));
}

export function readTrackPoint(element: XmlNode): RoutePoint {
  const { lat, lon } = readCoordinate(element);
  return { lat, lon, ele: parseElevation(findTrackPointValue(element, ELEVATION_PATTERN)) };
}

/** Reads a track point of a recording, which must have a time. */
export function readTracePoint(element: XmlNode): TracePoint {
  const { lat, lon, ele } = readTrackPoint(element);
  const t = Date.parse(findTrackPointValue(element, TIME_PATTERN)?.trim() ?? '');
  if (Number.isNaN(t)) throw new GpxError('invalid');
  const hr = parseNumber(findTrackPointValue(element, HEART_RATE_PATTERN));
  return { lat, lon, ele, t, hr: Number.isFinite(hr) ? hr : null };
}

/** Returns an `rtept` followed by the `gpxx:rpt` points in which Garmin stores the way to the next one. */
export function readRouteLeg(element: XmlNode): RoutePoint[] {
  const content = element.rtept ?? [];
  const extension = getContent(getContent(content, 'extensions'), 'RoutePointExtension');
  return [
    { ...readCoordinate(element), ele: parseElevation(readText(content, 'ele')) },
    ...listElements(extension, 'rpt').map((point) => ({ ...readCoordinate(point), ele: null })),
  ];
}
