import { index, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { HealthSampleKind } from '@/domain/health/types';

export const healthSamples = sqliteTable(
  'health_samples',
  {
    id: text().primaryKey(),
    kind: text().$type<HealthSampleKind>().notNull(),
    value: real().notNull(),
    date: text().notNull(),
    source: text().notNull(),
  },
  (table) => [index('health_samples_date').on(table.date)],
);
