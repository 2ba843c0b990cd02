import { truncateText } from '@/utils/text';
import type { Waypoint } from '../bookmarks/bookmarkDetails';
import { BOOKMARK_TYPES, MAX_BOOKMARK_NOTE_LENGTH, type BookmarkType } from '../bookmarks/types';
import { readText, type XmlNode } from './gpxDocument';
import { readCoordinate } from './gpxPoints';

/** Whole words, so that "Waterloo" is not water and "Forest" is not a rest. */
const TYPE_KEYWORDS: [BookmarkType, RegExp][] = [
  ['water', /\b(water|drinks?|drinking|fountain|spring|tap|hydration|refill|aid station)\b/i],
  ['scenic', /\b(scenic|views?|viewpoint|vista|overlook|lookout|panorama|summit|peak|waterfall|photo)\b/i],
  [
    'rest',
    /\b(rest|restrooms?|toilets?|wc|bench|shelter|hut|picnic|cafe|coffee|restaurant|food|camp(ground|site)?)\b/i,
  ],
];

/** Returns the type that the first recognized one of `labels` suggests. */
function inferBookmarkType(labels: string[]): BookmarkType {
  for (const label of labels) {
    const words = label.replaceAll('_', ' ');
    const match = TYPE_KEYWORDS.find(([, pattern]) => pattern.test(words));
    if (match) return match[0];
  }
  return 'other';
}

export function readWaypoint(element: XmlNode): Waypoint {
  const content = element.wpt ?? [];
  const name = readText(content, 'name');
  const typeLabel = readText(content, 'type');
  // Farstride's own exports state the type, which then overrides the words of the note.
  const statedType = BOOKMARK_TYPES.find((type) => type === typeLabel);
  const note = name || readText(content, 'desc') || readText(content, 'cmt');
  return {
    ...readCoordinate(element),
    type: statedType ?? inferBookmarkType([readText(content, 'sym'), typeLabel, name]),
    note: truncateText(note, MAX_BOOKMARK_NOTE_LENGTH) || null,
  };
}
