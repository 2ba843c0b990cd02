import type { Coordinate } from '../geo/coordinate';

export const BOOKMARK_TYPES = ['water', 'scenic', 'rest', 'other'] as const;
export type BookmarkType = (typeof BOOKMARK_TYPES)[number];

export const MAX_BOOKMARK_NOTE_LENGTH = 140;

export interface Bookmark extends Coordinate {
  id: string;
  routeId: string | null;
  runId: string | null;
  type: BookmarkType;
  note: string | null;
  createdAt: number;
}
