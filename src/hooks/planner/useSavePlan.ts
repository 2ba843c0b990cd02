import type { Plan } from '@/domain/planner/plan';
import { showToast } from '@/store/toastStore';
import { useAction, type Action } from '../useAction';
import { useServices } from '../useServices';

/** Replaces the route `routeId`, or creates a route when it is null. */
export function useSavePlan(routeId: string | null): Action<{ plan: Plan; name: string }> {
  const { planner, playHaptic } = useServices();
  return useAction(async ({ plan, name }) => {
    await planner.savePlan(plan, { name, routeId });
    playHaptic('success');
    showToast('Route saved');
  }, "Couldn't save the route. Your plan is still here.");
}
