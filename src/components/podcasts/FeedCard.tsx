import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableCard } from '@/components/ui/PressableCard';
import { formatFeedCounts } from '@/domain/podcasts/episodeStatus';
import type { FeedSummary } from '@/domain/podcasts/types';
import { useFeedSyncStatus } from '@/hooks/podcasts/useFeeds';
import { formatRelativeDate } from '@/utils/formatDate';
import { Artwork } from './Artwork';

export function FeedCard({ feed, now }: { feed: FeedSummary; now: number }): ReactNode {
  const syncStatus = useFeedSyncStatus(feed.id);
  const isUnavailable = syncStatus?.type === 'unavailable';
  const syncText = isUnavailable ? 'Feed unavailable' : 'Updating…';
  const dateText = feed.lastPublishedAt === null ? 'Podcast' : formatRelativeDate(feed.lastPublishedAt, now);
  return (
    <PressableCard
      onPress={() => router.navigate(`/podcasts/${feed.id}`)}
      isPadded={false}
      className="flex-row items-center gap-3 p-3"
    >
      <Artwork path={feed.artworkPath} size={72} />
      <View className="flex-1 gap-0.5">
        <AppText variant="overline" tone={isUnavailable ? 'warning' : 'secondary'} numberOfLines={1}>
          {syncStatus ? syncText : dateText}
        </AppText>
        <AppText variant="cardTitle" numberOfLines={2}>
          {feed.title}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {formatFeedCounts(feed)}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} tone="secondary" />
    </PressableCard>
  );
}
