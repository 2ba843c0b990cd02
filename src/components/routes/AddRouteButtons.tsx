import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { usePickGpxFile } from '@/hooks/routes/useGpxImport';

export function AddRouteButtons(): ReactNode {
  const pickGpxFile = usePickGpxFile();
  return (
    <View className="flex-row gap-2">
      <Button label="Plan" icon="add" onPress={() => router.navigate('/planner')} className="flex-1" />
      <Button
        label="Import"
        icon="download-outline"
        variant="neutral"
        isLoading={pickGpxFile.isPending}
        onPress={() => pickGpxFile.mutate()}
        className="flex-1"
      />
    </View>
  );
}
