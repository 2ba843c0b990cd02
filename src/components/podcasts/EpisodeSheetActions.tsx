import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableCard } from '@/components/ui/PressableCard';
import type { Tone } from '@/constants/theme';
import type { EpisodeSummary } from '@/domain/podcasts/types';
import { usePlayerActions, usePlayerState } from '@/hooks/player/usePlayer';
import { useEpisodeActions } from '@/hooks/podcasts/useEpisodeActions';
import type { EpisodeState } from '@/hooks/podcasts/useEpisodeState';
import { DOWNLOAD_CONTROLS } from './downloadControls';

interface ActionTileProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  onPress: () => void;
}

function ActionTile({ icon, label, tone = 'accent', onPress }: ActionTileProps): ReactNode {
  return (
    <PressableCard
      aria-label={label}
      onPress={onPress}
      isPadded={false}
      containerClassName="flex-1"
      className="items-center gap-1 px-2 py-2.5"
    >
      <Icon name={icon} size={22} tone={tone} />
      <View className="grow justify-center">
        <AppText variant="caption" maxFontSizeMultiplier={1.3} className="text-center">
          {label}
        </AppText>
      </View>
    </PressableCard>
  );
}

function UpNextTile({ episodeId }: { episodeId: string }): ReactNode {
  const { enqueueEpisode, dequeueEpisode } = usePlayerActions();
  const isCurrent = usePlayerState((state) => state.episode?.id === episodeId);
  const isQueued = usePlayerState((state) => state.upNext.some((episode) => episode.id === episodeId));
  if (isCurrent) return null;
  return isQueued ? (
    <ActionTile
      icon="remove-circle-outline"
      label="Remove from Up next"
      onPress={() => dequeueEpisode(episodeId)}
    />
  ) : (
    <ActionTile icon="list" label="Add to Up next" onPress={() => enqueueEpisode(episodeId)} />
  );
}

export function EpisodeSheetActions({
  episode,
  state,
}: {
  episode: EpisodeSummary;
  state: EpisodeState;
}): ReactNode {
  const actions = useEpisodeActions(episode);
  const { downloadStatus, canPlay, isPlaying } = state;
  const downloadControl = downloadStatus && DOWNLOAD_CONTROLS[downloadStatus];
  const needsCancelButton =
    downloadStatus === 'downloading' || downloadStatus === 'paused' || downloadStatus === 'failed';
  const playLabel = downloadControl ? 'Stream' : 'Play';
  return (
    <View className="gap-2">
      <Button
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : playLabel}
        isDisabled={!canPlay}
        onPress={actions.togglePlayback}
      />
      <View className="flex-row gap-2">
        <UpNextTile episodeId={episode.id} />
        <ActionTile
          icon={episode.isPlayed ? 'arrow-undo-outline' : 'checkmark-done'}
          label={episode.isPlayed ? 'Mark as unplayed' : 'Mark as played'}
          onPress={actions.togglePlayed}
        />
        {downloadControl ? (
          <ActionTile
            icon={downloadControl.icon}
            label={downloadControl.label}
            tone="info"
            onPress={actions[downloadControl.action]}
          />
        ) : (
          <ActionTile
            icon="trash-outline"
            label={episode.feedId === null ? 'Delete file' : 'Delete download'}
            tone="danger"
            onPress={actions.deleteEpisode}
          />
        )}
      </View>
      {needsCancelButton && (
        <Button variant="neutral" icon="close" label="Cancel download" onPress={actions.cancelDownload} />
      )}
    </View>
  );
}
