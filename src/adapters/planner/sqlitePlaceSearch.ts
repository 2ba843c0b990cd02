import { Mutex } from 'async-mutex';
import { RADIANS_PER_DEGREE } from '@/domain/geo/coordinate';
import type { Place } from '@/domain/places/types';
import type { PlaceSearch } from '@/ports/planner';
import type { SqlConnection, SqlValue } from '@/ports/sql';
import { PLACE_UNITS_PER_DEGREE } from './placeIndexFormat';

const CANDIDATES_PER_CRITERION = 30;
/** Sorts after every character, so that `term + MAX_CHARACTER` ends the range of a prefix. */
const MAX_CHARACTER = '\u{10ffff}';

/** Selects the exact, the most prominent and the nearest matches. */
const CANDIDATE_QUERY = `
  WITH
    exact AS (SELECT place_id FROM terms WHERE term = ?1 ORDER BY place_id LIMIT ?3),
    prominent AS (SELECT place_id FROM terms WHERE term BETWEEN ?1 AND ?2 ORDER BY place_id LIMIT ?3),
    nearest AS (
      SELECT place_id FROM terms JOIN places ON places.id = place_id
      WHERE term BETWEEN ?1 AND ?2
      ORDER BY abs(lat - ?4) + abs(lon - ?5) * ?6 LIMIT ?3
    )
  SELECT places.name, areas.name, is_trail, population, lat, lon
  FROM places JOIN areas ON areas.id = area_id
  WHERE places.id IN (SELECT * FROM exact UNION SELECT * FROM prominent UNION SELECT * FROM nearest)`;

function parsePlaceRow([name, area, isTrail, population, lat, lon]: SqlValue[]): Place {
  return {
    kind: isTrail ? 'trail' : 'town',
    name: String(name),
    area: String(area),
    population: Number(population),
    lat: Number(lat) / PLACE_UNITS_PER_DEGREE,
    lon: Number(lon) / PLACE_UNITS_PER_DEGREE,
  };
}

/** Opens the index at the first search, and again after `close` or a failure to open. */
export function createSqlitePlaceSearch(openIndex: () => Promise<SqlConnection>): PlaceSearch {
  const mutex = new Mutex();
  let connection: SqlConnection | null = null;

  return {
    findPlaces: (term, center) =>
      mutex.runExclusive(async () => {
        connection ??= await openIndex();
        const rows = await connection.execute(CANDIDATE_QUERY, [
          term,
          term + MAX_CHARACTER,
          CANDIDATES_PER_CRITERION,
          center.lat * PLACE_UNITS_PER_DEGREE,
          center.lon * PLACE_UNITS_PER_DEGREE,
          Math.cos(center.lat * RADIANS_PER_DEGREE),
        ]);
        return rows.map(parsePlaceRow);
      }),
    close: () =>
      mutex.runExclusive(async () => {
        await connection?.close();
        connection = null;
      }),
  };
}
