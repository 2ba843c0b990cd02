import type { ReactNode } from 'react';
import { findCurrentChapter } from '@/domain/player/playback';
import type { Chapter } from '@/domain/podcasts/types';
import { usePlayerActions, usePlayerState } from '@/hooks/player/usePlayer';
import { formatTimer } from '@/utils/formatDuration';
import { AppText } from '../ui/AppText';
import { PressableArea } from '../ui/PressableArea';
import { ROW_CLASSES } from '../ui/RowContent';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

export function ChapterList({ chapters }: { chapters: readonly Chapter[] }): ReactNode {
  const currentChapter = usePlayerState((state) => findCurrentChapter(chapters, state.positionS));
  const { seekTo } = usePlayerActions();
  return (
    <Section title="Chapters">
      <RowGroup>
        {chapters.map((chapter, index) => {
          const isCurrent = chapter === currentChapter;
          return (
            <PressableArea
              key={index}
              aria-label={`${chapter.title}, ${isCurrent ? 'current chapter' : formatTimer(chapter.startS)}`}
              onPress={() => seekTo(chapter.startS)}
              className={ROW_CLASSES}
            >
              <AppText
                variant="label"
                tone={isCurrent ? 'accent' : 'primary'}
                numberOfLines={2}
                className="flex-1"
              >
                {chapter.title}
              </AppText>
              <AppText variant="numberSmall" tone={isCurrent ? 'accent' : 'secondary'}>
                {formatTimer(chapter.startS)}
              </AppText>
            </PressableArea>
          );
        })}
      </RowGroup>
    </Section>
  );
}
