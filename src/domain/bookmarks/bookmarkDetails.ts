import { z } from 'zod';
import { collapseWhitespace, countCharacters } from '@/utils/text';
import type { Coordinate } from '../geo/coordinate';
import { BOOKMARK_TYPES, MAX_BOOKMARK_NOTE_LENGTH, type Bookmark, type BookmarkType } from './types';

/** The part of a bookmark that the runner chooses. */
export type BookmarkDetails = Pick<Bookmark, 'type' | 'note'>;

/** A bookmark without its identity, as a GPX file holds it. */
export type Waypoint = BookmarkDetails & Coordinate;

export const BOOKMARK_LABELS: Record<BookmarkType, string> = {
  water: 'Water',
  scenic: 'Scenic',
  rest: 'Rest',
  other: 'Other',
};

/** Its output is `BookmarkDetails`: a blank note becomes null. */
export const bookmarkFormSchema = z.object({
  type: z.enum(BOOKMARK_TYPES),
  note: z
    .string()
    .overwrite(collapseWhitespace)
    .refine(
      (note) => countCharacters(note) <= MAX_BOOKMARK_NOTE_LENGTH,
      `Use at most ${MAX_BOOKMARK_NOTE_LENGTH} characters`,
    )
    .transform((note) => note || null),
});
