import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { episodes } from './podcasts';

/** The entry with the lowest `sortIndex` is the current episode; the others are Up next. */
export const playQueueEntries = sqliteTable('play_queue_entries', {
  episodeId: text()
    .primaryKey()
    .references(() => episodes.id, { onDelete: 'cascade' }),
  sortIndex: integer().notNull(),
});
