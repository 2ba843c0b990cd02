import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { Achievement, CoachInputs, CoachMessage, Plan, Tip } from '@/domain/coach/types';
import type { HeartRateZone } from '@/domain/profile/heartRateZones';
import type { Workout } from '@/domain/workout/types';
import { runs } from './runs';

export const coachMessages = sqliteTable(
  'coach_messages',
  {
    id: text().primaryKey(),
    dayKey: text().notNull(),
    isActive: integer({ mode: 'boolean' }).notNull(),
    kind: text().$type<CoachMessage['kind']>().notNull(),
    basisRunId: text().references(() => runs.id, { onDelete: 'set null' }),
    readinessScore: integer().notNull(),
    inputs: text({ mode: 'json' }).$type<CoachInputs>().notNull(),
    plan: text().$type<Plan>().notNull(),
    workout: text({ mode: 'json' }).$type<Workout>(),
    durationMin: integer(),
    distanceM: real(),
    hrZone: integer().$type<HeartRateZone>(),
    headline: text().notNull(),
    body: text().notNull(),
    tips: text({ mode: 'json' }).$type<Tip[]>().notNull(),
    achievement: text({ mode: 'json' }).$type<Achievement>(),
    createdAt: integer().notNull(),
    sentToWatch: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [
    uniqueIndex('coach_messages_active_day')
      .on(table.dayKey)
      .where(sql`is_active = 1`),
    index('coach_messages_day').on(table.dayKey, table.createdAt),
    index('coach_messages_basis_run').on(table.basisRunId),
  ],
);
