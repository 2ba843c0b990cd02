import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SESSION_NAMES } from '@/domain/workout/types';
import { navigateBack } from '@/hooks/useBackNavigation';
import { useServices } from '@/hooks/useServices';
import { useProfileSetting } from '@/hooks/useSettings';
import type { RunSnapshot } from '@/store/activeRunStore';
import { formatTimeOfDay } from '@/utils/formatDate';
import { AppText } from '../ui/AppText';
import { FlatIconButton } from '../ui/IconButton';
import { RunOptionsSheet } from './RunOptionsSheet';

interface RunTopBarProps {
  run: RunSnapshot;
  isProfileShown: boolean;
  onToggleProfile: () => void;
}

function describeTiming({ startedAt, estimatedFinishAt, isReversed }: RunSnapshot): string {
  const timing =
    estimatedFinishAt === null
      ? `Started ${formatTimeOfDay(startedAt)}`
      : `Finish ${formatTimeOfDay(estimatedFinishAt)}`;
  return isReversed ? `${timing} · Reversed` : timing;
}

/** Unmuting also turns the voice cue setting on, so that the button never claims sound that is off. */
function MuteButton({ isMuted }: { isMuted: boolean }): ReactNode {
  const { setMuted } = useServices().run;
  const [hasVoiceCues, setHasVoiceCues] = useProfileSetting('voiceCues');

  function unmuteCues(): void {
    setMuted(false);
    if (!hasVoiceCues) setHasVoiceCues(true);
  }

  return isMuted || !hasVoiceCues ? (
    <FlatIconButton icon="volume-mute" label="Unmute voice cues" tone="danger" onPress={unmuteCues} />
  ) : (
    <FlatIconButton icon="volume-high" label="Mute voice cues" onPress={() => setMuted(true)} />
  );
}

export function RunTopBar({ run, isProfileShown, onToggleProfile }: RunTopBarProps): ReactNode {
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  return (
    <View className="flex-row items-center px-2 pb-1">
      <FlatIconButton
        icon="chevron-down"
        label="Minimise"
        tone="accent"
        iconSize={24}
        onPress={navigateBack}
      />
      <View className="flex-1">
        <AppText role="heading" variant="label" numberOfLines={1} maxFontSizeMultiplier={1.15}>
          {run.route?.name ?? (run.workout ? SESSION_NAMES[run.workout.type] : 'Exploring')}
        </AppText>
        <AppText variant="caption" tone="secondary" numberOfLines={1} maxFontSizeMultiplier={1.15}>
          {describeTiming(run)}
        </AppText>
      </View>
      {run.route && run.route.elevationGainM !== null && (
        <FlatIconButton
          icon={isProfileShown ? 'map' : { material: 'terrain' }}
          label={isProfileShown ? 'Show map' : 'Show elevation profile'}
          onPress={onToggleProfile}
        />
      )}
      <MuteButton isMuted={run.isMuted} />
      <FlatIconButton icon="options" label="Run options" onPress={() => setAreOptionsOpen(true)} />
      {areOptionsOpen && <RunOptionsSheet onClose={() => setAreOptionsOpen(false)} />}
    </View>
  );
}
