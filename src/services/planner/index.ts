import type { Plan } from '@/domain/planner/plan';
import type { Unsubscribe } from '@/utils/emitter';
import type { CoreServices, Lifecycle } from '../core';
import type { MapServices } from '../maps';
import type { RouteServices } from '../routes';
import { createPlanLine } from '@/domain/planner/planLine';
import { createPlaceFinder, type PlaceFinder } from './placeFinder';
import { createPlanSession, type PlanSession } from './planSession';
import { createTrackSource } from './trackSource';

export interface PlannerServices extends Lifecycle, PlaceFinder {
  /** Each session has its own snapper, so the path graph is released with the screen. */
  createSession(initialPlan: Plan): PlanSession;
  /** Replaces the route `routeId`, or creates a route when it is null. */
  savePlan(plan: Plan, details: { name: string; routeId: string | null }): Promise<void>;
}

export function createPlannerServices(
  { adapters, database, dataChanges }: CoreServices,
  { maps, routes }: { maps: MapServices; routes: RouteServices },
): PlannerServices {
  const { loadTracks, clearCache } = createTrackSource(database.queries);
  let unsubscribe: Unsubscribe | undefined;

  return {
    ...createPlaceFinder(adapters.placeSearch, maps),
    createSession(initialPlan) {
      const snapper = adapters.createPathSnapper({ loadWayCells: maps.loadWayCells, loadTracks });
      return createPlanSession(snapper, initialPlan);
    },
    async savePlan(plan, { name, routeId }) {
      const route = { name, ...createPlanLine(plan) };
      if (routeId === null) await routes.createRoute({ ...route, source: 'planned' });
      else await routes.updateRoute(routeId, route);
    },
    async start() {
      unsubscribe = dataChanges.subscribe((topics) => {
        if (topics.includes('routes') || topics.includes('runs')) clearCache();
      });
    },
    async stop() {
      unsubscribe?.();
      clearCache();
      await adapters.placeSearch.close();
    },
  };
}
