import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useRunStatus } from '@/hooks/run/useActiveRun';
import { useOpenRunScreen } from '@/hooks/run/useRunNavigation';
import { useStartRun } from '@/hooks/run/useStartRun';

export function StartRunButtons({ routeId }: { routeId: string }): ReactNode {
  const startRun = useStartRun();
  const openRunScreen = useOpenRunScreen();
  const isRunInProgress = useRunStatus() !== null;

  if (isRunInProgress) return <Button label="Back to run" icon="navigate" onPress={openRunScreen} />;
  return (
    <View className="flex-row gap-2">
      <Button
        label="Start run"
        icon="play"
        isLoading={startRun.isPending}
        onPress={() => startRun.mutate({ routeId })}
        className="flex-1"
      />
      <IconButton
        icon="swap-horizontal"
        label="Start in reverse"
        size="large"
        isDisabled={startRun.isPending}
        onPress={() => startRun.mutate({ routeId, isReversed: true })}
      />
    </View>
  );
}
