import type { PlannerAdapters } from '@/ports/planner';

export function createPlannerAdapters(): PlannerAdapters {
  return {};
}
