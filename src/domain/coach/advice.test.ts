import {
  createCoachContext,
  createCoachRun,
  createFinishedRun,
  createSamples,
  RECOVERED_VALUES,
  TIRED_VALUES,
} from '@test/factories/coach';
import { createMorningAdvice, createPostRunAdvice } from './advice';

const samples = createSamples(RECOVERED_VALUES);

it('gives rest no workout', () => {
  const advice = createMorningAdvice(createCoachContext({ samples: createSamples(TIRED_VALUES) }));

  expect(advice).toMatchObject({
    readinessScore: 30,
    plan: 'rest',
    workout: null,
    durationMin: null,
    hrZone: null,
  });
});

it('targets the zone of the main part of a workout', () => {
  expect(createMorningAdvice(createCoachContext({ samples }))).toMatchObject({
    plan: 'intervals',
    durationMin: 40,
    hrZone: 5,
  });
});

it('estimates the distance from recent runs', () => {
  const runs = [createCoachRun(100, { distanceM: 10_000, movingTimeS: 2500 })];

  expect(createMorningAdvice(createCoachContext({ runs })).distanceM).toBe(6900);
});

it.each([
  [[], 'easy'],
  [[20], 'easy'],
  [[20, 40], 'rest'],
])('without health data, follows runs that ended %j hours ago with %s', (agesHours, expectedPlan) => {
  const runs = agesHours.map((ageHours) => createCoachRun(ageHours));

  expect(createMorningAdvice(createCoachContext({ runs })).plan).toBe(expectedPlan);
});

describe('after a run', () => {
  it('counts that run in the score', () => {
    expect(createPostRunAdvice(createCoachContext({ samples }), createFinishedRun()).readinessScore).toBe(65);
  });

  it('counts that run towards the hard-session limit', () => {
    const runs = [createCoachRun(72, { sessionType: 'tempo' }), createCoachRun(96, { sessionType: 'long' })];

    const advice = createPostRunAdvice(
      createCoachContext({ samples, runs }),
      createFinishedRun({ sessionType: 'intervals' }),
    );

    expect(advice.plan).toBe('easy');
  });

  it('plans the long run that becomes due by tomorrow', () => {
    const runs = [createCoachRun(160, { sessionType: 'long' })];

    expect(createPostRunAdvice(createCoachContext({ samples, runs }), createFinishedRun()).plan).toBe('long');
  });

  it('plans at most an easy run after a marathon', () => {
    const marathon = createFinishedRun({ distanceM: 42_195, movingTimeS: 13_800, sessionType: 'long' });

    expect(createPostRunAdvice(createCoachContext({ samples }), marathon).plan).toBe('easy');
  });
});
