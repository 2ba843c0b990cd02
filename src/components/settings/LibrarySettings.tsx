import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

export function LibrarySettings(): ReactNode {
  return (
    <RowGroup>
      <ListRow
        icon="mic"
        tone="info"
        label="Podcasts"
        description="Shows, downloads and audio files"
        onPress={() => router.navigate('/podcasts')}
      />
      <ListRow
        icon="layers"
        tone="info"
        label="Offline maps"
        description="Paths under your routes, without a signal"
        onPress={() => router.navigate('/offline-maps')}
      />
    </RowGroup>
  );
}
