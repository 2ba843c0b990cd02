import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { TextButton } from '@/components/ui/TextButton';
import { useImportOpml } from '@/hooks/podcasts/usePodcastFiles';
import { AddButtons } from './AddButtons';

export function EmptyLibrary({ onAddFeed }: { onAddFeed: () => void }): ReactNode {
  const importOpml = useImportOpml();
  return (
    <EmptyState
      icon="headset"
      title="No podcasts yet"
      message="Download episodes before you head out. They play without a signal and make way for every turn cue."
    >
      <AddButtons onAddFeed={onAddFeed} />
      <TextButton label="Import from another app (OPML)" onPress={() => importOpml.mutate()} />
    </EmptyState>
  );
}
