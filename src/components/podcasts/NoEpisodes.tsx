import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import type { EpisodeSearch } from '@/domain/podcasts/types';
import { useFeedSyncStatus, useRefreshFeeds } from '@/hooks/podcasts/useFeeds';

const EMPTY_STATES = {
  all: { icon: 'mic', title: 'No episodes yet', message: 'Refresh to load them from the feed.' },
  unplayed: {
    icon: 'checkmark-done',
    title: 'All caught up',
    message: "You've played every episode of this show.",
  },
  downloaded: {
    icon: 'arrow-down',
    title: 'Nothing downloaded',
    message: 'Download an episode to hear it without a signal.',
  },
  search: {
    icon: 'search',
    title: 'No matching episodes',
    message: 'Check the spelling or try fewer words.',
  },
} as const;

export function NoEpisodes({
  search,
  onShowAll,
}: {
  search: EpisodeSearch;
  onShowAll: () => void;
}): ReactNode {
  const isSyncing = useFeedSyncStatus(search.feedId)?.type === 'syncing';
  const refresh = useRefreshFeeds(search.feedId);
  const reason = search.searchText.trim() === '' ? search.filter : 'search';
  if (reason === 'all' && isSyncing) return <Skeleton />;
  return (
    <EmptyState {...EMPTY_STATES[reason]}>
      {reason === 'all' ? (
        <Button icon="refresh" label="Load episodes" onPress={() => refresh.mutate()} />
      ) : (
        <Button variant="neutral" label="Show all episodes" onPress={onShowAll} />
      )}
    </EmptyState>
  );
}
