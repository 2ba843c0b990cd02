import type { RunSnapshot } from '@/store/activeRunStore';
import { useServices, useServiceStore } from '../useServices';

/** Selects from the run in progress, which is null between runs. `selector` must return a stable value. */
export function useActiveRun<Selection>(selector: (run: RunSnapshot | null) => Selection): Selection {
  return useServiceStore(useServices().run.store, (state) => selector(state.run));
}

export function useRunStatus(): RunSnapshot['status'] | null {
  return useActiveRun((run) => run?.status ?? null);
}
