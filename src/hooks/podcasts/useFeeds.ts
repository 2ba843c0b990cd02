import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import type { EpisodeSummary, FeedSummary } from '@/domain/podcasts/types';
import type { AddedFeed } from '@/services/podcasts/feedService';
import { requestConfirmation } from '@/store/dialogStore';
import type { FeedSyncStatus } from '@/store/feedSyncStore';
import { logError, UserFacingError } from '@/utils/errors';
import { formatCount } from '@/utils/formatCount';
import { useAction, type Action } from '../useAction';
import { navigateBack } from '../useBackNavigation';
import { useIsForeground, useIsOnline } from '../useDeviceState';
import { useLocalQuery } from '../useLocalQuery';
import { useServices, useServiceStore } from '../useServices';

export interface Library {
  feeds: FeedSummary[];
  audioFiles: EpisodeSummary[];
  latestEpisodes: EpisodeSummary[];
}

export function useLibrary(): UseQueryResult<Library> {
  const { podcasts } = useServices();
  return useLocalQuery({
    queryKey: ['podcastLibrary'],
    queryFn: async () => ({
      feeds: await podcasts.feeds.listFeeds(),
      audioFiles: await podcasts.listAudioFileEpisodes(),
      latestEpisodes: await podcasts.listLatestEpisodes(),
    }),
    topics: ['feeds', 'episodes'],
  });
}

export function useFeed(feedId: string): UseQueryResult<FeedSummary | null> {
  const { feeds } = useServices().podcasts;
  return useLocalQuery({
    queryKey: ['feeds', feedId],
    queryFn: () => feeds.getFeed(feedId),
    topics: ['feeds', 'episodes'],
  });
}

export function useFeedSyncStatus(feedId: string): FeedSyncStatus | undefined {
  return useServiceStore(useServices().podcasts.feedSync.store, (statuses) => statuses[feedId]);
}

/** Its failure is not shown as a toast: the form shows it beside the field. */
export function useAddFeed(): Action<string, AddedFeed> {
  const { feeds } = useServices().podcasts;
  return useMutation({ mutationFn: (url: string) => feeds.addFeed(url) });
}

/** Refreshes one feed or, without `feedId`, all of them. */
export function useRefreshFeeds(feedId?: string): Action {
  const { feedSync } = useServices().podcasts;
  const isOnline = useIsOnline();
  return useAction(async () => {
    if (feedId !== undefined) return feedSync.refreshFeed(feedId);
    if (!isOnline) throw new UserFacingError('Refreshing needs a connection.');
    return feedSync.refreshAllFeeds();
  }, "Couldn't refresh. Try again.");
}

/** Refreshes one stale feed or, without `feedId`, all stale feeds, whenever the screen comes into view online. */
export function useRefreshOnOpen(feedId?: string): void {
  const { feedSync } = useServices().podcasts;
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  useFocusEffect(
    useCallback(() => {
      if (!isOnline || !isForeground) return;
      const refresh =
        feedId === undefined ? feedSync.refreshStaleFeeds() : feedSync.refreshFeedIfStale(feedId);
      refresh.catch((error: unknown) => logError('refreshStaleFeeds', error));
    }, [feedSync, feedId, isOnline, isForeground]),
  );
}

/** Asks first, and leaves the feed's screen afterwards. */
export function useDeleteFeed(): Action<FeedSummary> {
  const { feeds } = useServices().podcasts;
  return useAction(async ({ id, title, downloadedCount }: FeedSummary) => {
    const downloads = downloadedCount > 0 ? `, ${formatCount(downloadedCount, 'download')}` : '';
    const isConfirmed = await requestConfirmation({
      title: 'Delete podcast?',
      message: `This removes “${title}”${downloads} and your place in its episodes.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await feeds.deleteFeed(id);
    navigateBack();
  }, "Couldn't delete that podcast.");
}
