import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FeedEpisodeList } from '@/components/podcasts/FeedEpisodeList';
import { FeedMenu } from '@/components/podcasts/FeedMenu';
import { PodcastScreen } from '@/components/podcasts/PodcastScreen';
import { RefreshButton } from '@/components/podcasts/RefreshControls';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { useFeed, useFeedSyncStatus, useRefreshOnOpen } from '@/hooks/podcasts/useFeeds';

export default function FeedScreen(): ReactNode {
  const { feedId } = useLocalSearchParams<{ feedId: string }>();
  const query = useFeed(feedId);
  const isSyncing = useFeedSyncStatus(feedId)?.type === 'syncing';
  useRefreshOnOpen(feedId);

  if (query.data) {
    return (
      <PodcastScreen
        actions={
          <>
            <RefreshButton feedId={feedId} isSyncing={isSyncing} />
            <FeedMenu feed={query.data} />
          </>
        }
      >
        <FeedEpisodeList feed={query.data} />
      </PodcastScreen>
    );
  }

  return (
    <PodcastScreen>
      <View className="flex-1 px-4">
        <QueryState query={query} errorTitle="Couldn't load this podcast">
          {() => (
            <EmptyState icon="mic-off" title="Podcast not found" message="It may have been deleted.">
              <Button label="Go to Podcasts" onPress={() => router.dismissTo('/podcasts')} />
            </EmptyState>
          )}
        </QueryState>
      </View>
    </PodcastScreen>
  );
}
