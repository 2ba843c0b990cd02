import type { PropsWithChildren, ReactNode } from 'react';
import { MiniPlayer } from '@/components/player/MiniPlayer';
import { BackBar } from '@/components/ui/BackBar';
import { Screen } from '@/components/ui/Screen';
import { usePlayerState } from '@/hooks/player/usePlayer';

/** The frame of the podcast screens: a back bar with `actions`, and the mini-player while it has an episode. */
export function PodcastScreen({ actions, children }: PropsWithChildren<{ actions?: ReactNode }>): ReactNode {
  const hasEpisode = usePlayerState((state) => state.episode !== null);
  return (
    <Screen topBar={<BackBar>{actions}</BackBar>} footer={hasEpisode && <MiniPlayer />}>
      {children}
    </Screen>
  );
}
