import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Coordinate } from '@/domain/geo/coordinate';
import type { RunStatus } from '@/domain/recording/types';
import type { SessionType, Workout } from '@/domain/workout/types';
import { bytes } from '../columnTypes';

export const runs = sqliteTable(
  'runs',
  {
    id: text().primaryKey(),
    routeId: text(),
    routeName: text(),
    isReversed: integer({ mode: 'boolean' }).notNull(),
    isRouteCompleted: integer({ mode: 'boolean' }).notNull(),
    state: text().$type<RunStatus>().notNull(),
    startedAt: integer().notNull(),
    endedAt: integer(),
    distanceM: real().notNull(),
    movingTimeS: integer().notNull(),
    elevationGainM: real(),
    avgHr: integer(),
    offRouteCount: integer().notNull(),
    stepCount: integer(),
    workout: text({ mode: 'json' }).$type<Workout>(),
    sessionType: text().$type<SessionType>(),
    previewLine: text({ mode: 'json' }).$type<Coordinate[]>().notNull(),
  },
  (table) => [
    index('runs_state_ended_at').on(table.state, table.endedAt),
    index('runs_route_id').on(table.routeId),
  ],
);

/** Consecutive points of one trace segment. A run's batches are in the order of `id`. */
export const traceBatches = sqliteTable(
  'trace_batches',
  {
    id: integer().primaryKey(),
    runId: text()
      .notNull()
      .references(() => runs.id, { onDelete: 'cascade' }),
    segmentIndex: integer().notNull(),
    points: bytes().notNull(),
  },
  (table) => [index('trace_batches_run_id').on(table.runId)],
);
