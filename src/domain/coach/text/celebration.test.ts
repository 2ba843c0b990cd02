import { createCoachContext, createCoachRun, createFinishedRun } from '@test/factories/coach';
import type { FinishedRun } from '../finishedRun';
import type { CoachRun } from '../types';
import { createWorkout } from '../workouts';
import { createCelebration } from './celebration';

const tempoWorkout = createWorkout('tempo', 1, createCoachContext());

const routeRun = {
  routeName: 'Park loop',
  isRouteCompleted: true,
  previousBests: {
    longestDistanceM: 15_000,
    routeBest: { startedAt: new Date(2027, 1, 3, 8).getTime(), movingTimeS: 2442 },
  },
};

function celebrateRun(overrides: Partial<FinishedRun>, previousRuns: CoachRun[] = []) {
  const run = createFinishedRun(overrides);
  return createCelebration(run, createCoachContext({ runs: [...previousRuns, run] }));
}

it('celebrates the first run', () => {
  expect(celebrateRun({ previousBests: { longestDistanceM: null, routeBest: null } }).kind).toBe('first_run');
});

it('celebrates the longest run with its margin', () => {
  expect(celebrateRun({ distanceM: 16_200 }).detail).toBe('16.2 km beats your previous best by 1.2 km.');
});

it('does not take GPS error for the longest run', () => {
  expect(celebrateRun({ distanceM: 15_080 }).kind).toBe('run_finished');
});

it('celebrates the fastest run of a route', () => {
  expect(celebrateRun(routeRun)).toMatchObject({
    headline: 'Fastest Park loop yet!',
    detail: '42 seconds quicker than on 3 Feb.',
  });
});

it('leaves a long route name out of the headline', () => {
  expect(celebrateRun({ ...routeRun, routeName: 'x'.repeat(60) }).headline).toBe('Your best on this route!');
});

it('sets no record on a route that was not completed', () => {
  expect(celebrateRun({ ...routeRun, isRouteCompleted: false }).kind).toBe('run_finished');
});

it('celebrates a completed plan', () => {
  expect(celebrateRun({ startedWorkout: tempoWorkout, sessionType: 'tempo' }).kind).toBe('plan_completed');
});

it('does not call a plan completed after a run of another type', () => {
  expect(celebrateRun({ plannedWorkout: tempoWorkout, sessionType: 'easy' }).kind).toBe('run_finished');
});

it('does not call a plan completed after a run that was cut short', () => {
  expect(celebrateRun({ startedWorkout: tempoWorkout, sessionType: 'tempo', movingTimeS: 1500 }).kind).toBe(
    'run_finished',
  );
});

it('adds up the runs since Monday', () => {
  const [mondayRun, sundayRun] = [createCoachRun(48), createCoachRun(72)];

  expect(celebrateRun({}, [mondayRun, sundayRun]).headline).toBe('14.0 km this week!');
});

it('claims nothing for a run of under a minute', () => {
  expect(celebrateRun({ ...routeRun, movingTimeS: 20 }).headline).toBe('Short and sweet');
});
