import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Coordinate } from '@/domain/geo/coordinate';
import type { CellLevel } from '@/domain/ways/cellGrid';
import type { WayClass } from '@/domain/ways/types';
import { bytes } from '../columnTypes';

export const offlineMaps = sqliteTable('offline_maps', {
  id: text().primaryKey(),
  name: text().notNull(),
  outline: text({ mode: 'json' }).$type<Coordinate[]>().notNull(),
  wayCount: integer().notNull(),
  sizeBytes: integer().notNull(),
  createdAt: integer().notNull(),
  /** An import spans many transactions, and its rows are invisible until the last one sets this. */
  isComplete: integer({ mode: 'boolean' }).notNull(),
});

export const mapCells = sqliteTable(
  'map_cells',
  {
    /** Never reused, so that it can key a cache. */
    id: integer().primaryKey({ autoIncrement: true }),
    mapId: text()
      .notNull()
      .references(() => offlineMaps.id, { onDelete: 'cascade' }),
    level: text().$type<CellLevel>().notNull(),
    row: integer().notNull(),
    column: integer().notNull(),
    geometry: bytes().notNull(),
    wayNames: text({ mode: 'json' }).$type<(string | null)[]>().notNull(),
  },
  (table) => [
    index('map_cells_position').on(table.level, table.row, table.column),
    index('map_cells_map').on(table.mapId),
  ],
);

export const mapPathNames = sqliteTable(
  'map_path_names',
  {
    mapId: text()
      .notNull()
      .references(() => offlineMaps.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    searchKey: text().notNull(),
    wayClass: integer().$type<WayClass>().notNull(),
    lat: real().notNull(),
    lon: real().notNull(),
  },
  (table) => [index('map_path_names_map').on(table.mapId)],
);
