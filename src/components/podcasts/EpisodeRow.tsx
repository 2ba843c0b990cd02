import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FlatIconButton } from '@/components/ui/IconButton';
import { PressableArea } from '@/components/ui/PressableArea';
import type { EpisodeSummary } from '@/domain/podcasts/types';
import { useEpisodeActions } from '@/hooks/podcasts/useEpisodeActions';
import { useEpisodeState, type EpisodeState } from '@/hooks/podcasts/useEpisodeState';
import { Artwork } from './Artwork';
import { DOWNLOAD_CONTROLS } from './downloadControls';
import { EpisodeProgressBar } from './EpisodeProgressBar';

const CONTROL_ICON_SIZE = 30;

interface EpisodeControlsProps {
  episode: EpisodeSummary;
  state: EpisodeState;
  /** Adds a play button beside the download button. The episode's sheet always has one. */
  offersStreaming: boolean;
}

function EpisodeControls({ episode, state, offersStreaming }: EpisodeControlsProps): ReactNode {
  const actions = useEpisodeActions(episode);
  const { downloadStatus, canPlay, isPlaying } = state;
  const downloadControl = downloadStatus && DOWNLOAD_CONTROLS[downloadStatus];
  const offersPlayback = downloadStatus === null || (offersStreaming && downloadStatus === 'not_requested');
  const playIcon = downloadControl ? 'play-circle-outline' : 'play-circle';
  return (
    <>
      {downloadControl && (
        <FlatIconButton
          icon={downloadControl.icon}
          tone={downloadControl.tone}
          iconSize={CONTROL_ICON_SIZE}
          label={`${downloadControl.label}: ${episode.title}`}
          onPress={actions[downloadControl.action]}
        />
      )}
      {(isPlaying || (canPlay && offersPlayback)) && (
        <FlatIconButton
          icon={isPlaying ? 'pause-circle' : playIcon}
          tone={isPlaying || !downloadControl ? 'accent' : 'secondary'}
          iconSize={CONTROL_ICON_SIZE}
          label={`${isPlaying ? 'Pause' : 'Play'}: ${episode.title}`}
          onPress={actions.togglePlayback}
        />
      )}
    </>
  );
}

interface EpisodeRowProps {
  episode: EpisodeSummary;
  /** For lists that mix several podcasts. */
  showsArtwork?: boolean;
  onOpen: (episode: EpisodeSummary) => void;
}

export const EpisodeRow = memo(function EpisodeRow({
  episode,
  showsArtwork,
  onOpen,
}: EpisodeRowProps): ReactNode {
  const state = useEpisodeState(episode);
  const { details, status, canPlay } = state;
  return (
    <Card isPadded={false}>
      <View className="flex-row items-center pr-1.5">
        <PressableArea
          onPress={() => onOpen(episode)}
          className="flex-1 flex-row items-center gap-3 py-3 pl-3.5"
        >
          {showsArtwork && <Artwork path={episode.artworkPath} size={52} />}
          <View className="flex-1 gap-0.5">
            {details !== '' && (
              <AppText variant="overline" tone="secondary" numberOfLines={1}>
                {details}
              </AppText>
            )}
            <AppText
              variant="label"
              tone={episode.isPlayed || !canPlay ? 'secondary' : 'primary'}
              numberOfLines={2}
            >
              {episode.title}
            </AppText>
            <AppText variant="caption" tone={status.tone}>
              {status.text}
            </AppText>
          </View>
        </PressableArea>
        <EpisodeControls episode={episode} state={state} offersStreaming={!showsArtwork} />
      </View>
      {status.progress && (
        <View className="-mt-1 px-3.5 pb-3">
          <EpisodeProgressBar {...status.progress} />
        </View>
      )}
    </Card>
  );
});
