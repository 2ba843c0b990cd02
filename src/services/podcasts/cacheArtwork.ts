import { updateFeed } from '@/database/repositories/feeds';
import { detectImageExtension, FILE_HEADER_RANGE } from '@/domain/podcasts/mediaFormats';
import type { PodcastFeed } from '@/domain/podcasts/types';
import { resolveHttpUrl } from '@/domain/podcasts/urls';
import { logError } from '@/utils/errors';
import { BYTES_PER_MB } from '@/utils/units';
import type { CoreServices } from '../core';
import { getMediaPath, getTemporaryPath } from './storagePaths';

const MAX_ARTWORK_BYTES = 15 * BYTES_PER_MB;

/** Replaces the feed's cached image with the one at `artworkUrl`. On failure the old one stays. */
export async function cacheArtwork(
  core: CoreServices,
  feed: PodcastFeed,
  signal: AbortSignal,
): Promise<void> {
  const { fileDownloader, fileStorage, createId } = core.adapters;
  const url = resolveHttpUrl(feed.artworkUrl ?? '');
  const isCached = feed.artworkPath !== null && feed.cachedArtworkUrl === feed.artworkUrl;
  if (url === null || isCached) return;
  const path = getTemporaryPath(feed.id);
  const oversize = new AbortController();
  try {
    const { status } = await fileDownloader.downloadFile({
      url,
      path,
      cancelSignal: AbortSignal.any([signal, oversize.signal]),
      onProgress({ receivedBytes, totalBytes }) {
        if ((totalBytes ?? receivedBytes) > MAX_ARTWORK_BYTES) oversize.abort();
      },
    });
    if (status !== 'completed') return;
    const extension = detectImageExtension(await fileStorage.readBytes(path, FILE_HEADER_RANGE));
    if (extension === null) return;

    // A new name, because image views cache by URI.
    const artworkPath = getMediaPath(feed.id, createId(), extension);
    await fileStorage.moveFile(path, artworkPath);
    await updateFeed(core.database.queries, feed.id, { artworkPath, cachedArtworkUrl: feed.artworkUrl });
    core.dataChanges.notify('feeds', 'episodes');
    if (feed.artworkPath !== null) await fileStorage.deleteFile(feed.artworkPath);
  } catch (error) {
    logError('cacheArtwork', error);
  } finally {
    await fileStorage.deleteFile(path);
  }
}
