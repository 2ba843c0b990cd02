import type { Queries } from '@/database/database';
import {
  deleteUnusedEpisodes,
  insertEpisodes,
  listEpisodeIdentities,
  updateEpisode,
  type NewEpisode,
  type StoredIdentity,
} from '@/database/repositories/episodes';
import { matchEpisodes, removeRepeatedItems } from '@/domain/podcasts/episodeIdentity';
import type { FeedItem } from '@/domain/podcasts/types';
import { splitIntoChunks } from '@/utils/array';
import { yieldToEventLoop } from '@/utils/async';
import type { CoreServices } from '../core';

/** Rows per transaction. Screens and the run's trace get the connection between two batches. */
const BATCH_SIZE = 100;
/** Hosts correct the notes and add the chapters of their latest episodes after publishing them. */
const REWRITTEN_EPISODE_COUNT = 10;

interface EpisodeWrite {
  item: FeedItem;
  /** Undefined for a new episode. */
  stored: StoredIdentity | undefined;
  sequenceNumber: number;
}

function hasSameIdentity(stored: StoredIdentity, item: FeedItem): boolean {
  return (
    stored.guid === item.guid &&
    stored.audioUri === item.audioUri &&
    stored.title === item.title &&
    stored.publishedAt === item.publishedAt
  );
}

/** Makes the feed's stored episodes match `feedItems`, which are newest first. */
export async function mergeEpisodes(
  { adapters, database, dataChanges }: CoreServices,
  feedId: string,
  feedItems: FeedItem[],
  signal: AbortSignal,
): Promise<void> {
  async function writeBatch(transaction: Queries, batch: EpisodeWrite[]): Promise<void> {
    const newEpisodes: NewEpisode[] = [];
    for (const { item, stored, sequenceNumber } of batch) {
      if (!stored) {
        newEpisodes.push({ ...item, id: adapters.createId(), feedId, sequenceNumber });
        continue;
      }
      // The stored size and duration may have been measured from the file.
      const durationS = stored.durationS ?? item.durationS;
      await updateEpisode(transaction, stored.id, { ...item, durationS, sizeBytes: undefined });
    }
    await insertEpisodes(transaction, newEpisodes);
  }

  // A host that is failing can serve a feed without items.
  if (feedItems.length === 0) return;
  const items = removeRepeatedItems(feedItems);
  const storedEpisodes = await listEpisodeIdentities(database.queries, feedId);
  const matches = matchEpisodes(storedEpisodes, items);
  const lastSequenceNumber = storedEpisodes.reduce(
    (max, episode) => Math.max(max, episode.sequenceNumber),
    0,
  );
  const writes = items
    .map((item, index) => ({
      item,
      stored: matches.get(item),
      sequenceNumber: lastSequenceNumber + items.length - index,
    }))
    .filter(
      ({ item, stored }, index) =>
        index < REWRITTEN_EPISODE_COUNT || !stored || !hasSameIdentity(stored, item),
    );

  for (const batch of splitIntoChunks(writes, BATCH_SIZE)) {
    signal.throwIfAborted();
    await database.runTransaction((transaction) => writeBatch(transaction, batch));
    await yieldToEventLoop();
  }

  const matchedEpisodes = new Set(matches.values());
  const unlistedIds = storedEpisodes
    .filter((episode) => !matchedEpisodes.has(episode))
    .map((episode) => episode.id);
  for (const batch of splitIntoChunks(unlistedIds, BATCH_SIZE))
    await deleteUnusedEpisodes(database.queries, batch);
  dataChanges.notify('episodes');
}
