import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCancelMapImport, useImportMap, useMapImportState } from '@/hooks/maps/useOfflineMaps';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';

/** The Import button with the last failure, or the progress of the running import with Cancel. */
export function MapImportStatus(): ReactNode {
  const state = useMapImportState();
  const importMap = useImportMap();
  const cancelImport = useCancelMapImport();

  if (state.status !== 'importing') {
    return (
      <>
        {state.status === 'failed' && (
          <Notice
            tone="danger"
            icon="alert-circle"
            message={state.message}
            action={{ label: 'OK', onPress: () => cancelImport.mutate() }}
          />
        )}
        <Button
          label="Import a map"
          icon="download-outline"
          isLoading={importMap.isPending}
          onPress={() => importMap.mutate()}
        />
      </>
    );
  }
  return (
    <Card variant="accentOutline" className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <AppText variant="cardTitle" numberOfLines={1}>
            Importing {state.name}
          </AppText>
          <AppText variant="caption" tone="secondary">
            You can leave this screen meanwhile.
          </AppText>
        </View>
        <AppText variant="number" tone="accent">
          {Math.floor(state.fraction * 100)}%
        </AppText>
      </View>
      <ProgressBar label="Map import" fraction={state.fraction} />
      <Button
        label="Cancel"
        variant="neutral"
        isLoading={cancelImport.isPending}
        onPress={() => cancelImport.mutate()}
      />
    </Card>
  );
}
