import { getTableColumns } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { z, type ZodType } from 'zod';
import { BOOKMARK_TYPES } from '@/domain/bookmarks/types';
import {
  achievementSchema,
  chapterSchema,
  coachInputsSchema,
  coordinateSchema,
  dayKeySchema,
  heartRateZoneSchema,
  tipSchema,
  workoutSchema,
} from '@/domain/export/nestedSchemas';
import { HEALTH_SAMPLE_KINDS } from '@/domain/health/types';
import { SESSION_TYPES } from '@/domain/workout/types';
import { bookmarks } from '../schema/bookmarks';
import { coachMessages } from '../schema/coachMessages';
import { healthSamples } from '../schema/healthSamples';
import { playQueueEntries } from '../schema/playQueue';
import { episodes, podcastFeeds } from '../schema/podcasts';
import { routes, turns } from '../schema/routes';
import { runs } from '../schema/runs';

const SCALAR_SCHEMAS: Partial<Record<string, ZodType>> = {
  string: z.string(),
  number: z.number(),
  boolean: z.boolean(),
};

/** The ids of feeds and episodes become file names. */
const fileIdSchema = z.string().regex(/^[\w-]+$/);
const httpUrlSchema = z.string().regex(/^https?:\/\//i);

/**
 * Checks each scalar column by its type and nullability, so that a new column is covered at once.
 * `columnSchemas` narrows columns; a JSON column that it omits accepts no value.
 */
function createTableSchema<Table extends SQLiteTable, Row = Table['$inferSelect']>(
  table: Table,
  columnSchemas: NoInfer<{ [Key in keyof Row]?: ZodType<Row[Key]> }> = {},
): ZodType<Row[]> {
  const defaultSchemas = Object.entries(getTableColumns(table)).map(([key, column]) => {
    const schema = SCALAR_SCHEMAS[column.dataType] ?? z.never();
    return [key, column.notNull ? schema : schema.nullable()];
  });
  const rowSchema: ZodType = z.object({ ...Object.fromEntries(defaultSchemas), ...columnSchemas });
  return z.array(rowSchema as ZodType<Row>);
}

/** The records of an export, by table. */
export const recordsSchema = z.object({
  routes: createTableSchema(routes, {
    source: z.enum(['planned', 'gpx']),
    previewLine: z.array(coordinateSchema),
  }),
  // The points of a line are in its GPX entry.
  routeLines: z.array(z.object({ routeId: z.string(), waypointIndexes: z.array(z.int().min(0)).nullable() })),
  turns: createTableSchema(turns, {
    pointIndex: z.int().min(0),
    direction: z.enum(['left', 'slight_left', 'right', 'slight_right', 'straight', 'u_turn', 'arrive']),
  }),
  runs: createTableSchema(runs, {
    state: z.literal('saved'),
    workout: workoutSchema.nullable(),
    sessionType: z.enum(SESSION_TYPES).nullable(),
    previewLine: z.array(coordinateSchema),
  }),
  bookmarks: createTableSchema(bookmarks, { type: z.enum(BOOKMARK_TYPES), ...coordinateSchema.shape }),
  healthSamples: createTableSchema(healthSamples, { kind: z.enum(HEALTH_SAMPLE_KINDS), date: dayKeySchema }),
  coachMessages: createTableSchema(coachMessages, {
    dayKey: dayKeySchema,
    kind: z.enum(['morning', 'post_run']),
    inputs: coachInputsSchema,
    plan: z.enum(['rest', ...SESSION_TYPES]),
    workout: workoutSchema.nullable(),
    hrZone: heartRateZoneSchema.nullable(),
    tips: z.array(tipSchema),
    achievement: achievementSchema.nullable(),
  }),
  podcastFeeds: createTableSchema(podcastFeeds, {
    id: fileIdSchema,
    url: httpUrlSchema,
    artworkUrl: httpUrlSchema.nullable(),
    artworkPath: z.null(),
  }),
  episodes: createTableSchema(episodes, {
    id: fileIdSchema,
    feedId: fileIdSchema,
    audioUri: httpUrlSchema,
    localPath: z.null(),
    chapters: z.array(chapterSchema),
  }),
  playQueueEntries: createTableSchema(playQueueEntries),
});

export type ExportRecords = z.infer<typeof recordsSchema>;
