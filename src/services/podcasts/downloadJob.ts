import { deleteDownload, updateDownload } from '@/database/repositories/downloads';
import { getEpisode, updateEpisode } from '@/database/repositories/episodes';
import { NO_TRANSFER, type Download, type DownloadFailure } from '@/domain/podcasts/download';
import type { Episode } from '@/domain/podcasts/types';
import { patchDownload, removeDownload, selectDownload, type DownloadStore } from '@/store/downloadStore';
import { logError } from '@/utils/errors';
import type { CoreServices } from '../core';
import { getMediaPath, getTemporaryPath } from './storagePaths';
import { transferAudio, type TransferControls } from './transferAudio';

/** Moves the verified file into place and records it. On failure no file stays there. */
async function installAudio(
  { adapters: { fileStorage }, database, dataChanges }: CoreServices,
  episode: Episode,
  { extension, sizeBytes }: { extension: string; sizeBytes: number },
): Promise<void> {
  const localPath = getMediaPath(episode.feedId, episode.id, extension);
  try {
    await fileStorage.moveFile(getTemporaryPath(episode.id), localPath);
    await database.runTransaction(async (transaction) => {
      await updateEpisode(transaction, episode.id, { localPath, sizeBytes });
      await deleteDownload(transaction, episode.id);
    });
  } catch (error) {
    await fileStorage.deleteFile(localPath);
    throw error;
  }
  dataChanges.notify('episodes');
}

/** Runs one download until it ends or pauses, and records the result. It never rejects. */
export async function runDownloadJob(
  core: CoreServices,
  store: DownloadStore,
  download: Download,
  controls: TransferControls,
): Promise<void> {
  const { queries } = core.database;
  const { episodeId } = download;

  async function recordPause(resumeData: string | null): Promise<void> {
    const { receivedBytes, totalBytes } = selectDownload(store.getState(), episodeId) ?? download;
    const canResume = resumeData !== null && receivedBytes > 0;
    const changes = canResume ? { resumeData, receivedBytes, totalBytes } : NO_TRANSFER;
    await updateDownload(queries, episodeId, changes);
    patchDownload(store, episodeId, changes);
  }

  async function recordFailure(failure: DownloadFailure): Promise<void> {
    const changes = { state: 'failed' as const, failure, ...NO_TRANSFER };
    // On a full disk these can fail too. The store must still show the failure, or the job would restart.
    await Promise.allSettled([
      core.adapters.fileStorage.deleteFile(getTemporaryPath(episodeId)),
      updateDownload(queries, episodeId, changes),
    ]);
    patchDownload(store, episodeId, changes);
  }

  try {
    const episode = await getEpisode(queries, episodeId);
    if (!episode) return removeDownload(store, episodeId);
    const result = await transferAudio(core.adapters, {
      url: episode.audioUri,
      download,
      controls,
      onProgress: (progress) => patchDownload(store, episodeId, progress),
    });
    if (result.status === 'paused') await recordPause(result.resumeData);
    if (result.status === 'failed') await recordFailure(result.failure);
    if (result.status === 'completed') {
      await installAudio(core, episode, result);
      removeDownload(store, episodeId);
    }
  } catch (error) {
    logError('runDownloadJob', error);
    await recordFailure('not_saved');
  }
}
