import type { Run } from '../recording/types';
import type { RouteSummary } from '../routes/types';

/** Orders routes by when they were last run or, if that is later, added. */
export function sortRoutesByLastUse<Route extends Pick<RouteSummary, 'id' | 'createdAt'>>(
  routes: readonly Route[],
  runs: readonly Pick<Run, 'routeId' | 'startedAt'>[],
): Route[] {
  const lastRunTimes = new Map<string | null, number>();
  for (const { routeId, startedAt } of runs) {
    lastRunTimes.set(routeId, Math.max(startedAt, lastRunTimes.get(routeId) ?? 0));
  }
  const getLastUse = (route: Route): number => Math.max(route.createdAt, lastRunTimes.get(route.id) ?? 0);
  return [...routes].sort((a, b) => getLastUse(b) - getLastUse(a));
}
