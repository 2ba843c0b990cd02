import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { VirtualList } from '@/components/ui/VirtualList';
import type { EpisodeSummary } from '@/domain/podcasts/types';
import { useDownloadOverview } from '@/hooks/podcasts/useDownloads';
import { ConnectionNotice } from './ConnectionNotice';
import { EpisodeRow } from './EpisodeRow';
import { EpisodeSheet } from './EpisodeSheet';
import { SectionStart } from './SectionStart';
import { StorageSummary } from './StorageSummary';

/** The download queue, followed by the episodes that are on the phone. */
export function DownloadList(): ReactNode {
  const query = useDownloadOverview();
  const [openEpisode, setOpenEpisode] = useState<EpisodeSummary | null>(null);
  const { queuedEpisodes = [], downloadedEpisodes = [] } = query.data ?? {};

  return (
    <>
      <VirtualList
        data={[...queuedEpisodes, ...downloadedEpisodes]}
        keyExtractor={(episode) => episode.id}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <Header overline="Podcasts" title="Downloads" />
            <ConnectionNotice />
            {query.data && <StorageSummary {...query.data} />}
          </View>
        }
        ListEmptyComponent={
          <QueryState query={query} errorTitle="Couldn't load your downloads">
            {() => (
              <EmptyState
                icon="arrow-down"
                title="No downloads yet"
                message="Downloaded episodes play anywhere, with or without a signal."
              >
                <Button label="Choose episodes" onPress={() => router.dismissTo('/podcasts')} />
              </EmptyState>
            )}
          </QueryState>
        }
        renderItem={({ item, index }) => (
          <SectionStart
            title={index < queuedEpisodes.length ? 'Queue' : 'On this phone'}
            isFirstRow={index === 0 || index === queuedEpisodes.length}
          >
            <EpisodeRow episode={item} showsArtwork onOpen={setOpenEpisode} />
          </SectionStart>
        )}
      />
      {openEpisode && <EpisodeSheet episode={openEpisode} onClose={() => setOpenEpisode(null)} />}
    </>
  );
}
