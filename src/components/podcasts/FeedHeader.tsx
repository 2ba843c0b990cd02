import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { formatFeedCounts } from '@/domain/podcasts/episodeStatus';
import type { FeedSummary } from '@/domain/podcasts/types';
import { useFeedSyncStatus, useRefreshFeeds } from '@/hooks/podcasts/useFeeds';
import { useIsOnline } from '@/hooks/useDeviceState';
import { Artwork } from './Artwork';
import { ConnectionNotice } from './ConnectionNotice';

/** A longer title is set in a smaller size. */
const MAX_LARGE_TITLE_LENGTH = 30;

export function FeedHeader({ feed }: { feed: FeedSummary }): ReactNode {
  const syncStatus = useFeedSyncStatus(feed.id);
  const refresh = useRefreshFeeds(feed.id);
  const isOnline = useIsOnline();
  const isImporting = syncStatus?.type === 'syncing' && feed.refreshedAt === null;
  return (
    <>
      <View className="flex-row items-center gap-3.5">
        <Artwork path={feed.artworkPath} size={92} />
        <View className="flex-1 gap-1">
          <AppText variant="overline" tone="accent" numberOfLines={1}>
            {feed.author ?? 'Podcast'}
          </AppText>
          <AppText
            role="heading"
            variant={feed.title.length > MAX_LARGE_TITLE_LENGTH ? 'cardTitle' : 'heading'}
            numberOfLines={3}
          >
            {feed.title}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {isImporting ? 'Loading episodes…' : formatFeedCounts(feed)}
          </AppText>
        </View>
      </View>
      {syncStatus?.type === 'unavailable' && (
        <Notice
          icon="warning"
          tone="warning"
          message={`Feed unavailable. ${syncStatus.reason}`}
          action={{ label: 'Retry', onPress: () => refresh.mutate() }}
        />
      )}
      {(isOnline || syncStatus?.type !== 'unavailable') && <ConnectionNotice />}
    </>
  );
}
