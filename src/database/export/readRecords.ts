import { eq, inArray, isNotNull, isNull, or, sql } from 'drizzle-orm';
import type { Queries } from '../database';
import { bookmarks } from '../schema/bookmarks';
import { coachMessages } from '../schema/coachMessages';
import { healthSamples } from '../schema/healthSamples';
import { playQueueEntries } from '../schema/playQueue';
import { episodes, podcastFeeds } from '../schema/podcasts';
import { routeLines, routes, turns } from '../schema/routes';
import { runs } from '../schema/runs';
import type { ExportRecords } from './recordsSchema';

/** Lists order equal rows by insertion, so a restore must insert them in the same order. */
const INSERTION_ORDER = sql`rowid`;

/** A restored feed is refreshed unconditionally at the next opportunity, which fetches its artwork. */
const EMPTY_FEED_CACHE = {
  artworkPath: null,
  cachedArtworkUrl: null,
  etag: null,
  lastModified: null,
  refreshedAt: null,
};

/**
 * Reads every record except an unsaved run and those that describe files, which an export omits.
 * Call it in a transaction, so that the references between the records hold.
 */
export async function readRecords(queries: Queries): Promise<ExportRecords> {
  const isSavedRun = eq(runs.state, 'saved');
  const savedRunIds = queries.select({ id: runs.id }).from(runs).where(isSavedRun);
  const isSavedBookmark = or(isNull(bookmarks.runId), inArray(bookmarks.runId, savedRunIds));
  const isFeedEpisode = isNotNull(episodes.feedId);
  const feedEpisodeIds = queries.select({ id: episodes.id }).from(episodes).where(isFeedEpisode);
  const feedRows = await queries.select().from(podcastFeeds).orderBy(INSERTION_ORDER);
  const episodeRows = await queries.select().from(episodes).where(isFeedEpisode).orderBy(INSERTION_ORDER);
  const { routeId, waypointIndexes } = routeLines;

  return {
    routes: await queries.select().from(routes).orderBy(INSERTION_ORDER),
    routeLines: await queries.select({ routeId, waypointIndexes }).from(routeLines),
    turns: await queries.select().from(turns),
    runs: await queries.select().from(runs).where(isSavedRun).orderBy(INSERTION_ORDER),
    bookmarks: await queries.select().from(bookmarks).where(isSavedBookmark).orderBy(INSERTION_ORDER),
    healthSamples: await queries.select().from(healthSamples),
    coachMessages: await queries.select().from(coachMessages).orderBy(INSERTION_ORDER),
    podcastFeeds: feedRows.map((feed) => ({ ...feed, ...EMPTY_FEED_CACHE })),
    episodes: episodeRows.map((episode) => ({ ...episode, localPath: null })),
    playQueueEntries: await queries
      .select()
      .from(playQueueEntries)
      .where(inArray(playQueueEntries.episodeId, feedEpisodeIds)),
  };
}
