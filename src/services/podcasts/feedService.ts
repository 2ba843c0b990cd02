import { getEpisodes, isAudioUriInFeed } from '@/database/repositories/episodes';
import { deleteFeed, insertFeeds, listFeeds, listFeedSummaries } from '@/database/repositories/feeds';
import { takeItems } from '@/domain/podcasts/parseFeed';
import type { FeedItem, FeedSummary, PodcastFeed } from '@/domain/podcasts/types';
import { getFeedUrlKey, INVALID_URL_MESSAGE, normalizeFeedUrl } from '@/domain/podcasts/urls';
import { UserFacingError } from '@/utils/errors';
import type { CoreServices } from '../core';
import type { DownloadQueue } from './downloadQueue';
import type { FeedSync } from './feedSync';
import { loadFeed } from './loadFeed';
import { mergeEpisodes } from './mergeEpisodes';
import { getFeedDirectory } from './storagePaths';
import { createTaskRegistry } from './taskRegistry';

const FIRST_PAGE_ITEM_COUNT = 50;

export interface AddedFeed {
  feedId: string;
  /** False when the runner already had the feed. */
  isNew: boolean;
}

export interface FeedService {
  /** Returns every feed, the one with the newest episode first. */
  listFeeds(): Promise<FeedSummary[]>;
  getFeed(feedId: string): Promise<FeedSummary | null>;
  /** Resolves once the newest episodes are stored. The others follow in the background. */
  addFeed(urlText: string): Promise<AddedFeed>;
  /** Also deletes its episodes, downloads and artwork. */
  deleteFeed(feedId: string): Promise<void>;
  stop(): Promise<void>;
}

export function createFeedService(
  core: CoreServices,
  feedSync: FeedSync,
  downloads: DownloadQueue,
): FeedService {
  const { adapters, dataChanges } = core;
  const { queries } = core.database;
  const addTasks = createTaskRegistry<AddedFeed>();

  /** Recognizes a second address of a stored feed, such as one that redirects to it. */
  async function findFeedByContent(title: string, items: FeedItem[]): Promise<PodcastFeed | undefined> {
    const { audioUri } = items[items.length - 1];
    for (const feed of await listFeeds(queries)) {
      if (feed.title === title && (await isAudioUriInFeed(queries, feed.id, audioUri))) return feed;
    }
  }

  async function addNormalizedUrl(url: string, signal: AbortSignal): Promise<AddedFeed> {
    const feedWithUrl = (await listFeeds(queries)).find(
      (feed) => getFeedUrlKey(feed.url) === getFeedUrlKey(url),
    );
    if (feedWithUrl) return { feedId: feedWithUrl.id, isNew: false };

    const loadedFeed = await loadFeed(core, { url, signal });
    const firstItems = loadedFeed ? takeItems(loadedFeed.pages, FIRST_PAGE_ITEM_COUNT) : [];
    if (!loadedFeed || firstItems.length === 0) throw new UserFacingError('That feed has no audio episodes.');
    const feedWithContent = await findFeedByContent(loadedFeed.details.title, firstItems);
    if (feedWithContent) return { feedId: feedWithContent.id, isNew: false };

    const feedId = adapters.createId();
    await insertFeeds(queries, [{ id: feedId, url, ...loadedFeed.details }]);
    try {
      await mergeEpisodes(core, feedId, firstItems, signal);
    } catch (error) {
      await deleteFeed(queries, feedId);
      throw error;
    }
    dataChanges.notify('feeds');
    void feedSync.finishImport(feedId, loadedFeed, firstItems);
    return { feedId, isNew: true };
  }

  return {
    listFeeds: () => listFeedSummaries(queries),
    getFeed: async (feedId) => (await listFeedSummaries(queries, feedId)).at(0) ?? null,
    stop: addTasks.cancelAllTasks,

    async addFeed(urlText) {
      const url = normalizeFeedUrl(urlText);
      if (url === null) throw new UserFacingError(INVALID_URL_MESSAGE);
      return addTasks.runTask(getFeedUrlKey(url), (signal) => addNormalizedUrl(url, signal));
    },

    async deleteFeed(feedId) {
      await feedSync.cancelSync(feedId);
      const queuedIds = downloads.store.getState().downloads.map((download) => download.episodeId);
      // From the end of the queue, so that a cancellation does not start the next download of this feed.
      for (const episode of await getEpisodes(queries, queuedIds.reverse())) {
        if (episode.feedId === feedId) await downloads.cancelDownload(episode.id);
      }
      await deleteFeed(queries, feedId);
      await adapters.fileStorage
        .deleteDirectory(getFeedDirectory(feedId))
        .finally(() => dataChanges.notify('feeds', 'episodes'));
    },
  };
}
