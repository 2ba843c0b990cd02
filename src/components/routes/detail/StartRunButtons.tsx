import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useStartRun } from '@/hooks/run/useStartRun';

export function StartRunButtons({ routeId }: { routeId: string }): ReactNode {
  const startRun = useStartRun();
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
