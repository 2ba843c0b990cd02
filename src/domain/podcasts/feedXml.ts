import { decodeHTMLStrict } from 'entities';
import { XMLParser } from 'fast-xml-parser';
import { UserFacingError } from '@/utils/errors';

export const DAMAGED_FEED_MESSAGE = 'That feed is damaged or cut short. Try again later.';

/** A node of fast-xml-parser's ordered output. An element has its children under its tag name. */
type ParserNode = { ':@'?: Record<string, string | undefined>; '#text'?: string } & {
  [tagName: string]: ParserNode[];
};

export interface XmlElement {
  hasPrefix: boolean;
  attributes: ParserNode[':@'];
  children: ParserNode[];
}

/** Sibling elements by local name, because feeds bind the same namespace to different prefixes. */
export type ElementIndex = Map<string, XmlElement[]>;

const CDATA_OR_COMMENT = /<!\[CDATA\[(.*?)\]\]>|<!--.*?-->/s;
/** A `<` that cannot start markup, as in an unescaped "Sub <3 marathon". */
const STRAY_LESS_THAN = /<(?![a-z_/!?])/gi;
const CDATA_START = '<![CDATA[';
const CDATA_END = ']]>';

const parser = new XMLParser({
  // The ordered output is the parser's internal tree, so it needs no second pass.
  preserveOrder: true,
  jPath: false,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignorePiTags: true,
  // A title such as "1972" stays text.
  parseTagValue: false,
  // `readText` decodes only the fields that are used, and never expands a DOCTYPE's entities.
  processEntities: false,
  // Fields are kept as raw XML, which is faster and tolerates unescaped HTML in them.
  stopNodes: ['item.*', 'entry.*', 'rss.channel.title', 'rss.channel.description'],
});

/** An element without a prefix comes first, so that `title` wins over `itunes:title`. */
export function indexElements(nodes: ParserNode[]): ElementIndex {
  const index: ElementIndex = new Map();
  for (const node of nodes) {
    const tagName = Object.keys(node)[0];
    if (tagName === '#text') continue;
    const localName = tagName.slice(tagName.indexOf(':') + 1);
    const element = { hasPrefix: localName !== tagName, attributes: node[':@'], children: node[tagName] };
    const elements = index.get(localName);
    if (!elements) index.set(localName, [element]);
    else if (elements[0].hasPrefix && !element.hasPrefix) elements.unshift(element);
    else elements.push(element);
  }
  return index;
}

/** Returns the top-level elements of a document, of one of its slices or of a field's raw XML. */
export function parseElements(xml: string): ElementIndex {
  try {
    return indexElements(parser.parse(xml));
  } catch (error) {
    // Escaping only after a failure spares well-formed feeds a pass over their text.
    const escapedXml = xml.replace(STRAY_LESS_THAN, '&lt;');
    if (escapedXml !== xml) return parseElements(escapedXml);
    throw new UserFacingError(DAMAGED_FEED_MESSAGE, { cause: error });
  }
}

export function getElements(index: ElementIndex, localName: string): XmlElement[] {
  return index.get(localName) ?? [];
}

/** Returns the children of all elements named `localName`. */
export function getChildren(index: ElementIndex, localName: string): ElementIndex {
  return indexElements(getElements(index, localName).flatMap((element) => element.children));
}

export function getRawContent({ children }: XmlElement): string {
  return children.reduce((content, child) => content + (child['#text'] ?? ''), '');
}

function decodeContent(xml: string): string {
  if (!xml.includes('<!')) return decodeHTMLStrict(xml);
  // Most descriptions are one long CDATA section, which `indexOf` scans far faster than a pattern.
  if (xml.startsWith(CDATA_START) && xml.indexOf(CDATA_END) === xml.length - CDATA_END.length) {
    return xml.slice(CDATA_START.length, -CDATA_END.length);
  }
  return xml
    .split(CDATA_OR_COMMENT)
    .map((part, index) => (index % 2 === 0 ? decodeHTMLStrict(part) : part))
    .join('');
}

/** Returns the first non-empty text of the elements named `localName`, else an empty string. */
export function readText(index: ElementIndex, localName: string): string {
  for (const element of getElements(index, localName)) {
    const text = decodeContent(getRawContent(element).trim()).trim();
    if (text !== '') return text;
  }
  return '';
}

/** Returns an empty string when the attribute is missing. */
export function readAttribute({ attributes }: XmlElement, name: string): string {
  return decodeHTMLStrict(attributes?.[name] ?? '');
}
