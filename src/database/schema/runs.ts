import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Coordinate } from '@/domain/geo/coordinate';
import type { RunStatus } from '@/domain/recording/types';
import type { RunState } from '@/domain/run/runState';
import type { SessionType, Workout } from '@/domain/workout/types';
import { bytes } from '../columnTypes';
import { routes } from './routes';

export const runs = sqliteTable(
  'runs',
  {
    id: text().primaryKey(),
    routeId: text().references(() => routes.id, { onDelete: 'set null' }),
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

/** What a launch needs to continue a run. The row exists until the run is saved or discarded. */
export const runCheckpoints = sqliteTable('run_checkpoints', {
  runId: text()
    .primaryKey()
    .references(() => runs.id, { onDelete: 'cascade' }),
  savedAt: integer().notNull(),
  state: text({ mode: 'json' }).$type<RunState>().notNull(),
});
