import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ChipGroup, type ChipOption } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { VirtualList } from '@/components/ui/VirtualList';
import type { EpisodeSummary, FeedSummary } from '@/domain/podcasts/types';
import { useLibrary, type Library } from '@/hooks/podcasts/useFeeds';
import { useNow } from '@/hooks/useDeviceState';
import { AddButtons } from './AddButtons';
import { AddFeedSheet } from './AddFeedSheet';
import { ConnectionNotice } from './ConnectionNotice';
import { DownloadsLink } from './DownloadsLink';
import { EmptyLibrary } from './EmptyLibrary';
import { EpisodeRow } from './EpisodeRow';
import { EpisodeSheet } from './EpisodeSheet';
import { FeedCard } from './FeedCard';
import { PullToRefresh } from './RefreshControls';
import { SectionStart } from './SectionStart';

type LibraryView = 'shows' | 'latest';

const VIEW_OPTIONS: ChipOption<LibraryView>[] = [
  { value: 'shows', label: 'Your shows' },
  { value: 'latest', label: 'Latest episodes' },
];

function selectRows(library: Library, view: LibraryView): (FeedSummary | EpisodeSummary)[] {
  return view === 'latest' ? library.latestEpisodes : [...library.feeds, ...library.audioFiles];
}

export function LibraryList(): ReactNode {
  const now = useNow();
  const query = useLibrary();
  const [view, setView] = useState<LibraryView>('shows');
  const [isAddingFeed, setIsAddingFeed] = useState(false);
  const [openEpisode, setOpenEpisode] = useState<EpisodeSummary | null>(null);
  const { feeds = [], audioFiles = [] } = query.data ?? {};
  const hasContent = feeds.length > 0 || audioFiles.length > 0;
  const openAddSheet = (): void => setIsAddingFeed(true);

  return (
    <>
      <VirtualList
        data={query.data && selectRows(query.data, view)}
        keyExtractor={(row) => row.id}
        getItemType={(row) => ('url' in row ? 'feed' : 'episode')}
        refreshControl={<PullToRefresh />}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <Header overline="Listen as you run" title="Podcasts" />
            <ConnectionNotice />
            {hasContent && (
              <>
                <AddButtons onAddFeed={openAddSheet} />
                <DownloadsLink />
                <View className="mt-3">
                  <ChipGroup label="Show" options={VIEW_OPTIONS} value={view} onChange={setView} />
                </View>
              </>
            )}
          </View>
        }
        ListEmptyComponent={
          <QueryState query={query} errorTitle="Couldn't load your podcasts">
            {() =>
              hasContent ? (
                <EmptyState
                  icon="checkmark-done"
                  title="All caught up"
                  message="Refresh to look for new episodes."
                />
              ) : (
                <EmptyLibrary onAddFeed={openAddSheet} />
              )
            }
          </QueryState>
        }
        renderItem={({ item }) =>
          'url' in item ? (
            <FeedCard feed={item} now={now} />
          ) : (
            <SectionStart title="Audio files" isFirstRow={item === audioFiles[0]}>
              <EpisodeRow episode={item} showsArtwork onOpen={setOpenEpisode} />
            </SectionStart>
          )
        }
      />
      {isAddingFeed && <AddFeedSheet onClose={() => setIsAddingFeed(false)} />}
      {openEpisode && <EpisodeSheet episode={openEpisode} onClose={() => setOpenEpisode(null)} />}
    </>
  );
}
