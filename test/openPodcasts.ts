import type { EpisodeSearch } from '@/domain/podcasts/types';
import { selectDownload, selectDownloadStatus } from '@/store/downloadStore';
import { FEED_URL, writeFeed } from './factories/feeds';
import { createAudioBytes } from './factories/podcasts';
import type { Fakes } from './fakes';
import { openTestServices } from './openTestServices';
import { flushPromises, waitUntil } from './waitUntil';

/** Opens the services with the steps that podcast tests share. */
export async function openPodcasts(existingFakes?: Fakes) {
  const { services, fakes } = await openTestServices(existingFakes);
  const { podcasts } = services;

  /** Returns the latest transfer once the queue has reacted to everything that happened before. */
  async function getLatestTransfer() {
    await flushPromises();
    return fakes.fileDownloader.transfers.at(-1)!;
  }

  async function startDownload(episodeId: string) {
    await podcasts.downloads.requestDownload(episodeId);
    return getLatestTransfer();
  }

  return {
    services,
    fakes,
    podcasts,
    getLatestTransfer,
    startDownload,

    /** Adds a feed and waits until all of it is stored. */
    async subscribe(items: string[], channelXml?: string) {
      fakes.feedClient.setDocument(FEED_URL, writeFeed(items, channelXml));
      const { feedId } = await podcasts.feeds.addFeed(FEED_URL);
      await waitUntil(() => podcasts.feedSync.store.getState()[feedId]?.type !== 'syncing');
      return feedId;
    },

    async republish(feedId: string, items: string[], channelXml?: string) {
      fakes.feedClient.setDocument(FEED_URL, writeFeed(items, channelXml));
      await podcasts.feedSync.refreshFeed(feedId);
    },

    listEpisodes: (feedId: string, search: Partial<EpisodeSearch> = {}) =>
      podcasts.searchEpisodes({ feedId, filter: 'all', searchText: '', ...search }),

    async completeDownload(episodeId: string) {
      await (await startDownload(episodeId)).complete(createAudioBytes());
      await flushPromises();
    },

    async getDownload(episodeId: string) {
      await flushPromises();
      const state = podcasts.downloads.store.getState();
      const download = selectDownload(state, episodeId);
      return download && { ...download, status: selectDownloadStatus(state, download) };
    },

    listStoredFiles: () => [...fakes.fileStorage.files.keys()],
  };
}
