import type { UseQueryResult } from '@tanstack/react-query';
import type { Run, Trace } from '@/domain/recording/types';
import { useLocalQuery } from '../useLocalQuery';
import { useServices } from '../useServices';

/** Latest first, without traces. */
export function useSavedRuns(): UseQueryResult<Run[]> {
  const { run } = useServices();
  return useLocalQuery({ queryKey: ['runs'], queryFn: () => run.listRuns(), topics: ['runs'] });
}

/** Its data is null for a deleted run. */
export function useSavedRun(id: string): UseQueryResult<Run | null> {
  const { run } = useServices();
  return useLocalQuery({ queryKey: ['runs', id], queryFn: () => run.getRun(id), topics: ['runs'] });
}

export function useSavedTrace(id: string): UseQueryResult<Trace> {
  const { run } = useServices();
  return useLocalQuery({
    queryKey: ['trace', id],
    queryFn: () => run.getTrace(id),
    // A saved trace never changes, and it is too large to keep cached.
    topics: [],
    gcTime: 0,
  });
}
