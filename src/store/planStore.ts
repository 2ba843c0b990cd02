import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Plan } from '@/domain/planner/plan';
import type { PlanHistory } from '@/domain/planner/planHistory';

export function createPlanStore(plan: Plan): StoreApi<PlanHistory> {
  return createStore<PlanHistory>(() => ({ plan, undoStack: [] }));
}
