import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { DownloadStatus } from '@/domain/podcasts/download';
import type { EpisodeSummary } from '@/domain/podcasts/types';
import { requestConfirmation } from '@/store/dialogStore';
import { selectDownloadStatus, type DownloadState } from '@/store/downloadStore';
import { showToast } from '@/store/toastStore';
import { logError } from '@/utils/errors';
import { formatBytes, formatCount } from '@/utils/formatCount';
import { calculateSum } from '@/utils/math';
import { useAction, type Action } from '../useAction';
import { useLocalQuery } from '../useLocalQuery';
import { useServices, useServiceStore } from '../useServices';

export interface DownloadOverview {
  /** In queue order. */
  queuedEpisodes: EpisodeSummary[];
  downloadedEpisodes: EpisodeSummary[];
  storageUsedBytes: number;
}

export function useDownloadOverview(): UseQueryResult<DownloadOverview> {
  const { podcasts } = useServices();
  const queuedIds = useServiceStore(
    podcasts.downloads.store,
    useShallow(({ downloads }: DownloadState) => downloads.map((download) => download.episodeId)),
  );
  return useLocalQuery<DownloadOverview>({
    queryKey: ['downloadOverview', queuedIds],
    queryFn: async () => ({
      downloadedEpisodes: await podcasts.listDownloadedEpisodes(),
      queuedEpisodes: (await podcasts.getEpisodes(queuedIds)).filter((episode) => episode.localPath === null),
      storageUsedBytes: await podcasts.getStorageUsedBytes(),
    }),
    placeholderData: keepPreviousData,
    gcTime: 0,
    topics: ['episodes'],
  });
}

/** Counts the downloads that have one of `statuses`. */
export function useDownloadCount(...statuses: DownloadStatus[]): number {
  return useServiceStore(
    useServices().podcasts.downloads.store,
    (state) =>
      state.downloads.filter((download) => statuses.includes(selectDownloadStatus(state, download))).length,
  );
}

/** Marks episodes whose files have disappeared as not downloaded, once per mount. */
export function useMissingFileCheck(): void {
  const { podcasts } = useServices();
  useEffect(() => {
    podcasts.clearMissingPaths().catch((error: unknown) => logError('clearMissingPaths', error));
  }, [podcasts]);
}

export function useAllowMobileData(): Action {
  return useAction(useServices().podcasts.downloads.allowMobileData, "Couldn't continue the downloads.");
}

/** Asks first. The input is the list of played episodes that the question describes. */
export function useDeletePlayed(): Action<EpisodeSummary[]> {
  const { podcasts } = useServices();
  return useAction(async (playedEpisodes: EpisodeSummary[]) => {
    const size = formatBytes(calculateSum(playedEpisodes.map((episode) => episode.sizeBytes ?? 0)));
    const fileCount = playedEpisodes.filter((episode) => episode.feedId === null).length;
    const consequence =
      fileCount > 0
        ? `It includes ${formatCount(fileCount, 'audio file')} that you added.`
        : 'You can download again at any time.';
    const isConfirmed = await requestConfirmation({
      title: `Delete ${formatCount(playedEpisodes.length, 'played episode')}?`,
      message: `This frees ${size}. ${consequence}`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await podcasts.deletePlayedEpisodes();
    showToast(`${size} freed`);
  }, "Couldn't delete the played episodes.");
}
