import { and, desc, eq, inArray, isNotNull, isNull, notInArray, sql, type SQL } from 'drizzle-orm';
import type { EpisodeIdentity } from '@/domain/podcasts/episodeIdentity';
import type { Episode, EpisodeFilter, EpisodeSearch, EpisodeSummary } from '@/domain/podcasts/types';
import { normalizeForSearch } from '@/utils/text';
import type { Queries } from '../database';
import { insertRows } from '../insertRows';
import { playQueueEntries } from '../schema/playQueue';
import { downloads, episodes, podcastFeeds } from '../schema/podcasts';

export type NewEpisode = Omit<typeof episodes.$inferInsert, 'searchTitle'>;

export interface StoredIdentity extends EpisodeIdentity {
  id: string;
  sequenceNumber: number;
}

const SUMMARY_COLUMNS = {
  id: episodes.id,
  feedId: episodes.feedId,
  feedTitle: podcastFeeds.title,
  artworkPath: podcastFeeds.artworkPath,
  title: episodes.title,
  audioUri: episodes.audioUri,
  localPath: episodes.localPath,
  publishedAt: episodes.publishedAt,
  sizeBytes: episodes.sizeBytes,
  durationS: episodes.durationS,
  positionS: episodes.positionS,
  isPlayed: episodes.isPlayed,
};

const FILTER_CONDITIONS: Record<EpisodeFilter, SQL | undefined> = {
  all: undefined,
  unplayed: eq(episodes.isPlayed, false),
  downloaded: isNotNull(episodes.localPath),
};

const NEWEST_FIRST = [desc(episodes.publishedAt), desc(episodes.sequenceNumber)];

/** SQLite reads a negative limit as no limit. */
const ALL_ROWS = { offset: 0, limit: -1 };

function listEpisodes(
  queries: Queries,
  condition: SQL | undefined,
  page = ALL_ROWS,
): Promise<EpisodeSummary[]> {
  return queries
    .select(SUMMARY_COLUMNS)
    .from(episodes)
    .leftJoin(podcastFeeds, eq(episodes.feedId, podcastFeeds.id))
    .where(condition)
    .orderBy(...NEWEST_FIRST)
    .limit(page.limit)
    .offset(page.offset);
}

/** Returns the episodes whose title contains every word of `searchText`, newest first. */
export function searchEpisodes(
  queries: Queries,
  { feedId, filter, searchText }: EpisodeSearch,
  page: { offset: number; limit: number },
): Promise<EpisodeSummary[]> {
  const words = normalizeForSearch(searchText).match(/\S+/g) ?? [];
  const wordConditions = words.map((word) => sql`instr(${episodes.searchTitle}, ${word}) > 0`);
  return listEpisodes(
    queries,
    and(eq(episodes.feedId, feedId), FILTER_CONDITIONS[filter], ...wordConditions),
    page,
  );
}

export function listDownloadedEpisodes(queries: Queries): Promise<EpisodeSummary[]> {
  return listEpisodes(queries, FILTER_CONDITIONS.downloaded);
}

export function listUnplayedEpisodes(queries: Queries, limit: number): Promise<EpisodeSummary[]> {
  return listEpisodes(queries, FILTER_CONDITIONS.unplayed, { offset: 0, limit });
}

export function listAudioFileEpisodes(queries: Queries): Promise<EpisodeSummary[]> {
  return listEpisodes(queries, isNull(episodes.feedId));
}

/** Returns the episodes in the order of `episodeIds` and omits unknown ids. */
export async function getEpisodes(queries: Queries, episodeIds: readonly string[]): Promise<Episode[]> {
  const rows = await queries
    .select({ ...SUMMARY_COLUMNS, chapters: episodes.chapters })
    .from(episodes)
    .leftJoin(podcastFeeds, eq(episodes.feedId, podcastFeeds.id))
    .where(inArray(episodes.id, episodeIds));
  const episodesById = new Map(rows.map((row) => [row.id, row]));
  return episodeIds.flatMap((episodeId) => episodesById.get(episodeId) ?? []);
}

export async function getEpisode(queries: Queries, episodeId: string): Promise<Episode | null> {
  return (await getEpisodes(queries, [episodeId])).at(0) ?? null;
}

export function listEpisodeIdentities(queries: Queries, feedId: string): Promise<StoredIdentity[]> {
  const { id, guid, title, audioUri, publishedAt, durationS, sequenceNumber } = episodes;
  return queries
    .select({ id, guid, title, audioUri, publishedAt, durationS, sequenceNumber })
    .from(episodes)
    .where(eq(episodes.feedId, feedId))
    .orderBy(...NEWEST_FIRST);
}

export async function isAudioUriInFeed(queries: Queries, feedId: string, audioUri: string): Promise<boolean> {
  return (
    (await queries.$count(episodes, and(eq(episodes.feedId, feedId), eq(episodes.audioUri, audioUri)))) > 0
  );
}

export async function getDescriptionHtml(queries: Queries, episodeId: string): Promise<string> {
  const rows = await queries
    .select({ descriptionHtml: episodes.descriptionHtml })
    .from(episodes)
    .where(eq(episodes.id, episodeId));
  return rows.at(0)?.descriptionHtml ?? '';
}

export function insertEpisodes(queries: Queries, newEpisodes: readonly NewEpisode[]): Promise<void> {
  const rows = newEpisodes.map((episode) => ({ ...episode, searchTitle: normalizeForSearch(episode.title) }));
  return insertRows(queries, episodes, rows);
}

export async function updateEpisode(
  queries: Queries,
  episodeId: string,
  changes: Partial<NewEpisode>,
): Promise<void> {
  await queries
    .update(episodes)
    .set({ ...changes, searchTitle: changes.title && normalizeForSearch(changes.title) })
    .where(eq(episodes.id, episodeId));
}

export async function deleteEpisode(queries: Queries, episodeId: string): Promise<void> {
  await queries.delete(episodes).where(eq(episodes.id, episodeId));
}

/** Spares the episodes that are downloaded, started, in the download queue or in Up next. */
export async function deleteUnusedEpisodes(queries: Queries, episodeIds: readonly string[]): Promise<void> {
  await queries
    .delete(episodes)
    .where(
      and(
        inArray(episodes.id, episodeIds),
        isNull(episodes.localPath),
        eq(episodes.positionS, 0),
        notInArray(episodes.id, queries.select({ id: downloads.episodeId }).from(downloads)),
        notInArray(episodes.id, queries.select({ id: playQueueEntries.episodeId }).from(playQueueEntries)),
      ),
    );
}
