import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { RunFill } from '@/domain/player/fillRun';
import { useFillRun } from '@/hooks/player/usePlayer';
import { formatCount } from '@/utils/formatCount';
import { formatDuration } from '@/utils/formatDuration';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

function describeFill({ episodeIds, coveredS }: RunFill, durationS: number): string {
  const queuedText = `${formatCount(episodeIds.length, 'episode')} queued`;
  return coveredS >= durationS
    ? `${queuedText}, enough for the whole run`
    : `${queuedText}, ${formatDuration(durationS - coveredS)} short of the run`;
}

interface FillMyRunRowProps {
  /** The run's estimated duration. */
  durationS: number;
}

export function FillMyRunRow({ durationS }: FillMyRunRowProps): ReactNode {
  const { data: fill, mutate: fillRun, reset } = useFillRun();

  if (fill?.episodeIds.length === 0) {
    return (
      <ListRow
        icon="headset"
        tone="warning"
        label="No unplayed downloads"
        description="Download episodes in Podcasts first"
        onPress={() => {
          reset();
          router.navigate('/podcasts');
        }}
      />
    );
  }
  return (
    <ListRow
      icon="headset"
      tone="info"
      label="Fill my run"
      description={
        fill ? describeFill(fill, durationS) : `Queue ${formatDuration(durationS)} of downloaded podcasts`
      }
      trailing={
        fill ? (
          <Icon name="checkmark-circle" size={24} tone="accent" />
        ) : (
          <Icon name="add-circle-outline" size={24} />
        )
      }
      onPress={() => fillRun(durationS)}
    />
  );
}
