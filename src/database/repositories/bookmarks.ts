import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { BookmarkDetails } from '@/domain/bookmarks/bookmarkDetails';
import type { Bookmark } from '@/domain/bookmarks/types';
import type { Queries } from '../database';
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

/** Binds `rows` as one JSON array: with a parameter for each value, 25,000 waypoints take seconds. */
export async function insertBookmarks(queries: Queries, rows: readonly Bookmark[]): Promise<void> {
  const fields = Object.keys(getTableColumns(bookmarks)).map((key) => sql`value ->> ${key}`);
  const selection = sql`SELECT ${sql.join(fields, sql`, `)} FROM json_each(${JSON.stringify(rows)})`;
  await queries.insert(bookmarks).select(selection);
}

export async function updateBookmark(queries: Queries, id: string, details: BookmarkDetails): Promise<void> {
  await queries.update(bookmarks).set(details).where(eq(bookmarks.id, id));
}

export async function deleteBookmark(queries: Queries, id: string): Promise<void> {
  await queries.delete(bookmarks).where(eq(bookmarks.id, id));
}
