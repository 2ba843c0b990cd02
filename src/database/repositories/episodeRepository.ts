import { and, desc, eq, inArray, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { Episode, EpisodeFilter, EpisodeSearch, EpisodeSummary } from '@/domain/podcasts/types';
import { normalizeForSearch } from '@/utils/text';
import type { Queries } from '../database';
import { insertRows } from '../insertRows';
import { episodes, podcastFeeds } from '../schema/podcasts';

export type NewEpisode = Omit<typeof episodes.$inferInsert, 'searchTitle'>;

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
    .orderBy(desc(episodes.publishedAt), desc(episodes.sequenceNumber))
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
