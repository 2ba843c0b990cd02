import { normalizeForSearch } from '@/utils/text';

/** One letter matches a tenth of the index and identifies nothing. */
const MIN_TERM_LENGTH = 2;

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['`‘’ʻʼ]/g;
const WORD_SEPARATORS = /[\s\u0000-\u002f:-@[-_{-~–—]+/g;

export interface PlaceQuery {
  nameTerm: string;
  /** The text after a comma, as in "Paris, Texas". Empty without one. */
  areaTerm: string;
}

/** Folds case, accents and punctuation: "King's Lynn" becomes "kings lynn". */
export function createSearchTerm(text: string): string {
  return normalizeForSearch(text.normalize('NFD').replace(COMBINING_MARKS, ''))
    .replace(APOSTROPHES, '')
    .replace(WORD_SEPARATORS, ' ')
    .trim();
}

/** Returns `name` from each of its words onwards, so that a prefix search also matches later words. */
export function listSearchTerms(name: string): string[] {
  const words = createSearchTerm(name).split(' ');
  return words.map((_, index) => words.slice(index).join(' '));
}

/** Returns null when `text` is too short to search for. */
export function parsePlaceQuery(text: string): PlaceQuery | null {
  const [nameTerm, areaTerm = ''] = text.split(',').map(createSearchTerm);
  return nameTerm.length < MIN_TERM_LENGTH ? null : { nameTerm, areaTerm };
}
