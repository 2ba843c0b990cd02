import { desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { OfflineMap } from '@/domain/ways/types';
import type { Queries } from '../database';
import { mapCells, offlineMaps } from '../schema/maps';

const { isComplete, ...mapColumns } = getTableColumns(offlineMaps);

export function listOfflineMaps(queries: Queries): Promise<OfflineMap[]> {
  return queries
    .select(mapColumns)
    .from(offlineMaps)
    .where(eq(isComplete, true))
    .orderBy(desc(offlineMaps.createdAt));
}

export async function insertIncompleteMap(
  queries: Queries,
  map: Omit<OfflineMap, 'sizeBytes'>,
): Promise<void> {
  await queries.insert(offlineMaps).values({ ...map, sizeBytes: 0, isComplete: false });
}

/** Makes the map visible and records the size of its cells. */
export async function completeMap(queries: Queries, id: string): Promise<OfflineMap> {
  const cellBytes = queries
    .select({ total: sql`sum(length(${mapCells.geometry}) + length(${mapCells.wayNames}))` })
    .from(mapCells)
    .where(eq(mapCells.mapId, id));
  const [map] = await queries
    .update(offlineMaps)
    .set({ isComplete: true, sizeBytes: sql`${cellBytes}` })
    .where(eq(offlineMaps.id, id))
    .returning(mapColumns);
  return map;
}

export async function deleteOfflineMap(queries: Queries, id: string): Promise<void> {
  await queries.delete(offlineMaps).where(eq(offlineMaps.id, id));
}

export async function deleteIncompleteMaps(queries: Queries): Promise<void> {
  await queries.delete(offlineMaps).where(eq(isComplete, false));
}
