import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getRemainingS } from '@/domain/player/playback';
import { getSourceName } from '@/domain/podcasts/episodeStatus';
import { usePlayerState } from '@/hooks/player/usePlayer';
import type { PlayerState } from '@/store/playerStore';
import { formatDuration } from '@/utils/formatDuration';
import { Artwork } from '../podcasts/Artwork';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { PressableArea } from '../ui/PressableArea';
import { CompactPlaybackControls } from './PlaybackControls';

function describePlayback(state: PlayerState): string {
  if (!state.episode) return 'Choose something to listen to';
  if (state.failure) return state.failure === 'offline' ? 'Not downloaded' : "Couldn't play";
  if (state.isBuffering) return 'Loading…';
  const remainingS = getRemainingS(state);
  return remainingS === null ? getSourceName(state.episode) : `${formatDuration(remainingS)} left`;
}

/** Without an episode it renders nothing or, with `showsPlaceholder`, a link to Podcasts. */
export function MiniPlayer({ showsPlaceholder = false }: { showsPlaceholder?: boolean }): ReactNode {
  const episode = usePlayerState((state) => state.episode);
  const description = usePlayerState(describePlayback);
  const hasFailed = usePlayerState((state) => state.failure !== null);
  if (!episode && !showsPlaceholder) return null;

  return (
    <Card isPadded={false} className="flex-row items-center pr-1.5">
      <PressableArea
        aria-label={episode ? `Open player: ${episode.title}, ${description}` : 'Open Podcasts'}
        onPress={() => router.navigate(episode ? '/player' : '/podcasts')}
        className="flex-1 flex-row items-center gap-3 p-2"
      >
        <Artwork path={episode?.artworkPath ?? null} size={40} />
        <View className="flex-1">
          <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {episode?.title ?? 'Podcasts'}
          </AppText>
          <AppText
            variant="caption"
            tone={hasFailed ? 'danger' : 'secondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {description}
          </AppText>
        </View>
        {!episode && <Icon name="chevron-forward" tone="secondary" />}
      </PressableArea>
      {episode && <CompactPlaybackControls />}
    </Card>
  );
}
