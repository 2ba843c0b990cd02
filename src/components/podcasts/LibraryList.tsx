import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { TextButton } from '@/components/ui/TextButton';
import { VirtualList } from '@/components/ui/VirtualList';
import type { EpisodeSummary } from '@/domain/podcasts/types';
import { useAudioFileEpisodes } from '@/hooks/podcasts/useEpisodes';
import { useFeeds } from '@/hooks/podcasts/useFeeds';
import { useImportAudioFile, useImportOpml } from '@/hooks/podcasts/usePodcastFiles';
import { useNow } from '@/hooks/useDeviceState';
import { AddFeedSheet } from './AddFeedSheet';
import { ConnectionNotice } from './ConnectionNotice';
import { DownloadsLink } from './DownloadsLink';
import { EpisodeRow } from './EpisodeRow';
import { EpisodeSheet } from './EpisodeSheet';
import { FeedCard } from './FeedCard';
import { PullToRefresh } from './RefreshControls';
import { SectionStart } from './SectionStart';

function AddButtons({ onAddFeed }: { onAddFeed: () => void }): ReactNode {
  const importAudioFile = useImportAudioFile();
  return (
    <View className="flex-row gap-2">
      <Button icon="add" label="Add podcast" className="grow" onPress={onAddFeed} />
      <Button
        variant="neutral"
        icon="musical-notes-outline"
        label="Add file"
        className="grow"
        isLoading={importAudioFile.isPending}
        onPress={() => importAudioFile.mutate()}
      />
    </View>
  );
}

function EmptyLibrary({ onAddFeed }: { onAddFeed: () => void }): ReactNode {
  const importOpml = useImportOpml();
  return (
    <EmptyState
      icon="headset"
      title="No podcasts yet"
      message="Download episodes before you head out. They play without a signal and make way for every turn cue."
    >
      <AddButtons onAddFeed={onAddFeed} />
      <TextButton label="Import from another app (OPML)" onPress={() => importOpml.mutate()} />
    </EmptyState>
  );
}

/** The runner's podcasts, followed by their local audio files. */
export function LibraryList(): ReactNode {
  const now = useNow();
  const feedQuery = useFeeds();
  const fileQuery = useAudioFileEpisodes();
  const [isAddingFeed, setIsAddingFeed] = useState(false);
  const [openEpisode, setOpenEpisode] = useState<EpisodeSummary | null>(null);
  const feeds = feedQuery.data ?? [];
  const rows = [...feeds, ...(fileQuery.data ?? [])];
  const openAddSheet = (): void => setIsAddingFeed(true);

  return (
    <>
      <VirtualList
        data={rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => ('url' in row ? 'feed' : 'file')}
        refreshControl={<PullToRefresh />}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <Header overline="Listen as you run" title="Podcasts" />
            <ConnectionNotice />
            {rows.length > 0 && <AddButtons onAddFeed={openAddSheet} />}
            {rows.length > 0 && <DownloadsLink />}
          </View>
        }
        ListEmptyComponent={
          <QueryState<unknown>
            query={feedQuery.isSuccess ? fileQuery : feedQuery}
            errorTitle="Couldn't load your podcasts"
          >
            {() => <EmptyLibrary onAddFeed={openAddSheet} />}
          </QueryState>
        }
        renderItem={({ item, index }) =>
          'url' in item ? (
            <SectionStart title="Your shows" isFirstRow={index === 0}>
              <FeedCard feed={item} now={now} />
            </SectionStart>
          ) : (
            <SectionStart title="Audio files" isFirstRow={index === feeds.length}>
              <EpisodeRow episode={item} onOpen={setOpenEpisode} />
            </SectionStart>
          )
        }
      />
      {isAddingFeed && <AddFeedSheet onClose={() => setIsAddingFeed(false)} />}
      {openEpisode && <EpisodeSheet episode={openEpisode} onClose={() => setOpenEpisode(null)} />}
    </>
  );
}
