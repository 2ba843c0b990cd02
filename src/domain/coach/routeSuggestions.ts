import type { RouteSummary } from '../routes/types';

const MAX_DEVIATION_FRACTION = 0.25;
const MAX_SUGGESTION_COUNT = 3;

/** Returns the `routes` whose length is close to `distanceM`, the closest first. */
export function suggestRoutes<Route extends Pick<RouteSummary, 'distanceM'>>(
  routes: readonly Route[],
  distanceM: number,
): Route[] {
  const getDeviationM = (route: Route): number => Math.abs(route.distanceM - distanceM);
  return routes
    .filter((route) => getDeviationM(route) <= distanceM * MAX_DEVIATION_FRACTION)
    .sort((first, second) => getDeviationM(first) - getDeviationM(second))
    .slice(0, MAX_SUGGESTION_COUNT);
}
