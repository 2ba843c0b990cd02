import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SKIP_INTERVAL_S } from '@/domain/player/playback';
import { usePlayerActions, usePlayerState } from '@/hooks/player/usePlayer';
import { Icon, type IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { PressableArea } from '../ui/PressableArea';

interface Control {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function useControls(): [skipBack: Control, toggle: Control, skipForward: Control] {
  const isPlaying = usePlayerState((state) => state.isPlaying);
  const { skipBy, togglePlayback } = usePlayerActions();
  return [
    {
      icon: { material: 'replay-30' },
      label: 'Skip back 30 seconds',
      onPress: () => skipBy(-SKIP_INTERVAL_S),
    },
    isPlaying
      ? { icon: 'pause', label: 'Pause podcast', onPress: togglePlayback }
      : { icon: 'play', label: 'Play podcast', onPress: togglePlayback },
    {
      icon: { material: 'forward-30' },
      label: 'Skip forward 30 seconds',
      onPress: () => skipBy(SKIP_INTERVAL_S),
    },
  ];
}

export function CompactPlaybackControls(): ReactNode {
  return useControls().map(({ icon, label, onPress }, index) => (
    <PressableArea
      key={index}
      aria-label={label}
      onPress={onPress}
      className="h-14 items-center justify-center"
    >
      <Icon name={icon} size={26} />
    </PressableArea>
  ));
}

export function PlaybackControls(): ReactNode {
  const [skipBack, toggle, skipForward] = useControls();
  return (
    <View className="flex-row items-center justify-center gap-6">
      <IconButton {...skipBack} size="large" iconSize={28} />
      <IconButton {...toggle} size="hero" variant="accent" iconSize={36} />
      <IconButton {...skipForward} size="large" iconSize={28} />
    </View>
  );
}
