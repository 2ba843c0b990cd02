import { parseFeed, takeItems } from '@/domain/podcasts/parseFeed';

export const FEED_URL = 'https://feeds.example/show.xml';

/** Episode `number` was published `number` days into 2010. A null field is left out. */
export function writeItem(
  number: number,
  fields: Record<string, string | null> & { extraXml?: string } = {},
) {
  const {
    url = `https://audio.example/${number}.mp3`,
    type = 'audio/mpeg',
    extraXml = '',
    ...overrides
  } = fields;
  const elements = Object.entries({
    title: `Episode ${number}`,
    guid: `guid-${number}`,
    pubDate: new Date(Date.UTC(2010, 0, number, 6)).toUTCString(),
    ...overrides,
  }).map(([name, content]) => (content === null ? '' : `<${name}>${content}</${name}>\n`));
  return `<item>\n${extraXml}${elements.join('')}<enclosure url="${url}" type="${type}" length="44000000"/>\n</item>\n`;
}

/** Returns the items from `count` down to 1, which is newest first. */
export function writeItems(
  count: number,
  getFields: (number: number) => Parameters<typeof writeItem>[1] = () => ({}),
) {
  return Array.from({ length: count }, (_, index) => writeItem(count - index, getFields(count - index)));
}

export function writeFeed(items: string[], channelXml = '<title>The Long Run</title>') {
  return `<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0" xmlns:itunes="http://www.itunes.com/dtds/podcast-1.0.dtd">
<channel>
${channelXml}
${items.join('')}</channel>
</rss>`;
}

export function readFeed(document: string | Uint8Array) {
  const bytes = typeof document === 'string' ? new TextEncoder().encode(document) : document;
  const { details, pages } = parseFeed(bytes, FEED_URL);
  return { ...details, items: takeItems(pages) };
}
