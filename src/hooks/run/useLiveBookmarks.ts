import type { Bookmark } from '@/domain/bookmarks/types';
import type { RunSnapshot } from '@/store/activeRunStore';
import { useLocalQuery } from '../useLocalQuery';
import { useServices } from '../useServices';

/** The bookmarks on the live map. A route's bookmarks include those added during this run. */
export function useLiveBookmarks({ id, route }: Pick<RunSnapshot, 'id' | 'route'>): Bookmark[] | undefined {
  const { routes } = useServices();
  return useLocalQuery({
    queryKey: ['bookmarks', 'live', id],
    queryFn: () => (route ? routes.listRouteBookmarks(route.id) : routes.listRunBookmarks(id)),
    topics: ['bookmarks'],
    structuralSharing: false,
    gcTime: 0,
  }).data;
}
