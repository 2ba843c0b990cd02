import { decodeHTMLStrict } from 'entities';
import { XMLParser } from 'fast-xml-parser';
import { UserFacingError } from '@/utils/errors';
import { decodeXmlBytes } from '../xml/decodeXmlBytes';
import { escapeXml } from '../xml/escapeXml';
import { normalizeLine } from './feedItem';
import type { PodcastFeed } from './types';
import { getFeedUrlKey, normalizeFeedUrl } from './urls';

export type Subscription = Pick<PodcastFeed, 'url' | 'title'>;

const MAX_SUBSCRIPTION_COUNT = 1000;
const INVALID_OPML_MESSAGE = "File isn't valid OPML";

interface Outline {
  '@_xmlurl'?: string;
  '@_text'?: string;
  '@_title'?: string;
  outline?: Outline[];
}

const parser = new XMLParser({
  ignoreAttributes: false,
  processEntities: false,
  // Apps write `xmlUrl`, `xmlURL` or `xmlurl`.
  transformAttributeName: (name) => name.toLowerCase(),
  attributeValueProcessor: (_name, value) => decodeHTMLStrict(value),
  isArray: (name) => name === 'outline',
});

function parseBody(xml: string): Outline | undefined {
  try {
    return parser.parse(xml).opml?.body;
  } catch (error) {
    throw new UserFacingError(INVALID_OPML_MESSAGE, { cause: error });
  }
}

function flattenOutlines({ outline: children = [] }: Outline): Outline[] {
  return children.flatMap((child) => [child, ...flattenOutlines(child)]);
}

/** Returns each http or https feed once, including those in nested categories. */
export function parseOpml(bytes: Uint8Array): Subscription[] {
  const xml = decodeXmlBytes(bytes);
  const body = parseBody(xml);
  if (body === undefined || !xml.includes('</opml')) throw new UserFacingError(INVALID_OPML_MESSAGE);

  const subscriptions = new Map<string, Subscription>();
  for (const outline of flattenOutlines(body)) {
    const url = normalizeFeedUrl(outline['@_xmlurl'] ?? '');
    if (url === null || subscriptions.has(getFeedUrlKey(url))) continue;
    const title = normalizeLine(outline['@_text'] || outline['@_title'] || new URL(url).hostname);
    subscriptions.set(getFeedUrlKey(url), { url, title });
  }

  if (subscriptions.size === 0) throw new UserFacingError('No podcasts found in that file');
  if (subscriptions.size > MAX_SUBSCRIPTION_COUNT)
    throw new UserFacingError('File has more than 1,000 podcasts');
  return [...subscriptions.values()];
}

export function writeOpml(subscriptions: readonly Subscription[]): string {
  const outlines = subscriptions.map(
    ({ title, url }) => `    <outline type="rss" text="${escapeXml(title)}" xmlUrl="${escapeXml(url)}"/>\n`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<opml version="2.0">
  <head>
    <title>Farstride podcasts</title>
  </head>
  <body>
${outlines.join('')}  </body>
</opml>
`;
}
