import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { getSourceName } from '@/domain/podcasts/episodeStatus';
import type { Episode, EpisodeSummary } from '@/domain/podcasts/types';
import { useEpisodeActions } from '@/hooks/podcasts/useEpisodeActions';
import { useEpisodeWithNotes, type EpisodeWithNotes } from '@/hooks/podcasts/useEpisodes';
import { useEpisodeState } from '@/hooks/podcasts/useEpisodeState';
import { formatTimer } from '@/utils/formatDuration';
import { Artwork } from './Artwork';
import { EpisodeProgressBar } from './EpisodeProgressBar';
import { EpisodeSheetActions } from './EpisodeSheetActions';

function ChapterRows({ episode, canPlay }: { episode: Episode; canPlay: boolean }): ReactNode {
  const { playFrom } = useEpisodeActions(episode);
  return (
    <RowGroup>
      {episode.chapters.map(({ title, startS }, index) => (
        <ListRow
          key={index}
          label={title}
          value={formatTimer(startS)}
          trailing={null}
          onPress={canPlay ? () => playFrom(startS) : undefined}
        />
      ))}
    </RowGroup>
  );
}

function EpisodeNotes({ episode, canPlay }: { episode: EpisodeWithNotes; canPlay: boolean }): ReactNode {
  return (
    <>
      <Section title="Show notes">
        <AppText selectable tone={episode.showNotes ? 'primary' : 'secondary'} className="px-1">
          {episode.showNotes || 'This episode has no show notes.'}
        </AppText>
      </Section>
      {episode.chapters.length > 0 && (
        <Section title="Chapters">
          <ChapterRows episode={episode} canPlay={canPlay} />
        </Section>
      )}
    </>
  );
}

interface EpisodeSheetProps {
  /** Shown until the sheet's own query has loaded. */
  episode: EpisodeSummary;
  onClose: () => void;
}

export function EpisodeSheet({ episode: listedEpisode, onClose }: EpisodeSheetProps): ReactNode {
  const query = useEpisodeWithNotes(listedEpisode.id);
  const episode = query.data ?? listedEpisode;
  const state = useEpisodeState(episode);
  if (query.data === null) return null;

  return (
    <Sheet title={getSourceName(episode)} onClose={onClose}>
      <View className="flex-row items-center gap-3">
        <Artwork path={episode.artworkPath} size={72} />
        <View className="flex-1 gap-0.5">
          <AppText variant="overline" tone="secondary">
            {state.details}
          </AppText>
          <AppText variant="cardTitle">{episode.title}</AppText>
          <AppText variant="caption" tone={state.status.tone}>
            {state.status.text}
          </AppText>
        </View>
      </View>
      {state.status.progress && <EpisodeProgressBar {...state.status.progress} />}
      <EpisodeSheetActions episode={episode} state={state} />
      {episode.feedId !== null && (
        <QueryState query={query} errorTitle="Couldn't load the show notes" skeletonHeights={[96]}>
          {(loadedEpisode) =>
            loadedEpisode && <EpisodeNotes episode={loadedEpisode} canPlay={state.canPlay} />
          }
        </QueryState>
      )}
    </Sheet>
  );
}
