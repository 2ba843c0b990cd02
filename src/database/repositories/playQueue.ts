import type { Queries } from '../database';
import { insertRows } from '../insertRows';
import { playQueueEntries } from '../schema/playQueue';

export async function listQueuedEpisodeIds(queries: Queries): Promise<string[]> {
  const entries = await queries.select().from(playQueueEntries).orderBy(playQueueEntries.sortIndex);
  return entries.map((entry) => entry.episodeId);
}

export async function replaceQueuedEpisodeIds(
  transaction: Queries,
  episodeIds: readonly string[],
): Promise<void> {
  const entries = episodeIds.map((episodeId, sortIndex) => ({ episodeId, sortIndex }));
  await transaction.delete(playQueueEntries);
  await insertRows(transaction, playQueueEntries, entries);
}
