import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Coordinate } from '@/domain/geo/coordinate';
import type { RouteSource, TurnDirection } from '@/domain/routes/types';
import { bytes } from '../columnTypes';

export const routes = sqliteTable('routes', {
  id: text().primaryKey(),
  name: text().notNull(),
  source: text().$type<RouteSource>().notNull(),
  distanceM: real().notNull(),
  elevationGainM: real(),
  previewLine: text({ mode: 'json' }).$type<Coordinate[]>().notNull(),
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
});

/** Separate from `routes`, so that a list query reads no page of points. */
export const routeLines = sqliteTable('route_lines', {
  routeId: text()
    .primaryKey()
    .references(() => routes.id, { onDelete: 'cascade' }),
  /** See `encodeRoutePoints`. */
  points: bytes().notNull(),
  waypointIndexes: text({ mode: 'json' }).$type<number[]>(),
});

/** Path names are not stored: they depend on the offline maps that exist when the route is opened. */
export const turns = sqliteTable(
  'turns',
  {
    routeId: text()
      .notNull()
      .references(() => routes.id, { onDelete: 'cascade' }),
    index: integer().notNull(),
    pointIndex: integer().notNull(),
    direction: text().$type<TurnDirection>().notNull(),
    bearingChangeDeg: real().notNull(),
    distanceM: real().notNull(),
    isTurnaround: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.routeId, table.index] })],
);
