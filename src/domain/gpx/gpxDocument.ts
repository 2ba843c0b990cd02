import { decodeXML } from 'entities/decode';
import { XMLParser, XMLValidator, type X2jOptions } from 'fast-xml-parser';
import { collapseWhitespace } from '@/utils/text';
import { decodeXmlBytes } from '../xml/decodeXmlBytes';
import { GpxError } from './gpxError';

/** A node of fast-xml-parser's ordered output. An element holds its children under its own tag name. */
export type XmlNode = { [tagName: string]: XmlNode[] | undefined } & {
  ':@'?: Record<string, string | undefined>;
  '#text'?: string;
};

const TRACK_POINT_START = '<trkpt';
/** The parser reads white space one character at a time, and makes a node of it. */
const INDENTATION = />\r?\n\s*</g;
const NUMBERS_AND_TIMES = /\d[\d.:T-]*/g;

const PARSER_OPTIONS: X2jOptions = {
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  // `removeNSPrefix` would also split the name of every attribute, twice.
  transformTagName: (tagName) => tagName.slice(tagName.indexOf(':') + 1),
  parseTagValue: false,
  trimValues: false,
  jPath: false,
  // `readText` decodes the predefined entities. Entities from a DOCTYPE are never expanded.
  processEntities: false,
  cdataPropName: '#cdata',
  // Track points are nearly all of a file. Leaving their content as text avoids most of the nodes.
  stopNodes: ['gpx.trk.trkseg.trkpt'],
};

/** Returns a parser callback that aborts at the first track point or waypoint above `maxPointCount`. */
function createPointCounter(maxPointCount: number): (tagName: string) => boolean {
  const counts = { trkpt: 0, wpt: 0 };
  return (tagName) => {
    if ((tagName === 'trkpt' || tagName === 'wpt') && ++counts[tagName] > maxPointCount) {
      throw new GpxError('too_many_points');
    }
    return true;
  };
}

/**
 * The parser accepts unclosed and mismatched tags, so the validator has to run too. It is slow, so it
 * skips each track point that differs from the previous one only in its numbers.
 */
function isWellFormed(xml: string): boolean {
  const shapes = xml.replace(NUMBERS_AND_TIMES, '0').split(TRACK_POINT_START);
  const parts = xml.split(TRACK_POINT_START).filter((_, index) => shapes[index] !== shapes[index - 1]);
  return XMLValidator.validate(parts.join(TRACK_POINT_START)) === true;
}

/** Returns the children of the `gpx` element, or throws a `GpxError`. */
export function readGpxDocument(bytes: Uint8Array, maxPointCount = Infinity): XmlNode[] {
  try {
    // Some exporters write a line break before the XML declaration.
    const xml = decodeXmlBytes(bytes).trimStart().replace(INDENTATION, '><');
    const parser = new XMLParser({ ...PARSER_OPTIONS, updateTag: createPointCounter(maxPointCount) });
    const [gpx] = listContents(parser.parse(xml), 'gpx');
    if (!gpx || !isWellFormed(xml)) throw new GpxError('invalid');
    return gpx;
  } catch (error) {
    throw error instanceof GpxError ? error : new GpxError('invalid');
  }
}

export function listElements(nodes: XmlNode[], tagName: string): XmlNode[] {
  return nodes.filter((node) => node[tagName] !== undefined);
}

/** Returns the children of each `tagName` element among `nodes`. */
export function listContents(nodes: XmlNode[], tagName: string): XmlNode[][] {
  return nodes.map((node) => node[tagName]).filter((children) => children !== undefined);
}

/** Returns the children of the first `tagName` element among `nodes`; none when it is missing. */
export function getContent(nodes: XmlNode[], tagName: string): XmlNode[] {
  return nodes.find((node) => node[tagName] !== undefined)?.[tagName] ?? [];
}

/** Returns the text of the first `tagName` element among `nodes`, on one line; '' when it is missing. */
export function readText(nodes: XmlNode[], tagName: string): string {
  const parts = getContent(nodes, tagName).map(
    (node) => node['#cdata']?.[0]['#text'] ?? decodeXML(node['#text'] ?? ''),
  );
  return collapseWhitespace(parts.join(''));
}
