import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  getIdleStatus,
  type Download,
  type DownloadStatus,
  type NetworkAccess,
} from '@/domain/podcasts/download';

export interface DownloadState {
  /** In queue order, with live progress. */
  downloads: Download[];
  activeEpisodeIds: string[];
  networkAccess: NetworkAccess;
}

export type DownloadStore = StoreApi<DownloadState>;

export function createDownloadStore(): DownloadStore {
  return createStore<DownloadState>(() => ({
    downloads: [],
    activeEpisodeIds: [],
    networkAccess: 'offline',
  }));
}

export function selectDownload({ downloads }: DownloadState, episodeId: string): Download | undefined {
  return downloads.find((download) => download.episodeId === episodeId);
}

export function selectDownloadStatus(state: DownloadState, download: Download): DownloadStatus {
  const status = getIdleStatus(download, state.networkAccess);
  return status === 'queued' && state.activeEpisodeIds.includes(download.episodeId) ? 'downloading' : status;
}

/** Does nothing when the download has left the queue. */
export function patchDownload(store: DownloadStore, episodeId: string, changes: Partial<Download>): void {
  store.setState(({ downloads }) => ({
    downloads: downloads.map((download) =>
      download.episodeId === episodeId ? { ...download, ...changes } : download,
    ),
  }));
}

export function removeDownload(store: DownloadStore, episodeId: string): void {
  store.setState(({ downloads }) => ({
    downloads: downloads.filter((download) => download.episodeId !== episodeId),
  }));
}
