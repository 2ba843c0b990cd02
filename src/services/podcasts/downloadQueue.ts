import { Mutex } from 'async-mutex';
import {
  deleteDownload,
  insertDownload,
  listDownloads,
  updateDownload,
} from '@/database/repositories/downloads';
import { getEpisode } from '@/database/repositories/episodes';
import { NO_TRANSFER, type Download, type NetworkAccess } from '@/domain/podcasts/download';
import {
  createDownloadStore,
  patchDownload,
  removeDownload,
  selectDownload,
  type DownloadStore,
} from '@/store/downloadStore';
import type { Unsubscribe } from '@/utils/emitter';
import { logError } from '@/utils/errors';
import type { CoreServices, Lifecycle } from '../core';
import { createDownloadScheduler } from './downloadScheduler';
import { getTemporaryPath, TEMPORARY_DIRECTORY } from './storagePaths';

export interface DownloadQueue extends Lifecycle {
  store: DownloadStore;
  /** Adds the episode to the queue, or resumes or retries its download. */
  requestDownload(episodeId: string, options?: { isMobileDataAllowed: boolean }): Promise<void>;
  pauseDownload(episodeId: string): Promise<void>;
  /** Removes the download, if any, and its partial file. */
  cancelDownload(episodeId: string): Promise<void>;
  /** Lets the downloads that are queued now use mobile data. */
  allowMobileData(): Promise<void>;
}

function getNetworkAccess({ networkStore, settings }: CoreServices): NetworkAccess {
  const { isOnline, isMetered } = networkStore.getState();
  if (!isOnline) return 'offline';
  return isMetered && settings.getPreferences().askBeforeMobileData ? 'needs_consent' : 'allowed';
}

/** A transfer usually fails before the system reports the lost connection. */
function requeueIfConnectionLost(download: Download): Download {
  const isConnectionLost = download.state === 'failed' && download.failure === 'connection_lost';
  return isConnectionLost ? { ...download, state: 'queued', failure: null } : download;
}

export function createDownloadQueue(core: CoreServices): DownloadQueue {
  const { queries } = core.database;
  const { fileStorage } = core.adapters;
  const store = createDownloadStore();
  const scheduler = createDownloadScheduler(core, store);
  const commandMutex = new Mutex();
  let subscriptions: Unsubscribe[] = [];

  function runCommand(command: () => Promise<void>): Promise<void> {
    return commandMutex.runExclusive(() => command().finally(scheduler.scheduleJobs));
  }

  async function saveChanges(episodeId: string, changes: Partial<Download>): Promise<void> {
    await updateDownload(queries, episodeId, changes);
    patchDownload(store, episodeId, changes);
  }

  function updateNetworkAccess(): void {
    store.setState({ networkAccess: getNetworkAccess(core) });
    scheduler.scheduleJobs();
  }

  function continueQueue(): void {
    store.setState(({ downloads }) => ({ downloads: downloads.map(requeueIfConnectionLost) }));
    updateNetworkAccess();
  }

  return {
    store,

    requestDownload: (episodeId, { isMobileDataAllowed } = { isMobileDataAllowed: false }) =>
      runCommand(async () => {
        const changes = { state: 'queued' as const, failure: null, isMobileDataAllowed };
        if (selectDownload(store.getState(), episodeId)) return saveChanges(episodeId, changes);
        const episode = await getEpisode(queries, episodeId);
        if (!episode || episode.feedId === null || episode.localPath !== null) return;
        const download = { episodeId, ...changes, ...NO_TRANSFER };
        await insertDownload(queries, download);
        store.setState(({ downloads }) => ({ downloads: [...downloads, download] }));
      }),

    pauseDownload: (episodeId) =>
      runCommand(() => saveChanges(episodeId, { state: 'paused', failure: null })),

    cancelDownload: (episodeId) =>
      runCommand(async () => {
        if (!selectDownload(store.getState(), episodeId)) return;
        await deleteDownload(queries, episodeId);
        removeDownload(store, episodeId);
        await scheduler.cancelJob(episodeId);
        await fileStorage.deleteFile(getTemporaryPath(episodeId));
        core.dataChanges.notify('episodes');
      }),

    allowMobileData: () =>
      runCommand(async () => {
        for (const { episodeId, state } of store.getState().downloads) {
          if (state === 'queued') await saveChanges(episodeId, { isMobileDataAllowed: true });
        }
      }),

    async start() {
      const downloads = await listDownloads(queries);
      // A crash or a restored backup can leave partial files that belong to no download.
      if (downloads.length === 0) {
        await fileStorage
          .deleteDirectory(TEMPORARY_DIRECTORY)
          .catch((error: unknown) => logError('deletePartialFiles', error));
      }
      store.setState({ downloads });
      subscriptions = [
        core.networkStore.subscribe(continueQueue),
        core.settings.store.subscribe(updateNetworkAccess),
      ];
      continueQueue();
    },

    stop: () =>
      runCommand(async () => {
        for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
        store.setState({ networkAccess: 'offline' });
        await scheduler.pauseAllJobs();
        store.setState(store.getInitialState());
      }),
  };
}
