import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Download, DownloadFailure } from '@/domain/podcasts/download';
import type { Chapter } from '@/domain/podcasts/types';

export const podcastFeeds = sqliteTable('podcast_feeds', {
  id: text().primaryKey(),
  url: text().notNull().unique(),
  title: text().notNull(),
  author: text(),
  description: text().notNull(),
  artworkUrl: text(),
  artworkPath: text(),
  cachedArtworkUrl: text(),
  etag: text(),
  lastModified: text(),
  refreshedAt: integer(),
});

export const episodes = sqliteTable(
  'episodes',
  {
    id: text().primaryKey(),
    feedId: text().references(() => podcastFeeds.id, { onDelete: 'cascade' }),
    guid: text(),
    title: text().notNull(),
    /** `title` without case and accents. */
    searchTitle: text().notNull(),
    audioUri: text().notNull(),
    localPath: text(),
    publishedAt: integer(),
    /** Orders episodes whose `publishedAt` is equal or null. Higher is newer. */
    sequenceNumber: integer().notNull().default(0),
    sizeBytes: integer(),
    durationS: real(),
    positionS: real().notNull().default(0),
    isPlayed: integer({ mode: 'boolean' }).notNull().default(false),
    // The long columns come last, so that a list query reads no overflow pages.
    chapters: text({ mode: 'json' }).$type<Chapter[]>().notNull(),
    descriptionHtml: text().notNull(),
  },
  (table) => [
    index('episodes_by_feed_and_date').on(table.feedId, table.publishedAt, table.sequenceNumber),
    index('downloaded_episodes_by_feed')
      .on(table.feedId)
      .where(sql`local_path IS NOT NULL`),
  ],
);

export const downloads = sqliteTable('downloads', {
  /** Orders the queue. */
  sequenceNumber: integer().primaryKey(),
  episodeId: text()
    .notNull()
    .unique('downloads_by_episode')
    .references(() => episodes.id, { onDelete: 'cascade' }),
  state: text().$type<Download['state']>().notNull(),
  failure: text().$type<DownloadFailure>(),
  receivedBytes: integer().notNull(),
  totalBytes: integer(),
  isMobileDataAllowed: integer({ mode: 'boolean' }).notNull(),
  resumeData: text(),
});
