import type { UseQueryResult } from '@tanstack/react-query';
import type { BookmarkDetails } from '@/domain/bookmarks/bookmarkDetails';
import type { Bookmark } from '@/domain/bookmarks/types';
import { useAction, type Action } from '../useAction';
import { useLocalQuery } from '../useLocalQuery';
import { useServices } from '../useServices';

export function useRouteBookmarks(routeId: string): UseQueryResult<Bookmark[]> {
  const { routes } = useServices();
  return useLocalQuery({
    queryKey: ['bookmarks', 'route', routeId],
    queryFn: () => routes.listRouteBookmarks(routeId),
    topics: ['bookmarks'],
    // A route can have tens of thousands, which are too many to compare or to keep cached.
    structuralSharing: false,
    gcTime: 0,
  });
}

export function useRunBookmarks(runId: string): UseQueryResult<Bookmark[]> {
  const { routes } = useServices();
  return useLocalQuery({
    queryKey: ['bookmarks', 'run', runId],
    queryFn: () => routes.listRunBookmarks(runId),
    topics: ['bookmarks'],
  });
}

export function useUpdateBookmark(id: string): Action<BookmarkDetails> {
  const { routes } = useServices();
  return useAction(
    (details: BookmarkDetails) => routes.updateBookmark(id, details),
    "Couldn't save the bookmark.",
  );
}

export function useDeleteBookmark(id: string): Action {
  const { routes } = useServices();
  return useAction(() => routes.deleteBookmark(id), "Couldn't delete the bookmark.");
}
