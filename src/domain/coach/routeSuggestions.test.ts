import { suggestRoutes } from './routeSuggestions';

function getSuggestedDistances(routeDistancesM: number[], distanceM: number) {
  const routes = routeDistancesM.map((routeDistanceM) => ({ distanceM: routeDistanceM }));
  return suggestRoutes(routes, distanceM).map((route) => route.distanceM);
}

it('suggests only routes within 25% of the distance', () => {
  expect(getSuggestedDistances([5900, 6000, 10_000, 10_100], 8000)).toEqual([6000, 10_000]);
});

it('suggests the three closest routes, the closest first', () => {
  expect(getSuggestedDistances([7000, 8300, 7900, 8500], 8000)).toEqual([7900, 8300, 8500]);
});
