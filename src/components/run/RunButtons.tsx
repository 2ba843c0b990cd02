import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRunControls } from '@/hooks/run/useRunControls';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { BookmarkButton } from './BookmarkButton';

export function RunButtons({ isPaused }: { isPaused: boolean }): ReactNode {
  const { pauseRun, resumeRun, confirmEndRun } = useRunControls();
  return (
    <View className="flex-row gap-2">
      <BookmarkButton />
      <Button
        label={isPaused ? 'Resume' : 'Pause'}
        icon={isPaused ? 'play' : 'pause'}
        onPress={isPaused ? resumeRun : pauseRun}
        className="flex-1"
      />
      <IconButton icon="stop" label="End" variant="dangerOutline" size="large" onPress={confirmEndRun} />
    </View>
  );
}
