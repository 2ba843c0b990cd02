/** Coordinates are stored as integers in this many units per degree, about 11 m each. */
export const PLACE_UNITS_PER_DEGREE = 10_000;

/**
 * Place ids ascend from the most prominent place. `terms` holds each name from each of its words onwards,
 * which gives prefix search on any word without FTS5, which the browser build of SQLite lacks.
 */
export const PLACE_INDEX_SCHEMA = `
  CREATE TABLE areas (id INTEGER PRIMARY KEY, name TEXT NOT NULL);
  CREATE TABLE places (
    id INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    area_id INTEGER NOT NULL,
    is_trail INTEGER NOT NULL,
    population INTEGER NOT NULL,
    lat INTEGER NOT NULL,
    lon INTEGER NOT NULL
  );
  CREATE TABLE terms (term TEXT, place_id INTEGER, PRIMARY KEY (term, place_id)) WITHOUT ROWID;`;
