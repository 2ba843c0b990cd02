import * as episodeRepository from '@/database/repositories/episodes';
import { listFeeds, updateFeed } from '@/database/repositories/feeds';
import { detectAudioExtension, FILE_HEADER_RANGE } from '@/domain/podcasts/mediaFormats';
import type { EpisodeSummary } from '@/domain/podcasts/types';
import type { ExternalFile } from '@/ports/files';
import { UserFacingError } from '@/utils/errors';
import type { CoreServices } from '../core';
import type { DownloadQueue } from './downloadQueue';
import { getUsableBytes } from './freeSpace';
import { getMediaPath, PODCASTS_DIRECTORY } from './storagePaths';

export interface AudioFileService {
  /** Copies a picked audio file into app storage. Returns its episode's id, or null when cancelled. */
  importAudioFile(): Promise<string | null>;
  /** Deletes the audio. A feed's episode stays listed with its position; a local file's episode does not. */
  deleteEpisode(episodeId: string): Promise<void>;
  /** Applies `deleteEpisode` to every played episode that has a file. */
  deletePlayedEpisodes(): Promise<void>;
  /** Counts audio, artwork and partial downloads. */
  getStorageUsedBytes(): Promise<number>;
  /** Clears the stored paths of audio and artwork whose files have disappeared. */
  clearMissingPaths(): Promise<void>;
}

function convertFileNameToTitle(fileName: string): string {
  return (
    fileName
      .replace(/\.\w{2,4}$/, '')
      .replaceAll('_', ' ')
      .trim() || 'Audio file'
  );
}

export function createAudioFileService(core: CoreServices, downloads: DownloadQueue): AudioFileService {
  const { fileStorage, filePicker, clock, createId } = core.adapters;
  const { queries } = core.database;

  async function copyAudioFile(file: ExternalFile): Promise<string> {
    const extension = detectAudioExtension(await file.readBytes(FILE_HEADER_RANGE), file.name);
    if (extension === null) throw new UserFacingError("That isn't an audio file. Try MP3, M4A or WAV.");
    if (file.sizeBytes > (await getUsableBytes(fileStorage))) {
      throw new UserFacingError('Not enough free space for that file.');
    }
    const id = createId();
    const localPath = getMediaPath(null, id, extension);
    const episode = {
      id,
      localPath,
      title: convertFileNameToTitle(file.name),
      publishedAt: clock.now(),
      sizeBytes: file.sizeBytes,
      audioUri: '',
      chapters: [],
      descriptionHtml: '',
    };
    try {
      await file.copyTo(localPath);
      await episodeRepository.insertEpisodes(queries, [episode]);
    } catch (error) {
      await fileStorage.deleteFile(localPath);
      throw error;
    }
    core.dataChanges.notify('episodes');
    return id;
  }

  async function deleteAudio(episodes: EpisodeSummary[]): Promise<void> {
    try {
      for (const { id, feedId, localPath } of episodes) {
        // The file goes first, so that deleting also works on a full disk.
        if (localPath !== null) await fileStorage.deleteFile(localPath);
        if (feedId === null) await episodeRepository.deleteEpisode(queries, id);
        else await episodeRepository.updateEpisode(queries, id, { localPath: null });
      }
    } finally {
      core.dataChanges.notify('episodes');
    }
  }

  async function isFileMissing(path: string | null): Promise<boolean> {
    return path !== null && !(await fileStorage.getFileSize(path));
  }

  return {
    getStorageUsedBytes: () => fileStorage.getDirectorySize(PODCASTS_DIRECTORY),

    async importAudioFile() {
      const file = await filePicker.pickFile('audio/*');
      return file && copyAudioFile(file).finally(() => file.release());
    },

    async deleteEpisode(episodeId) {
      await downloads.cancelDownload(episodeId);
      await deleteAudio(await episodeRepository.getEpisodes(queries, [episodeId]));
    },

    async deletePlayedEpisodes() {
      const episodes = await episodeRepository.listDownloadedEpisodes(queries);
      await deleteAudio(episodes.filter((episode) => episode.isPlayed));
    },

    async clearMissingPaths() {
      let missingCount = 0;
      for (const { id, localPath } of await episodeRepository.listDownloadedEpisodes(queries)) {
        if (!(await isFileMissing(localPath))) continue;
        await episodeRepository.updateEpisode(queries, id, { localPath: null });
        missingCount++;
      }
      for (const { id, artworkPath } of await listFeeds(queries)) {
        if (!(await isFileMissing(artworkPath))) continue;
        await updateFeed(queries, id, { artworkPath: null });
        missingCount++;
      }
      if (missingCount > 0) core.dataChanges.notify('feeds', 'episodes');
    },
  };
}
