import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { PLAYBACK_RATES } from '@/domain/player/playback';
import { getSourceName } from '@/domain/podcasts/episodeStatus';
import type { Episode } from '@/domain/podcasts/types';
import { usePlayerActions, usePlayerState } from '@/hooks/player/usePlayer';
import { usePreference } from '@/hooks/useSettings';
import type { PlaybackFailure } from '@/store/playerStore';
import { Artwork } from '../podcasts/Artwork';
import { AppText } from '../ui/AppText';
import { ChipGroup } from '../ui/ChipGroup';
import { Notice } from '../ui/Notice';
import { PlaybackControls } from './PlaybackControls';
import { PositionSlider } from './PositionSlider';

/** Leaves room for the controls without scrolling, on small phones too. */
const ARTWORK_HEIGHT_FRACTION = 0.27;

const RATE_OPTIONS = PLAYBACK_RATES.map((rate) => ({ value: rate, label: `${rate}×` }));

const FAILURE_MESSAGES: Record<PlaybackFailure, string> = {
  offline: "You're offline and this episode isn't downloaded.",
  unplayable: "Couldn't play this episode. Your position is saved.",
};

export function NowPlaying({ episode }: { episode: Episode }): ReactNode {
  const { height } = useSafeAreaFrame();
  const failure = usePlayerState((state) => state.failure);
  const { togglePlayback } = usePlayerActions();
  const [playbackRate, setPlaybackRate] = usePreference('playbackRate');

  return (
    <View className="gap-4">
      <View className="items-center gap-5">
        <Artwork path={episode.artworkPath} size={Math.round(height * ARTWORK_HEIGHT_FRACTION)} />
        <View className="gap-1 self-stretch">
          <AppText variant="overline" tone="accent" numberOfLines={1} className="text-center">
            {getSourceName(episode)}
          </AppText>
          <AppText role="heading" variant="heading" numberOfLines={3} className="text-center">
            {episode.title}
          </AppText>
        </View>
      </View>
      {failure && (
        <Notice
          tone="danger"
          icon="warning"
          message={FAILURE_MESSAGES[failure]}
          action={{ label: 'Retry', onPress: togglePlayback }}
        />
      )}
      <PositionSlider />
      <PlaybackControls />
      <ChipGroup
        label="Speed"
        options={RATE_OPTIONS}
        value={playbackRate}
        onChange={setPlaybackRate}
        isStretched
      />
    </View>
  );
}
