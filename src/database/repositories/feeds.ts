import { and, eq, getTableColumns, isNotNull, max, sql } from 'drizzle-orm';
import type { FeedSummary, PodcastFeed } from '@/domain/podcasts/types';
import type { Queries } from '../database';
import { insertRows } from '../insertRows';
import { episodes, podcastFeeds } from '../schema/podcasts';

/** Returns every feed, the one with the newest episode first, or only the one with `feedId`. */
export async function listFeedSummaries(queries: Queries, feedId?: string): Promise<FeedSummary[]> {
  const isInFeed = eq(episodes.feedId, podcastFeeds.id);
  const latestDate = queries
    .select({ value: max(episodes.publishedAt) })
    .from(episodes)
    .where(isInFeed);
  const feeds = await queries
    .select({
      ...getTableColumns(podcastFeeds),
      episodeCount: queries.$count(episodes, isInFeed),
      downloadedCount: queries.$count(episodes, and(isInFeed, isNotNull(episodes.localPath))),
      lastPublishedAt: sql<number | null>`${latestDate}`,
    })
    .from(podcastFeeds)
    .where(feedId === undefined ? undefined : eq(podcastFeeds.id, feedId));
  return feeds.sort((first, second) => (second.lastPublishedAt ?? 0) - (first.lastPublishedAt ?? 0));
}

export function listFeeds(queries: Queries): Promise<PodcastFeed[]> {
  return queries.select().from(podcastFeeds);
}

export async function getFeed(queries: Queries, feedId: string): Promise<PodcastFeed | null> {
  const rows = await queries.select().from(podcastFeeds).where(eq(podcastFeeds.id, feedId));
  return rows.at(0) ?? null;
}

export function insertFeeds(queries: Queries, feeds: (typeof podcastFeeds.$inferInsert)[]): Promise<void> {
  return insertRows(queries, podcastFeeds, feeds);
}

export async function updateFeed(
  queries: Queries,
  feedId: string,
  changes: Partial<PodcastFeed>,
): Promise<void> {
  await queries.update(podcastFeeds).set(changes).where(eq(podcastFeeds.id, feedId));
}

/** Also deletes the feed's episodes and their downloads, by cascade. */
export async function deleteFeed(queries: Queries, feedId: string): Promise<void> {
  await queries.delete(podcastFeeds).where(eq(podcastFeeds.id, feedId));
}
