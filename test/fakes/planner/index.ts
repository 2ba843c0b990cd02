import { createGraphPathSnapper } from '@/adapters/planner/graphPathSnapper';
import type { PlannerAdapters } from '@/ports/planner';
import { FakePlaceSearch } from './placeSearch';

/** The real snapper uses no device library, so tests run it too. */
export function createPlannerFakes() {
  return {
    placeSearch: new FakePlaceSearch(),
    createPathSnapper: createGraphPathSnapper,
  } satisfies PlannerAdapters;
}
