import { createCoachContext } from '@test/factories/coach';
import { TEST_ORIGIN } from '@test/factories/geo';
import type { SessionType } from '../workout/types';
import { getDefaultSessionType, measureHighIntensityS, type SessionEvidence } from './sessionType';
import { createWorkout } from './workouts';

const [intervals40Min, long45Min] = (['intervals', 'long'] as const).map((type) =>
  createWorkout(type, 1, createCoachContext()),
);

function createTracePoint(elapsedS: number, hr: number | null) {
  return { ...TEST_ORIGIN, ele: null, t: elapsedS * 1000, hr };
}

it.each<[string, SessionType, Partial<SessionEvidence>]>([
  ['30 min without other evidence', 'easy', {}],
  ['75 min, however hard,', 'long', { movingTimeS: 4500, highIntensityS: 3000 }],
  ["80% of the day's long plan", 'long', { movingTimeS: 2160, plannedWorkout: long45Min }],
  ["under 80% of the day's long plan", 'easy', { movingTimeS: 2159, plannedWorkout: long45Min }],
  ['half of the started intervals', 'intervals', { movingTimeS: 1200, startedWorkout: intervals40Min }],
  ['under half of the started intervals', 'easy', { movingTimeS: 1199, startedWorkout: intervals40Min }],
  ['10 min in zone 4', 'tempo', { highIntensityS: 600 }],
  ['under 10 min in zone 4', 'easy', { highIntensityS: 599 }],
  [
    "80% of the day's intervals without heart rate",
    'intervals',
    { movingTimeS: 1920, plannedWorkout: intervals40Min },
  ],
  [
    "the length of the day's intervals at a low heart rate",
    'easy',
    { movingTimeS: 2400, plannedWorkout: intervals40Min, highIntensityS: 0 },
  ],
])('classifies %s as %s', (_description, expectedType, overrides) => {
  const evidence = { movingTimeS: 1800, startedWorkout: null, plannedWorkout: null, highIntensityS: null };

  expect(getDefaultSessionType({ ...evidence, ...overrides })).toBe(expectedType);
});

describe('time in zone 4 or above', () => {
  it('adds the time after each reading from 80% of the maximum', () => {
    const segment = [151, 152, 180, 140, 140].map((hr, index) => createTracePoint(index * 10, hr));

    expect(measureHighIntensityS([segment], 190)).toBe(20);
  });

  it('leaves out a pause', () => {
    const trace = [[createTracePoint(0, 170)], [createTracePoint(900, 170)]];

    expect(measureHighIntensityS(trace, 190)).toBe(0);
  });

  it('counts at most a minute for one reading', () => {
    expect(measureHighIntensityS([[createTracePoint(0, 170), createTracePoint(900, 120)]], 190)).toBe(60);
  });

  it('is null without heart rate', () => {
    expect(measureHighIntensityS([[createTracePoint(0, null), createTracePoint(1, null)]], 190)).toBeNull();
  });
});
