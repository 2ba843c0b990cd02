import initSqlJs from 'sql.js';
import { PLACE_INDEX_SCHEMA, PLACE_UNITS_PER_DEGREE } from '@/adapters/planner/placeIndexFormat';
import { getProminence } from '@/domain/places/rankPlaces';
import { listSearchTerms } from '@/domain/places/searchTerms';
import type { Place } from '@/domain/places/types';

export const PLACE_INDEX_PATH = 'assets/places-v1.db';

/** Returns the SQLite file that holds `places`. */
export async function buildPlaceIndex(places: readonly Place[]): Promise<Uint8Array> {
  const database = new (await initSqlJs()).Database();
  database.exec(`${PLACE_INDEX_SCHEMA} BEGIN;`);
  const insertArea = database.prepare('INSERT OR IGNORE INTO areas VALUES (?, ?)');
  const insertPlace = database.prepare('INSERT INTO places VALUES (?, ?, ?, ?, ?, ?, ?)');
  const insertTerm = database.prepare('INSERT INTO terms VALUES (?, ?)');

  const areaIds = new Map<string, number>();
  const sortedPlaces = [...places].sort((first, second) => getProminence(second) - getProminence(first));
  sortedPlaces.forEach((place, placeId) => {
    const areaId = areaIds.get(place.area) ?? areaIds.size;
    areaIds.set(place.area, areaId);
    insertArea.run([areaId, place.area]);
    insertPlace.run([
      placeId,
      place.name,
      areaId,
      Number(place.kind === 'trail'),
      place.population,
      Math.round(place.lat * PLACE_UNITS_PER_DEGREE),
      Math.round(place.lon * PLACE_UNITS_PER_DEGREE),
    ]);
    for (const term of listSearchTerms(place.name)) insertTerm.run([term, placeId]);
  });

  database.exec('COMMIT; VACUUM;');
  const file = database.export();
  database.close();
  return file;
}
