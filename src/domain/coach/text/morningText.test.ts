import {
  createCoachContext,
  createCoachRun,
  createDailyValue,
  createSamples,
  RECOVERED_VALUES,
  STEADY_VALUES,
  TIRED_VALUES,
} from '@test/factories/coach';
import { createMorningAdvice } from '../advice';
import type { CoachContext } from '../types';

function getBody(overrides: Partial<CoachContext>) {
  return createMorningAdvice(createCoachContext(overrides)).body;
}

it("names the runner's own numbers", () => {
  expect(getBody({ samples: createSamples(RECOVERED_VALUES) })).toMatch(/66 ms.*average of 60.*7h 40m/);
});

it('starts a rest day with the largest penalty', () => {
  expect(getBody({ samples: createSamples(TIRED_VALUES) })).toMatch(
    /^Your resting heart rate is 11 beats above your usual 50/,
  );
});

it('acknowledges a good input that was outweighed', () => {
  expect(getBody({ samples: createSamples({ hrv_sdnn: 40, sleep_minutes: 480 }) })).toMatch(
    /8h.*, but your HRV/,
  );
});

it("says so when the resting heart rate is yesterday's", () => {
  const samples = [61, 50, 50, 50].map((value, index) => createDailyValue('resting_hr', value, index + 1));

  expect(getBody({ samples })).toMatch(/^Yesterday's resting heart rate was 11 beats above/);
});

it('does not call an HRV higher than an average that rounds to the same number', () => {
  expect(getBody({ samples: createSamples({ hrv_sdnn: 60.2 }) })).toContain(
    'holding at your weekly average of 60 ms',
  );
});

it('says that a long run is due', () => {
  expect(getBody({ samples: createSamples(STEADY_VALUES) })).toMatch(/long.*in the last seven days/);
});

it('names the hard-session limit when it decides the plan', () => {
  const runs = [60, 120].map((ageHours) => createCoachRun(ageHours, { sessionType: 'tempo' }));

  expect(getBody({ samples: createSamples(RECOVERED_VALUES), runs })).toContain(
    'two hard sessions in seven days',
  );
});

it("names the run behind the recovery limit in the runner's units", () => {
  const runs = [createCoachRun(18, { distanceM: 42_195, movingTimeS: 13_800 })];

  expect(getBody({ samples: createSamples(RECOVERED_VALUES), runs, units: 'mi' })).toContain(
    '26.2 mi in 3h 50m yesterday',
  );
});

it('does not contradict a score that agrees with the recovery limit', () => {
  expect(getBody({ runs: [createCoachRun(18, { distanceM: 42_195 })] })).not.toContain('Whatever the score');
});

it('names a very long run once on a rest day', () => {
  const runs = [createCoachRun(18, { distanceM: 42_195 })];

  expect(getBody({ samples: createSamples(TIRED_VALUES), runs })).toContain(
    'and it shows. Your resting heart rate is 11 beats above your usual 50. You have earned',
  );
});

it('explains the plan from run history without health data', () => {
  expect(getBody({ runs: [createCoachRun(72)] })).toMatch(/^Your last run was three days ago/);
});

it('words the same plan differently on each of two consecutive days of a year', () => {
  const advices = Array.from({ length: 365 }, (_, dayIndex) =>
    createMorningAdvice(createCoachContext({ now: new Date(2027, 0, 1 + dayIndex, 7).getTime() })),
  );

  const repetitions = advices
    .slice(1)
    .filter(
      ({ headline, body }, index) => headline === advices[index].headline || body === advices[index].body,
    );

  expect(repetitions).toEqual([]);
});

it('words the same plan identically at any hour of one day', () => {
  expect(getBody({ now: new Date(2027, 2, 10, 23).getTime() })).toBe(getBody({}));
});
