import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { DataTopic } from '@/services/core/dataChanges';

/** A query that reloads whenever a service reports a write to one of `topics`. */
export function useLocalQuery<Data>({
  topics,
  ...options
}: UseQueryOptions<Data> & { topics: readonly DataTopic[] }): UseQueryResult<Data> {
  return useQuery({ ...options, meta: { topics } });
}
