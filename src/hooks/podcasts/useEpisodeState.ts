import { useShallow } from 'zustand/react/shallow';
import { canPlayEpisode } from '@/domain/player/playback';
import type { DownloadStatus } from '@/domain/podcasts/download';
import {
  describeEpisodeStatus,
  formatEpisodeDetails,
  type EpisodeStatus,
} from '@/domain/podcasts/episodeStatus';
import type { EpisodeSummary } from '@/domain/podcasts/types';
import { selectDownload, selectDownloadStatus, type DownloadState } from '@/store/downloadStore';
import { usePlayerState } from '../player/usePlayer';
import { useIsOnline } from '../useDeviceState';
import { useServices, useServiceStore } from '../useServices';

export interface EpisodeState {
  details: string;
  status: EpisodeStatus;
  /** Null when there is nothing to download: the episode has its file or is a local audio file. */
  downloadStatus: DownloadStatus | 'not_requested' | null;
  canPlay: boolean;
  isPlaying: boolean;
}

/** Combines a queried episode with the stores whose changes are too frequent to reload a query. */
export function useEpisodeState(queriedEpisode: EpisodeSummary): EpisodeState {
  const { podcasts, adapters } = useServices();
  const { id } = queriedEpisode;
  const isOnline = useIsOnline();
  const isPlaying = usePlayerState((state) => state.episode?.id === id && state.isPlaying);
  const savedProgress = useServiceStore(podcasts.savedProgressStore, (state) => state[id]);
  const download = useServiceStore(
    podcasts.downloads.store,
    useShallow((state: DownloadState) => {
      const entry = selectDownload(state, id);
      return entry && { ...entry, status: selectDownloadStatus(state, entry) };
    }),
  );

  const episode = { ...queriedEpisode, ...savedProgress };
  const isDownloadable = episode.localPath === null && episode.feedId !== null;
  return {
    details: formatEpisodeDetails(episode, adapters.clock.now()),
    status: describeEpisodeStatus(episode, download, isOnline),
    downloadStatus: isDownloadable ? (download?.status ?? 'not_requested') : null,
    canPlay: isPlaying || canPlayEpisode(episode, isOnline),
    isPlaying,
  };
}
