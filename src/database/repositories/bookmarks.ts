import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { BookmarkDetails } from '@/domain/bookmarks/bookmarkDetails';
import type { Bookmark } from '@/domain/bookmarks/types';
import type { Queries } from '../database';
import { bookmarks } from '../schema/bookmarks';

type BookmarkRow = [
  string,
  string | null,
  string | null,
  Bookmark['type'],
  string | null,
  number,
  string,
  string,
];

/**
 * In the order of insertion, which for an imported route is the order of its file. The rows arrive as one
 * JSON array, because transferring 25,000 of them value by value is slow. `quote` keeps every digit of a REAL.
 */
async function listBookmarks(queries: Queries, condition: SQL): Promise<Bookmark[]> {
  const [[json]] = await queries.values<[string]>(sql`
    SELECT json_group_array(json_array(id, route_id, run_id, type, note, created_at, quote(lat), quote(lon)))
    FROM (SELECT * FROM ${bookmarks} WHERE ${condition} ORDER BY rowid)`);
  const rows: BookmarkRow[] = JSON.parse(json);
  return rows.map(([id, routeId, runId, type, note, createdAt, lat, lon]) => {
    return { id, routeId, runId, type, note, lat: Number(lat), lon: Number(lon), createdAt };
  });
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
