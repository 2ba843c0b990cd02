import { eq, sql, type SQL } from 'drizzle-orm';
import type { BookmarkDetails } from '@/domain/bookmarks/bookmarkDetails';
import type { Bookmark } from '@/domain/bookmarks/types';
import type { Queries } from '../database';
import { insertRows } from '../insertRows';
import { bookmarks } from '../schema/bookmarks';

/** In the order of insertion, which for an imported route is the order of its file. */
function listBookmarks(queries: Queries, condition: SQL): Promise<Bookmark[]> {
  return queries
    .select()
    .from(bookmarks)
    .where(condition)
    .orderBy(sql`rowid`);
}

export function listRouteBookmarks(queries: Queries, routeId: string): Promise<Bookmark[]> {
  return listBookmarks(queries, eq(bookmarks.routeId, routeId));
}

export function listRunBookmarks(queries: Queries, runId: string): Promise<Bookmark[]> {
  return listBookmarks(queries, eq(bookmarks.runId, runId));
}

export function insertBookmarks(queries: Queries, rows: readonly Bookmark[]): Promise<void> {
  return insertRows(queries, bookmarks, rows);
}

export async function updateBookmark(queries: Queries, id: string, details: BookmarkDetails): Promise<void> {
  await queries.update(bookmarks).set(details).where(eq(bookmarks.id, id));
}

export async function deleteBookmark(queries: Queries, id: string): Promise<void> {
  await queries.delete(bookmarks).where(eq(bookmarks.id, id));
}
