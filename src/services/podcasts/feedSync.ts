import { Semaphore } from 'async-mutex';
import { getFeed, listFeeds, updateFeed } from '@/database/repositories/feeds';
import type { FeedItem, PodcastFeed } from '@/domain/podcasts/types';
import { createFeedSyncStore, type FeedSyncStore } from '@/store/feedSyncStore';
import { yieldToEventLoop } from '@/utils/async';
import { getErrorMessage, logError, UserFacingError } from '@/utils/errors';
import type { CoreServices } from '../core';
import { cacheArtwork } from './cacheArtwork';
import { loadFeed, type LoadedFeed } from './loadFeed';
import { mergeEpisodes } from './mergeEpisodes';
import { createTaskRegistry } from './taskRegistry';

const STALE_AFTER_MS = 60 * 60_000;
/** More parallel requests would share a slow connection until each one times out. */
const MAX_AUTOMATIC_REFRESH_COUNT = 2;

/** No function rejects when a feed fails: `store` reports it as unavailable. */
export interface FeedSync {
  store: FeedSyncStore;
  /** Refreshes at the runner's request, also during a run. */
  refreshFeed(feedId: string): Promise<void>;
  refreshAllFeeds(): Promise<void>;
  /** Does nothing for a fresh feed, while offline or during a run. */
  refreshFeedIfStale(feedId: string): Promise<void>;
  refreshStaleFeeds(): Promise<void>;
  /** Stores the pages of a new feed that follow `firstItems`. */
  finishImport(feedId: string, loadedFeed: LoadedFeed, firstItems: FeedItem[]): Promise<void>;
  /** Resolves when nothing more will be written for the feed. */
  cancelSync(feedId: string): Promise<void>;
  stop(): Promise<void>;
}

export function createFeedSync(core: CoreServices, isRunInProgress: () => boolean): FeedSync {
  const { queries } = core.database;
  const { clock, createId } = core.adapters;
  const store = createFeedSyncStore();
  const syncTasks = createTaskRegistry<void>();
  const artworkTasks = createTaskRegistry<void>();
  const libraryTasks = createTaskRegistry<void>();
  const semaphore = new Semaphore(MAX_AUTOMATIC_REFRESH_COUNT);

  async function storeFeed(
    feedId: string,
    loadedFeed: LoadedFeed,
    firstItems: FeedItem[],
    signal: AbortSignal,
  ): Promise<void> {
    const pages = [firstItems];
    for (const page of loadedFeed.pages) {
      pages.push(page);
      await yieldToEventLoop();
      signal.throwIfAborted();
    }
    await mergeEpisodes(core, feedId, pages.flat(), signal);
    // Saved last: after an interrupted import, a conditional request would never deliver the rest.
    await updateFeed(queries, feedId, { ...loadedFeed.details, ...loadedFeed.validators });
  }

  function updateArtwork(feedId: string): void {
    artworkTasks
      .runTask(feedId, async (signal) => {
        const feed = await getFeed(queries, feedId);
        if (feed) await cacheArtwork(core, feed, signal);
      })
      .catch((error: unknown) => logError('cacheArtwork', error));
  }

  function runSync(feedId: string, work: (signal: AbortSignal) => Promise<void>): Promise<void> {
    return syncTasks.runTask(feedId, async (signal) => {
      store.setState({ [feedId]: { type: 'syncing' } });
      try {
        await work(signal);
        await updateFeed(queries, feedId, { refreshedAt: clock.now() });
        core.dataChanges.notify('feeds');
        store.setState({ [feedId]: undefined });
        updateArtwork(feedId);
      } catch (error) {
        if (signal.aborted) return store.setState({ [feedId]: undefined });
        if (!(error instanceof UserFacingError)) logError('refreshFeed', error);
        const reason = getErrorMessage(error, "Couldn't save its episodes.");
        store.setState({ [feedId]: { type: 'unavailable', reason } });
      }
    });
  }

  function refreshFeed(feedId: string): Promise<void> {
    return runSync(feedId, async (signal) => {
      const feed = await getFeed(queries, feedId);
      if (!feed) return;
      const { url, etag, lastModified } = feed;
      const loadedFeed = await loadFeed(core, { url, validators: { etag, lastModified }, signal });
      if (loadedFeed) await storeFeed(feedId, loadedFeed, [], signal);
    });
  }

  function isStale({ id, refreshedAt }: PodcastFeed): boolean {
    if (refreshedAt === null || store.getState()[id]?.type === 'unavailable') return true;
    // The absolute age also covers a clock that was set back.
    return Math.abs(clock.now() - refreshedAt) >= STALE_AFTER_MS;
  }

  async function refreshFeedIfStale(feedId: string): Promise<void> {
    const feed = await getFeed(queries, feedId);
    if (feed && isStale(feed) && core.networkStore.getState().isOnline && !isRunInProgress())
      await refreshFeed(feedId);
  }

  function refreshLibrary(refresh: (feedId: string) => Promise<void>): Promise<void> {
    return libraryTasks.runTask(createId(), async (signal) => {
      const feeds = await listFeeds(queries);
      await Promise.all(
        feeds.map(({ id }) => semaphore.runExclusive(() => (signal.aborted ? undefined : refresh(id)))),
      );
    });
  }

  return {
    store,
    refreshFeed,
    refreshFeedIfStale,
    refreshAllFeeds: () => refreshLibrary(refreshFeed),
    refreshStaleFeeds: () => refreshLibrary(refreshFeedIfStale),
    finishImport(feedId, loadedFeed, firstItems) {
      updateArtwork(feedId);
      return runSync(feedId, (signal) => storeFeed(feedId, loadedFeed, firstItems, signal));
    },
    async cancelSync(feedId) {
      await syncTasks.cancelTask(feedId);
      await artworkTasks.cancelTask(feedId);
    },
    async stop() {
      await Promise.all([libraryTasks.cancelAllTasks(), syncTasks.cancelAllTasks()]);
      await artworkTasks.cancelAllTasks();
      store.setState({}, true);
    },
  };
}
