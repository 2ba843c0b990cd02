import { UserFacingError } from '@/utils/errors';
import { decodeXmlBytes } from '../xml/decodeXmlBytes';
import { readDescriptionHtml, readFeedItem, readLine } from './feedItem';
import { sliceFeedDocument } from './feedSlices';
import {
  DAMAGED_FEED_MESSAGE,
  getChildren,
  getElements,
  indexElements,
  parseElements,
  readAttribute,
  readText,
  type ElementIndex,
} from './feedXml';
import { convertHtmlToText } from './htmlText';
import type { FeedDetails, FeedItem } from './types';
import { resolveHttpUrl } from './urls';

const WEB_PAGE_MESSAGE = "That's a web page, not a podcast feed. Look for the show's RSS link.";
const NOT_A_FEED_MESSAGE = "That address isn't a podcast feed.";

/** The root element must start within this many characters. Server warnings and comments can precede it. */
const MAX_PROLOG_LENGTH = 64 * 1024;
const ROOT_TAG = /<(rss|(?:\w+:)?feed)[\s>]/;
const HTML_TAG = /<(?:!doctype html|html|body)[\s>]/i;

export interface ParsedFeed {
  details: FeedDetails;
  /** The audio items, from the end of the document that has the newest. Each page is parsed on demand. */
  pages: Generator<FeedItem[], void>;
}

/** Returns the document from its root element on, without stray content before and after it. */
function extractRootElement(text: string): { xml: string; isRss: boolean } {
  const prolog = text.slice(0, MAX_PROLOG_LENGTH);
  const rootMatch = ROOT_TAG.exec(prolog);
  if (!rootMatch) throw new UserFacingError(HTML_TAG.test(prolog) ? WEB_PAGE_MESSAGE : NOT_A_FEED_MESSAGE);
  const endIndex = text.lastIndexOf(`</${rootMatch[1]}`);
  if (endIndex < rootMatch.index) throw new UserFacingError(DAMAGED_FEED_MESSAGE);
  return { xml: text.slice(rootMatch.index, endIndex), isRss: rootMatch[1] === 'rss' };
}

function readFeedDetails(fields: ElementIndex, feedUrl?: string): FeedDetails {
  const artworkLink =
    getElements(fields, 'image')
      .map((image) => readAttribute(image, 'href'))
      .find(Boolean) ||
    readText(getChildren(fields, 'image'), 'url') ||
    readText(fields, 'logo') ||
    readText(fields, 'icon');
  return {
    title: readLine(fields, 'title') || 'Untitled podcast',
    author: readLine(fields, 'author') || readLine(getChildren(fields, 'author'), 'name') || null,
    description: convertHtmlToText(readDescriptionHtml(fields)),
    artworkUrl: resolveHttpUrl(artworkLink, feedUrl),
  };
}

function readItems(slice: ElementIndex, feedUrl?: string): FeedItem[] {
  const items = slice.get('item') ?? getElements(slice, 'entry');
  return items.flatMap((item) => readFeedItem(indexElements(item.children), feedUrl) ?? []);
}

function isOldestFirst(items: FeedItem[]): boolean {
  const dates = items.flatMap((item) => item.publishedAt ?? []);
  return dates[0] < dates[dates.length - 1];
}

function* generatePages(pageCount: number, readPage: (index: number) => FeedItem[]): ParsedFeed['pages'] {
  const isReversed = isOldestFirst([...readPage(0), ...readPage(pageCount - 1)]);
  for (let index = 0; index < pageCount; index++) {
    yield isReversed ? readPage(pageCount - 1 - index).reverse() : readPage(index);
  }
}

/** Reads an RSS or Atom document. `feedUrl` resolves relative links. */
export function parseFeed(bytes: Uint8Array, feedUrl?: string): ParsedFeed {
  const { xml, isRss } = extractRootElement(decodeXmlBytes(bytes));
  const slices = sliceFeedDocument(xml, isRss ? '</item>' : '</entry>');

  // Only the first slice has the enclosing elements. The show's fields can also follow the last item.
  const root = parseElements(slices[0]);
  const firstSlice = isRss ? getChildren(getChildren(root, 'rss'), 'channel') : getChildren(root, 'feed');
  const lastSlice = slices.length === 1 ? firstSlice : parseElements(slices[slices.length - 1]);

  function getSlice(index: number): ElementIndex {
    if (index === 0) return firstSlice;
    return index === slices.length - 1 ? lastSlice : parseElements(slices[index]);
  }

  return {
    details: readFeedDetails(new Map([...lastSlice, ...firstSlice]), feedUrl),
    pages: generatePages(slices.length, (index) => readItems(getSlice(index), feedUrl)),
  };
}

/** Reads pages until there are `minItemCount` items or none is left. `pages` stays open for the rest. */
export function takeItems(pages: ParsedFeed['pages'], minItemCount = Infinity): FeedItem[] {
  let items: FeedItem[] = [];
  while (items.length < minItemCount) {
    const page = pages.next();
    if (page.done) break;
    items = items.concat(page.value);
  }
  return items;
}
