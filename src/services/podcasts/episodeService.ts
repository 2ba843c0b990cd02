import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand/vanilla';
import * as episodeRepository from '@/database/repositories/episodes';
import { convertHtmlToText } from '@/domain/podcasts/htmlText';
import type { Episode, EpisodeSearch, EpisodeSummary, PlaybackProgress } from '@/domain/podcasts/types';
import { createSavedProgressStore, type SavedProgressState } from '@/store/savedProgressStore';
import type { CoreServices } from '../core';

export const EPISODE_PAGE_SIZE = 100;

export interface EpisodeService {
  savedProgressStore: StoreApi<SavedProgressState>;
  getEpisode(episodeId: string): Promise<Episode | null>;
  /** Keeps the order of `episodeIds` and omits deleted episodes. */
  getEpisodes(episodeIds: readonly string[]): Promise<Episode[]>;
  /** Returns downloads and local audio files, played or not, newest first. */
  listDownloadedEpisodes(): Promise<EpisodeSummary[]>;
  /** Returns the local audio files, the latest addition first. */
  listAudioFileEpisodes(): Promise<EpisodeSummary[]>;
  /** Returns the newest `EPISODE_PAGE_SIZE` unplayed episodes of all feeds and local audio files. */
  listLatestEpisodes(): Promise<EpisodeSummary[]>;
  /** Returns up to `EPISODE_PAGE_SIZE` episodes, newest first. */
  searchEpisodes(search: EpisodeSearch, pageIndex?: number): Promise<EpisodeSummary[]>;
  /** Returns plain text. */
  getShowNotes(episodeId: string): Promise<string>;
  /** Returns null without a file. An episode whose file has disappeared is marked as not downloaded. */
  resolveLocalUri(episodeId: string): Promise<string | null>;
  /** Leaves omitted fields, and the duration when `durationS` is null, unchanged. */
  saveProgress(episodeId: string, progress: Partial<PlaybackProgress>): Promise<void>;
}

export function createEpisodeService({ adapters, database, dataChanges }: CoreServices): EpisodeService {
  const { fileStorage } = adapters;
  const { queries } = database;
  const savedProgressStore = createSavedProgressStore();
  // A save reads the row before writing it, so two at once would revert each other's fields.
  const progressMutex = new Mutex();

  function getEpisode(episodeId: string): Promise<Episode | null> {
    return episodeRepository.getEpisode(queries, episodeId);
  }

  return {
    savedProgressStore,
    getEpisode,
    getEpisodes: (episodeIds) => episodeRepository.getEpisodes(queries, episodeIds),
    listDownloadedEpisodes: () => episodeRepository.listDownloadedEpisodes(queries),
    listAudioFileEpisodes: () => episodeRepository.listAudioFileEpisodes(queries),
    listLatestEpisodes: () => episodeRepository.listUnplayedEpisodes(queries, EPISODE_PAGE_SIZE),
    searchEpisodes: (search, pageIndex = 0) =>
      episodeRepository.searchEpisodes(queries, search, {
        offset: pageIndex * EPISODE_PAGE_SIZE,
        limit: EPISODE_PAGE_SIZE,
      }),
    getShowNotes: (episodeId) =>
      episodeRepository.getDescriptionHtml(queries, episodeId).then(convertHtmlToText),

    async resolveLocalUri(episodeId) {
      const localPath = (await getEpisode(episodeId))?.localPath;
      if (!localPath) return null;
      if (await fileStorage.getFileSize(localPath)) return fileStorage.getUri(localPath);
      await episodeRepository.updateEpisode(queries, episodeId, { localPath: null });
      dataChanges.notify('episodes');
      return null;
    },

    saveProgress: (episodeId, changes) =>
      progressMutex.runExclusive(async () => {
        const episode = await getEpisode(episodeId);
        if (!episode) return;
        const progress = {
          positionS: changes.positionS ?? episode.positionS,
          durationS: changes.durationS ?? episode.durationS,
          isPlayed: changes.isPlayed ?? episode.isPlayed,
        };
        await episodeRepository.updateEpisode(queries, episodeId, progress);
        savedProgressStore.setState({ [episodeId]: progress });
        if (progress.isPlayed !== episode.isPlayed) dataChanges.notify('episodes');
      }),
  };
}
