import type { Trace } from '@/domain/recording/types';
import type { RoutePoint } from '@/domain/routes/types';
import type { Queries } from '../database';
import { insertRows } from '../insertRows';
import { insertBookmarks } from '../repositories/bookmarks';
import { insertTrace } from '../repositories/traces';
import { encodeRoutePoints } from '../routePointCodec';
import { bookmarks } from '../schema/bookmarks';
import { coachMessages } from '../schema/coachMessages';
import { healthSamples } from '../schema/healthSamples';
import { playQueueEntries } from '../schema/playQueue';
import { episodes, podcastFeeds } from '../schema/podcasts';
import { routeLines, routes, turns } from '../schema/routes';
import { runs } from '../schema/runs';
import type { ExportRecords } from './recordsSchema';

/** Supplies the points of one route or run at a time, because all of them do not fit in memory. */
export interface PointSource {
  readRoutePoints: (routeId: string) => Promise<RoutePoint[]>;
  readTrace: (runId: string) => Promise<Trace>;
}

/**
 * Replaces the exported tables. Offline maps and local audio files stay. Call it in a transaction.
 * Returns the ids of the replaced feeds, whose files the caller deletes after the commit.
 */
export async function replaceRecords(
  queries: Queries,
  records: ExportRecords,
  source: PointSource,
): Promise<string[]> {
  const replacedFeeds = await queries.select({ id: podcastFeeds.id }).from(podcastFeeds);
  // Lines, turns, traces, feed episodes and their downloads are deleted by cascade.
  for (const table of [
    playQueueEntries,
    podcastFeeds,
    coachMessages,
    healthSamples,
    bookmarks,
    runs,
    routes,
  ]) {
    await queries.delete(table);
  }

  await insertRows(queries, routes, records.routes);
  await insertRows(queries, turns, records.turns);
  await insertRows(queries, runs, records.runs);
  await insertBookmarks(queries, records.bookmarks);
  await insertRows(queries, healthSamples, records.healthSamples);
  await insertRows(queries, coachMessages, records.coachMessages);
  await insertRows(queries, podcastFeeds, records.podcastFeeds);
  await insertRows(queries, episodes, records.episodes);
  await insertRows(queries, playQueueEntries, records.playQueueEntries);

  for (const line of records.routeLines) {
    const points = encodeRoutePoints(await source.readRoutePoints(line.routeId));
    await queries.insert(routeLines).values({ ...line, points });
  }
  for (const run of records.runs) await insertTrace(queries, run.id, await source.readTrace(run.id));
  return replacedFeeds.map((feed) => feed.id);
}
