import { decodeHTMLStrict } from 'entities';
import { truncateText } from '@/utils/text';
import { parseDuration, parseFeedDate, parseTimeOffset } from './feedValues';
import {
  getElements,
  getRawContent,
  parseElements,
  readAttribute,
  readText,
  type ElementIndex,
  type XmlElement,
} from './feedXml';
import { isAudioEnclosure } from './mediaFormats';
import type { Chapter, FeedItem } from './types';
import { resolveHttpUrl } from './urls';

const MAX_LINE_LENGTH = 500;
const MAX_DESCRIPTION_LENGTH = 50_000;
const MAX_CHAPTER_COUNT = 500;
/** Hosts that do not know the size write 0, 1 or another small number. */
const MIN_PLAUSIBLE_SIZE_BYTES = 16 * 1024;

export function normalizeLine(text: string): string {
  return truncateText(text.replace(/\s{2,}|[^\S ]/g, ' ').trim(), MAX_LINE_LENGTH);
}

/** Reads a short field. Entities are decoded again, because hosts escape titles twice or inside CDATA. */
export function readLine(fields: ElementIndex, localName: string): string {
  return normalizeLine(decodeHTMLStrict(readText(fields, localName)));
}

/** Prefers the fullest text: `content:encoded`, then `description` or Atom's `content`, then a summary. */
export function readDescriptionHtml(fields: ElementIndex): string {
  const html =
    readText(fields, 'encoded') ||
    readText(fields, 'description') ||
    // In RSS, which has no `id`, `content` is Media RSS's description of a file.
    (fields.has('id') && readText(fields, 'content')) ||
    readText(fields, 'summary') ||
    readText(fields, 'subtitle');
  return truncateText(html, MAX_DESCRIPTION_LENGTH);
}

/** RSS's `enclosure`, else Atom's enclosure `link` or Media RSS's `content`. */
function listEnclosures(fields: ElementIndex): XmlElement[] {
  return (
    fields.get('enclosure') ?? [
      ...getElements(fields, 'link').filter((link) => readAttribute(link, 'rel') === 'enclosure'),
      ...getElements(fields, 'content'),
    ]
  );
}

function readAudioEnclosure(
  fields: ElementIndex,
  feedUrl?: string,
): Pick<FeedItem, 'audioUri' | 'sizeBytes'> | null {
  for (const enclosure of listEnclosures(fields)) {
    const audioUri = resolveHttpUrl(
      readAttribute(enclosure, 'url') || readAttribute(enclosure, 'href'),
      feedUrl,
    );
    if (audioUri === null || !isAudioEnclosure(readAttribute(enclosure, 'type'), audioUri)) continue;
    const sizeBytes = Number(readAttribute(enclosure, 'length'));
    const isSizePlausible = Number.isSafeInteger(sizeBytes) && sizeBytes >= MIN_PLAUSIBLE_SIZE_BYTES;
    return { audioUri, sizeBytes: isSizePlausible ? sizeBytes : null };
  }
  return null;
}

/** Reads Podlove Simple Chapters. */
function readChapters(fields: ElementIndex): Chapter[] {
  return getElements(fields, 'chapters')
    .flatMap((chapters) => getElements(parseElements(getRawContent(chapters)), 'chapter'))
    .slice(0, MAX_CHAPTER_COUNT)
    .flatMap((chapter) => {
      const startS = parseTimeOffset(readAttribute(chapter, 'start'));
      const title = normalizeLine(readAttribute(chapter, 'title'));
      return startS === null || title === '' ? [] : { startS, title };
    })
    .sort((first, second) => first.startS - second.startS);
}

/** Reads an RSS item or an Atom entry. Returns null when it has no http or https audio. */
export function readFeedItem(fields: ElementIndex, feedUrl?: string): FeedItem | null {
  const enclosure = readAudioEnclosure(fields, feedUrl);
  if (!enclosure) return null;
  const dateText =
    readLine(fields, 'pubDate') ||
    readLine(fields, 'pubdate') ||
    readLine(fields, 'published') ||
    readLine(fields, 'date') ||
    readLine(fields, 'updated');
  return {
    guid: readText(fields, 'guid') || readText(fields, 'id') || null,
    title: readLine(fields, 'title') || 'Untitled episode',
    audioUri: enclosure.audioUri,
    sizeBytes: enclosure.sizeBytes,
    publishedAt: parseFeedDate(dateText),
    durationS: parseDuration(readLine(fields, 'duration')),
    chapters: readChapters(fields),
    descriptionHtml: readDescriptionHtml(fields),
  };
}
