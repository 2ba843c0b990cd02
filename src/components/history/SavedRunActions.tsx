import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Run } from '@/domain/recording/types';
import { useExportRunGpx, useSaveRunAsRoute } from '@/hooks/run/useSavedRuns';
import { showToast } from '@/store/toastStore';
import { formatLongDate } from '@/utils/formatDate';
import { RouteNameSheet } from '../routes/RouteNameSheet';
import { Button } from '../ui/Button';

export function SavedRunActions({ run }: { run: Run }): ReactNode {
  const exportGpx = useExportRunGpx(run.id);
  const saveAsRoute = useSaveRunAsRoute(run.id);
  const [isNaming, setIsNaming] = useState(false);

  function saveRoute(name: string): void {
    saveAsRoute.mutate(name, {
      onSuccess(route) {
        setIsNaming(false);
        showToast('Route saved');
        router.navigate(`/route/${route.id}`);
      },
    });
  }

  return (
    <View className="flex-row gap-2">
      <Button label="Save as route" variant="neutral" onPress={() => setIsNaming(true)} className="flex-1" />
      <Button
        label="Export GPX"
        icon="share-outline"
        isLoading={exportGpx.isPending}
        onPress={() => exportGpx.mutate()}
        className="flex-1"
      />
      {isNaming && (
        <RouteNameSheet
          title="Save as route"
          initialName={`Run on ${formatLongDate(run.startedAt)}`}
          isSaving={saveAsRoute.isPending}
          onSave={saveRoute}
          onClose={() => setIsNaming(false)}
        />
      )}
    </View>
  );
}
