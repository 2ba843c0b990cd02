import { decodeHTMLStrict } from 'entities';

const HIDDEN_CONTENT = /<!--.*?(?:-->|$)|<(script|style)\b.*?(?:<\/\1>|$)/gis;
const PARAGRAPH_TAG = /<\/?(?:p|div|h[1-6]|ul|ol|blockquote|tr|hr)\b[^<>]*>/gi;
const LINE_BREAK_TAG = /<br\b[^<>]*>/gi;
const LIST_ITEM_START = /<li\b[^<>]*>\s*(?:<p\b[^<>]*>)?/gi;
const LIST_ITEM_END = /<\/p>\s*<\/li>/gi;
/** Does not match "<3" or "<name@example.com>". */
const OTHER_TAG = /<\/?[a-z][a-z\d:-]*(?:\s[^<>]*)?\/?>/gi;

/** Converts a description to plain text with paragraphs and bullets. Plain text keeps its line breaks. */
export function convertHtmlToText(html: string): string {
  const hasLayoutTags = html.search(PARAGRAPH_TAG) >= 0 || html.search(LINE_BREAK_TAG) >= 0;
  const text = (hasLayoutTags ? html.replace(/\s+/g, ' ') : html)
    .replace(HIDDEN_CONTENT, '')
    .replace(LIST_ITEM_START, '\n• ')
    .replace(LIST_ITEM_END, '')
    .replace(PARAGRAPH_TAG, '\n\n')
    .replace(LINE_BREAK_TAG, '\n')
    .replace(OTHER_TAG, '');
  return decodeHTMLStrict(text)
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
