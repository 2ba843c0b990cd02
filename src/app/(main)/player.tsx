import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ChapterList } from '@/components/player/ChapterList';
import { NowPlaying } from '@/components/player/NowPlaying';
import { UpNextList } from '@/components/player/UpNextList';
import { BackBar } from '@/components/ui/BackBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { usePlayerState } from '@/hooks/player/usePlayer';

function openPodcasts(): void {
  router.dismissTo('/podcasts');
}

export default function PlayerScreen(): ReactNode {
  const episode = usePlayerState((state) => state.episode);

  if (!episode) {
    return (
      <ScrollScreen topBar={<BackBar />}>
        <EmptyState
          icon="headset"
          tone="info"
          title="Nothing playing"
          message="Your queue is empty. Pick an episode for your next run."
        >
          <Button label="Open Podcasts" onPress={openPodcasts} />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      topBar={
        <BackBar>
          <TextButton label="Podcasts" onPress={openPodcasts} />
        </BackBar>
      }
    >
      <NowPlaying episode={episode} />
      {episode.chapters.length > 0 && <ChapterList chapters={episode.chapters} />}
      <UpNextList />
    </ScrollScreen>
  );
}
