import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Episode, EpisodeSearch, EpisodeSummary } from '@/domain/podcasts/types';
import { EPISODE_PAGE_SIZE } from '@/services/podcasts/episodeService';
import { useLocalQuery } from '../useLocalQuery';
import { useServices } from '../useServices';

export interface EpisodeWithNotes extends Episode {
  showNotes: string;
}

/** Episodes that are stored between the loading of two pages shift the offsets, so a page can repeat rows. */
function flattenPages({ pages }: InfiniteData<EpisodeSummary[]>): EpisodeSummary[] {
  return [...new Map(pages.flat().map((episode) => [episode.id, episode])).values()];
}

export function useEpisodeSearch(search: EpisodeSearch): UseInfiniteQueryResult<EpisodeSummary[]> {
  const { podcasts } = useServices();
  return useInfiniteQuery({
    queryKey: ['episodeSearch', search],
    queryFn: ({ pageParam }) => podcasts.searchEpisodes(search, pageParam),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) => (lastPage.length < EPISODE_PAGE_SIZE ? null : pages.length),
    select: flattenPages,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { topics: ['episodes'] },
  });
}

export function useEpisodeWithNotes(episodeId: string): UseQueryResult<EpisodeWithNotes | null> {
  const { podcasts } = useServices();
  return useLocalQuery({
    queryKey: ['episodeWithNotes', episodeId],
    async queryFn() {
      const episode = await podcasts.getEpisode(episodeId);
      return episode && { ...episode, showNotes: await podcasts.getShowNotes(episodeId) };
    },
    topics: ['episodes'],
  });
}
