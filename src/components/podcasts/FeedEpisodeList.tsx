import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ChipGroup, type ChipOption } from '@/components/ui/ChipGroup';
import { QueryState } from '@/components/ui/QueryState';
import { SearchField } from '@/components/ui/SearchField';
import { VirtualList } from '@/components/ui/VirtualList';
import type { EpisodeFilter, EpisodeSummary, FeedSummary } from '@/domain/podcasts/types';
import { useEpisodeSearch } from '@/hooks/podcasts/useEpisodes';
import { EpisodeRow } from './EpisodeRow';
import { EpisodeSheet } from './EpisodeSheet';
import { FeedHeader } from './FeedHeader';
import { NoEpisodes } from './NoEpisodes';
import { PullToRefresh } from './RefreshControls';

const FILTER_OPTIONS: ChipOption<EpisodeFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'unplayed', label: 'Unplayed' },
  { value: 'downloaded', label: 'Downloaded' },
];

export function FeedEpisodeList({ feed }: { feed: FeedSummary }): ReactNode {
  const [filter, setFilter] = useState<EpisodeFilter>('all');
  const [searchText, setSearchText] = useState('');
  const [openEpisode, setOpenEpisode] = useState<EpisodeSummary | null>(null);
  const search = { feedId: feed.id, filter, searchText };
  const query = useEpisodeSearch(search);

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  function showAllEpisodes(): void {
    setFilter('all');
    setSearchText('');
  }

  return (
    <>
      <VirtualList
        data={query.data}
        keyExtractor={(episode) => episode.id}
        renderItem={({ item }) => <EpisodeRow episode={item} onOpen={setOpenEpisode} />}
        onEndReached={loadNextPage}
        onEndReachedThreshold={4}
        refreshControl={<PullToRefresh feedId={feed.id} />}
        ListHeaderComponent={
          <View className="gap-3 pb-3 pt-1">
            <FeedHeader feed={feed} />
            <SearchField
              label="Search episodes"
              value={searchText}
              maxLength={100}
              onChangeText={setSearchText}
            />
            <ChipGroup label="Show episodes" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
          </View>
        }
        ListEmptyComponent={
          <QueryState query={query} errorTitle="Couldn't load the episodes">
            {() => <NoEpisodes search={search} onShowAll={showAllEpisodes} />}
          </QueryState>
        }
      />
      {openEpisode && <EpisodeSheet episode={openEpisode} onClose={() => setOpenEpisode(null)} />}
    </>
  );
}
