import type { Bookmark } from '@/domain/bookmarks/types';
import type { Turn } from '@/domain/routes/types';

/** A longer section starts collapsed, so that hundreds of turns do not bury the bookmarks. */
export const COLLAPSED_ROW_COUNT = 4;

export type SectionName = 'turns' | 'bookmarks';

export type DetailRow = { key: string } & (
  | { kind: 'top'; section: SectionName; itemCount: number; isExpanded: boolean }
  | { kind: 'turn'; turn: Turn }
  | { kind: 'bookmark'; bookmark: Bookmark }
  | { kind: 'no_bookmarks' }
  | { kind: 'bottom' }
);

function createSection<Item>(
  section: SectionName,
  items: readonly Item[],
  isExpanded: boolean,
  createRow: (item: Item) => DetailRow,
): DetailRow[] {
  const top: DetailRow = { key: `${section}-top`, kind: 'top', section, itemCount: items.length, isExpanded };
  const rows = (isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT)).map(createRow);
  // The turns always include the finish, so only the bookmarks can be empty.
  if (rows.length === 0) rows.push({ key: 'no-bookmarks', kind: 'no_bookmarks' });
  return [top, ...rows, { key: `${section}-bottom`, kind: 'bottom' }];
}

/** Flattens the Turns card and the Bookmarks card into the rows of one virtualized list. */
export function createDetailRows(
  turns: readonly Turn[],
  bookmarks: readonly Bookmark[],
  isExpanded: Record<SectionName, boolean>,
): DetailRow[] {
  return [
    ...createSection('turns', turns, isExpanded.turns, (turn) => ({
      key: `turn-${turn.index}`,
      kind: 'turn',
      turn,
    })),
    ...createSection('bookmarks', bookmarks, isExpanded.bookmarks, (bookmark) => ({
      key: bookmark.id,
      kind: 'bookmark',
      bookmark,
    })),
  ];
}
