import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useImportAudioFile } from '@/hooks/podcasts/usePodcastFiles';

export function AddButtons({ onAddFeed }: { onAddFeed: () => void }): ReactNode {
  const importAudioFile = useImportAudioFile();
  return (
    <View className="flex-row gap-2">
      <Button icon="add" label="Add podcast" className="shrink grow" onPress={onAddFeed} />
      <Button
        variant="neutral"
        icon="musical-notes-outline"
        label="Add file"
        className="shrink grow"
        isLoading={importAudioFile.isPending}
        onPress={() => importAudioFile.mutate()}
      />
    </View>
  );
}
