import type { UseQueryResult } from '@tanstack/react-query';
import type { Run, Trace } from '@/domain/recording/types';
import type { Route } from '@/domain/routes/types';
import { requestConfirmation } from '@/store/dialogStore';
import { showToast } from '@/store/toastStore';
import { useAction, type Action } from '../useAction';
import { navigateBack } from '../useBackNavigation';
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

export function useExportRunGpx(id: string): Action {
  const { run } = useServices();
  return useAction(() => run.exportRunGpx(id), "Couldn't export the run.");
}

/** The action's input is the name of the route. */
export function useSaveRunAsRoute(id: string): Action<string, Route> {
  const { run } = useServices();
  return useAction((name: string) => run.saveRunAsRoute(id, name), "Couldn't save the route.");
}

/** Asks for confirmation, deletes the run and leaves its screen. */
export function useDeleteRun(id: string): Action {
  const { run } = useServices();
  return useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this run?',
      message: 'Its track and splits are removed for good. Bookmarks on a route stay on that route.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await run.deleteRun(id);
    navigateBack();
    showToast('Run deleted');
  }, "Couldn't delete the run.");
}
