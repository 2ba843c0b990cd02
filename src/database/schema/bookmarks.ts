import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { BookmarkType } from '@/domain/bookmarks/types';
import { routes } from './routes';
import { runs } from './runs';

export const bookmarks = sqliteTable(
  'bookmarks',
  {
    id: text().primaryKey(),
    routeId: text().references(() => routes.id, { onDelete: 'set null' }),
    runId: text().references(() => runs.id, { onDelete: 'cascade' }),
    type: text().$type<BookmarkType>().notNull(),
    note: text(),
    lat: real().notNull(),
    lon: real().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index('bookmarks_route_id').on(table.routeId), index('bookmarks_run_id').on(table.runId)],
);
