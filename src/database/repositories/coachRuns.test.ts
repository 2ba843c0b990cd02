import { openCoachScenario } from '@test/coachScenario';
import { createNewRoute } from '@test/factories/routes';
import { createRun } from '@test/factories/runs';
import { TEST_START_TIME } from '@test/fakes/core/clock';
import { millisecondsInDay } from 'date-fns/constants';
import type { Run } from '@/domain/recording/types';
import { findPersonalBests, listCoachRuns } from './coachRuns';

async function openWithRuns(runs: Partial<Run>[]) {
  const { services, insertSavedRuns } = await openCoachScenario();
  await insertSavedRuns(runs);
  return services.database.queries;
}

it('loads only the requested days of 1,000 daily runs', async () => {
  const runs = Array.from({ length: 1000 }, (_, ageDays) => ({
    endedAt: TEST_START_TIME - ageDays * millisecondsInDay,
  }));
  const queries = await openWithRuns(runs);

  expect(await listCoachRuns(queries, TEST_START_TIME - 28 * millisecondsInDay)).toHaveLength(28);
});

it('finds the longest saved run, however old', async () => {
  const queries = await openWithRuns([
    { distanceM: 21_100, endedAt: TEST_START_TIME - 400 * millisecondsInDay },
    { distanceM: 30_000, state: 'ended' },
  ]);

  expect((await findPersonalBests(queries, createRun())).longestDistanceM).toBe(21_100);
});

it.each<[string, Partial<Run>]>([
  ['in the other direction', { isReversed: true }],
  ['that was not completed', { isRouteCompleted: false }],
  ['from when the route was shorter', { distanceM: 4000 }],
])('does not take a faster run %s as the best of a route', async (_description, overrides) => {
  const { services, insertSavedRuns } = await openCoachScenario();
  const route = await services.routes.createRoute(createNewRoute());
  const routeRun = { routeId: route.id, isRouteCompleted: true, movingTimeS: 1500 };
  await insertSavedRuns([routeRun, { ...routeRun, movingTimeS: 1200, ...overrides }]);

  const { routeBest } = await findPersonalBests(services.database.queries, createRun(routeRun));

  expect(routeBest?.movingTimeS).toBe(1500);
});
