import type { PlannerAdapters } from '@/ports/planner';

export function createPlannerFakes() {
  return {} satisfies PlannerAdapters;
}
