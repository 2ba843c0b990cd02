import { skipToken } from '@tanstack/react-query';
import { useLocalQuery } from '../useLocalQuery';
import { useServices } from '../useServices';

/** New artwork gets a new path, so the URI of a path never goes stale. */
export function useArtworkUri(path: string | null): string | undefined {
  const { fileStorage } = useServices().adapters;
  return useLocalQuery({
    queryKey: ['artwork', path],
    queryFn: path === null ? skipToken : () => fileStorage.getUri(path),
    topics: [],
  }).data;
}
