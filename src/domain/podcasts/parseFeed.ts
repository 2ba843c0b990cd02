import { UserFacingError } from '@/utils/errors';
import { calculateSum } from '@/utils/math';
import { decodeXmlBytes } from '../xml/decodeXmlBytes';
import { readDescriptionHtml, readFeedItem, readLine } from './feedItem';
import { findStartTag, sliceItems } from './feedSlices';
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
const ROOT_NAME_PATTERN = 'rss|(?:\\w+:)?feed';
const HTML_TAG = /<(?:!doctype html|html|body)[\s>]/i;

export interface ParsedFeed {
  details: FeedDetails;
  /** The audio items, from the end of the document that has the newest. Each page is parsed on demand. */
  pages: Generator<FeedItem[], void>;
}

/**
 * Splits the root element at its first item, so that unescaped markup in the show's fields cannot enclose
 * the items. Stray content before and after the root is dropped.
 */
function splitDocument(text: string): { header: string; slices: string[] } {
  const prolog = text.slice(0, MAX_PROLOG_LENGTH);
  const root = findStartTag(prolog, ROOT_NAME_PATTERN);
  if (!root) throw new UserFacingError(HTML_TAG.test(prolog) ? WEB_PAGE_MESSAGE : NOT_A_FEED_MESSAGE);
  const rootEndIndex = text.lastIndexOf(`</${root.name}`);
  if (rootEndIndex < root.index) throw new UserFacingError(DAMAGED_FEED_MESSAGE);

  const isRss = root.name === 'rss';
  const channelEndIndex = isRss ? text.lastIndexOf('</channel', rootEndIndex) : -1;
  const xml = text.slice(root.index, channelEndIndex < 0 ? rootEndIndex : channelEndIndex);
  const firstItem = findStartTag(xml, isRss ? 'item' : root.name.replace(/feed$/, 'entry'));
  if (!firstItem) return { header: xml, slices: [''] };
  return {
    header: xml.slice(0, firstItem.index),
    slices: sliceItems(xml.slice(firstItem.index), `</${firstItem.name}>`),
  };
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

/** Goes by the majority of neighboring items, because a pinned trailer can precede the newest episode. */
function isOldestFirst(items: FeedItem[]): boolean {
  const dates = items.flatMap((item) => item.publishedAt ?? []);
  return calculateSum(dates.slice(1).map((date, index) => Math.sign(date - dates[index]))) > 0;
}

function* generatePages(pageCount: number, readPage: (index: number) => FeedItem[]): ParsedFeed['pages'] {
  const isReversed = isOldestFirst([...readPage(0), ...readPage(pageCount - 1)]);
  for (let index = 0; index < pageCount; index++) {
    yield isReversed ? readPage(pageCount - 1 - index).reverse() : readPage(index);
  }
}

/** Reads an RSS or Atom document. `feedUrl` resolves relative links. */
export function parseFeed(bytes: Uint8Array, feedUrl?: string): ParsedFeed {
  const { header, slices } = splitDocument(decodeXmlBytes(bytes));
  const root = parseElements(header);
  const headerFields = root.has('rss')
    ? getChildren(getChildren(root, 'rss'), 'channel')
    : getChildren(root, 'feed');
  const firstSlice = parseElements(slices[0]);
  const lastSlice = slices.length === 1 ? firstSlice : parseElements(slices[slices.length - 1]);

  function getSlice(index: number): ElementIndex {
    if (index === 0) return firstSlice;
    return index === slices.length - 1 ? lastSlice : parseElements(slices[index]);
  }

  return {
    // The show's fields can also follow an item.
    details: readFeedDetails(new Map([...lastSlice, ...firstSlice, ...headerFields]), feedUrl),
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
