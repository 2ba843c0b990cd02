import { capitalizeText, truncateText } from '@/utils/text';
import { createSearchTerm } from '../places/searchTerms';

const MAX_MAP_NAME_LENGTH = 60;
const DEFAULT_MAP_NAME = 'Custom area';

/** Derives "Isle of man" from "isle-of-man-latest.osm.pbf". */
export function getMapName(fileName: string): string {
  // BBBike names a custom extract after its corners: "planet_11.9,57.6_12.0,57.7.osm.pbf".
  if (/^planet_-?\d/.test(fileName)) return DEFAULT_MAP_NAME;
  const name = fileName
    .replace(/\s*\(\d+\)|\.osm\b|\.pbf$/gi, '')
    .replace(/-(latest|\d{6})$/, '')
    .replace(/[\s_-]+/g, ' ')
    .trim();
  return truncateText(capitalizeText(name), MAX_MAP_NAME_LENGTH) || DEFAULT_MAP_NAME;
}

/** Folds `text` and puts a space before each word, so that a substring search matches word starts. */
export function createSearchKey(text: string): string {
  return ` ${createSearchTerm(text)}`.trimEnd();
}
