import { useState, type ReactNode } from 'react';
import type { Episode } from '@/domain/podcasts/types';
import { usePlayerActions, usePlayerState } from '@/hooks/player/usePlayer';
import { requestConfirmation } from '@/store/dialogStore';
import { clamp } from '@/utils/math';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { TextButton } from '../ui/TextButton';
import { UpNextRow } from './UpNextRow';

export function UpNextList(): ReactNode {
  const upNext = usePlayerState((state) => state.upNext);
  const { playEpisode, moveEpisode, dequeueEpisode, clearQueue } = usePlayerActions();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedIndex = upNext.findIndex((episode) => episode.id === selectedId);

  function createActions({ id }: Episode, index: number): SheetAction[] {
    const moveUp: SheetAction = {
      label: 'Move up',
      icon: 'arrow-up',
      onPress: () => moveEpisode(id, index - 1),
    };
    const moveDown: SheetAction = {
      label: 'Move down',
      icon: 'arrow-down',
      onPress: () => moveEpisode(id, index + 1),
    };
    return [
      { label: 'Play now', icon: 'play', onPress: () => playEpisode(id) },
      ...(index > 0 ? [moveUp] : []),
      ...(index < upNext.length - 1 ? [moveDown] : []),
      { label: 'Remove from Up next', icon: 'close', tone: 'danger', onPress: () => dequeueEpisode(id) },
    ];
  }

  async function confirmClearQueue(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Clear the queue?',
      message: 'Playback stops and Up next is emptied. Your downloads and positions stay.',
      confirmLabel: 'Clear',
    });
    if (isConfirmed) clearQueue();
  }

  return (
    <Section title="Up next">
      {upNext.map((episode, index) => (
        <UpNextRow
          key={episode.id}
          episode={episode}
          onPress={() => setSelectedId(episode.id)}
          onMove={(rowCount) => moveEpisode(episode.id, clamp(index + rowCount, 0, upNext.length - 1))}
        />
      ))}
      {upNext.length === 0 && (
        <Card>
          <AppText tone="secondary">
            Nothing after this one. Add episodes from Podcasts to keep listening.
          </AppText>
        </Card>
      )}
      <TextButton label="Stop and clear queue" tone="secondary" onPress={confirmClearQueue} />
      {selectedIndex >= 0 && (
        <ActionSheet
          title={upNext[selectedIndex].title}
          actions={createActions(upNext[selectedIndex], selectedIndex)}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Section>
  );
}
