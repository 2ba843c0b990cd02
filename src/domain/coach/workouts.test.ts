import { createCoachContext, createCoachRun, TEST_DAY } from '@test/factories/coach';
import type { SessionType } from '../workout/types';
import type { CoachRun } from './types';
import { createWorkout, estimateDistanceM, getDurationScale, getWorkoutDurationS } from './workouts';

const context = createCoachContext();

function getDurationMin(type: SessionType, durationScale: number, runs: CoachRun[] = []) {
  return getWorkoutDurationS(createWorkout(type, durationScale, createCoachContext({ runs }))) / 60;
}

it('makes an easy run 30 min in zone 2', () => {
  expect(createWorkout('easy', 1, context).steps).toEqual([
    { kind: 'work', name: 'Easy run', durationS: 1800, hrZone: 2, minBpm: 114, maxBpm: 133 },
  ]);
});

it('puts 20 min of zone 4 between the warm-up and cool-down of a tempo run', () => {
  expect(createWorkout('tempo', 1, context).steps).toMatchObject([
    { kind: 'warm_up', durationS: 600, hrZone: 2 },
    { kind: 'work', durationS: 1200, hrZone: 4, minBpm: 152, maxBpm: 171 },
    { kind: 'cool_down', durationS: 600, hrZone: 2 },
  ]);
});

it.each([0.9, 1, 1.1])('keeps intervals at 5 × 2 min in zone 5 at a scale of %d', (durationScale) => {
  const { steps } = createWorkout('intervals', durationScale, context);

  expect(steps.filter((step) => step.kind === 'work')).toMatchObject(
    Array(5).fill({ durationS: 120, hrZone: 5 }),
  );
});

it.each([
  [30, 0.9],
  [35, 0.9],
  [45, 1],
  [52, 1.07],
  [65, 1.1],
])('gives a VO2 Max of %d a duration scale of %d', (value, expectedScale) => {
  expect(getDurationScale({ value, date: TEST_DAY })).toBeCloseTo(expectedScale);
});

it.each([
  ['easy', 33],
  ['tempo', 44],
  ['intervals', 44],
] as const)('scales %s by 1.1 to %d min', (type, expectedMin) => {
  expect(getDurationMin(type, 1.1)).toBe(expectedMin);
});

it.each([
  [20, 45],
  [60, 66],
  [120, 90],
])('follows a longest recent run of %d min with a long run of %d min', (longestMin, expectedMin) => {
  expect(getDurationMin('long', 1, [createCoachRun(200, { movingTimeS: longestMin * 60 })])).toBe(
    expectedMin,
  );
});

it('does not base a long run on a run of 28 days ago', () => {
  expect(getDurationMin('long', 1, [createCoachRun(28 * 24, { movingTimeS: 7200 })])).toBe(45);
});

it('estimates the distance from the speed of each zone', () => {
  expect(estimateDistanceM(createWorkout('tempo', 1, context), 3)).toBe(7500);
});
