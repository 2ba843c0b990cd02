import { remove as removeAccents } from 'remove-accents';

/** File systems limit a name to 255 bytes, and a code point takes up to four. */
const MAX_FILE_STEM_LENGTH = 60;

/** Folds case and accents, so that "goteborg" matches "Göteborg". */
export function normalizeForSearch(text: string): string {
  return removeAccents(text.normalize('NFC')).toLowerCase().replaceAll('ß', 'ss').trim();
}

/** Replaces each run of white space and control characters with one space, and trims. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\u0000-\u001f]+/g, ' ').trim();
}

/** Counts code points, so that an emoji outside the BMP counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Truncates to `maxLength` code points without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : Array.from(text).slice(0, maxLength).join('').trimEnd();
}

/** Builds a file name from user text, without path separators, reserved or control characters. */
export function createFileName(title: string, extension: string): string {
  const stem = title.replace(/[\s\\/:*?"<>|%#\u0000-\u001f]+/g, ' ').replace(/^[. ]+|[. ]+$/g, '');
  return `${truncateText(stem, MAX_FILE_STEM_LENGTH) || 'Farstride'}.${extension}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
