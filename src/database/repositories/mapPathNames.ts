import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { RADIANS_PER_DEGREE, type Coordinate } from '@/domain/geo/coordinate';
import type { PathName } from '@/domain/ways/mapBuilder';
import { createSearchKey } from '@/domain/ways/mapNames';
import type { NamedPath } from '@/domain/ways/types';
import type { Queries } from '../database';
import { insertRows } from '../insertRows';
import { mapPathNames, offlineMaps } from '../schema/maps';

const { name, wayClass, lat, lon } = mapPathNames;

export function insertPathNames(queries: Queries, mapId: string, paths: readonly PathName[]): Promise<void> {
  const rows = paths.map((path) => ({ ...path, mapId, searchKey: createSearchKey(path.name) }));
  return insertRows(queries, mapPathNames, rows);
}

/** Manhattan distance in degrees of latitude: enough to order results. */
function getDistanceSql(origin: Coordinate): SQL {
  const lonGap = sql`abs(${lon} - ${origin.lon})`;
  const lonScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return sql`abs(${lat} - ${origin.lat}) + min(${lonGap}, 360 - ${lonGap}) * ${lonScale}`;
}

/** Returns the names that start with `searchKey`, then those with a later word that does; nearest first. */
export function searchPathNames(
  queries: Queries,
  searchKey: string,
  near: Coordinate | null,
  limit: number,
): Promise<NamedPath[]> {
  const matchPosition = sql`instr(${mapPathNames.searchKey}, ${searchKey})`;
  return queries
    .select({ name, wayClass, lat, lon, mapName: offlineMaps.name })
    .from(mapPathNames)
    .innerJoin(offlineMaps, eq(offlineMaps.id, mapPathNames.mapId))
    .where(and(sql`${matchPosition} > 0`, eq(offlineMaps.isComplete, true)))
    .orderBy(desc(sql`${matchPosition} = 1`), near ? getDistanceSql(near) : mapPathNames.searchKey)
    .limit(limit);
}
