import { createCoachContext, createCoachRun, createDailyValue, createSamples } from '@test/factories/coach';
import { calculateReadiness, collectInputs, getReadinessBand } from './readiness';
import type { CoachContext } from './types';

function getInputs(overrides: Partial<CoachContext>) {
  return collectInputs(createCoachContext(overrides));
}

function getScore(overrides: Partial<CoachContext>) {
  return calculateReadiness(getInputs(overrides));
}

it('scores 50 without any input', () => {
  expect(getScore({})).toBe(50);
});

it('clamps the score at 0', () => {
  expect(getScore({ samples: createSamples({ hrv_sdnn: 30, resting_hr: 80, sleep_minutes: 200 }) })).toBe(0);
});

it.each([
  [34, 'rest'],
  [35, 'easy'],
  [54, 'easy'],
  [55, 'steady'],
  [74, 'steady'],
  [75, 'peak'],
])('puts a score of %d in the %s band', (score, expectedBand) => {
  expect(getReadinessBand(score)).toBe(expectedBand);
});

describe('HRV', () => {
  it.each([
    [60, 65],
    [59.9, 50],
    [54, 50],
    [53.9, 35],
  ])('of %d ms against a mean of 60 scores %d', (value, expectedScore) => {
    expect(getScore({ samples: createSamples({ hrv_sdnn: value }) })).toBe(expectedScore);
  });

  it('reaches a mean that floating point rounds up', () => {
    const samples = [0, 1, 2, 3].map((ageDays) => createDailyValue('hrv_sdnn', 50.2, ageDays));

    expect(getScore({ samples })).toBe(65);
  });

  it('has no baseline with two earlier days', () => {
    const samples = [0, 1, 2].map((ageDays) => createDailyValue('hrv_sdnn', 60, ageDays));

    expect(getInputs({ samples }).hrv).toMatchObject({ value: 60, baseline: null, contribution: 0 });
  });

  it('leaves the eighth day out of the baseline', () => {
    const samples = [...createSamples({ hrv_sdnn: 60 }), createDailyValue('hrv_sdnn', 200, 8)];

    expect(getInputs({ samples }).hrv?.baseline).toBe(60);
  });

  it('weights each day equally, whatever its sample count', () => {
    const samples = [...createSamples({ hrv_sdnn: 60 }), createDailyValue('hrv_sdnn', 74, 1)];

    expect(getInputs({ samples }).hrv?.baseline).toBe(61);
  });

  it('does not compare RMSSD with SDNN', () => {
    expect(getInputs({ samples: createSamples({ hrv_rmssd: 30 }) }).hrv?.baseline).toBeNull();
  });

  it('prefers the source that has a baseline', () => {
    const samples = [createDailyValue('hrv_sdnn', 20, 0, 'New ring'), ...createSamples({ hrv_sdnn: 62 })];

    expect(getInputs({ samples }).hrv).toMatchObject({ value: 62, baseline: 60 });
  });

  it('is missing without a value today', () => {
    expect(getInputs({ samples: createSamples() }).hrv).toBeNull();
  });
});

describe('resting heart rate', () => {
  it.each([
    [44, 50],
    [54.9, 50],
    [55, 40],
    [59, 40],
    [60, 30],
  ])('of %d bpm against a baseline of 50 scores %d', (value, expectedScore) => {
    expect(getScore({ samples: createSamples({ resting_hr: value }) })).toBe(expectedScore);
  });

  it("falls back to yesterday's value", () => {
    expect(getInputs({ samples: createSamples() }).restingHr?.date).toBe('2027-03-09');
  });

  it('is missing when the latest value is two days old', () => {
    expect(getInputs({ samples: [createDailyValue('resting_hr', 50, 2)] }).restingHr).toBeNull();
  });

  it('has a baseline that one high day does not move', () => {
    const samples = [...createSamples(), createDailyValue('resting_hr', 90, 8)];

    expect(getInputs({ samples }).restingHr?.baseline).toBe(50);
  });
});

describe('sleep', () => {
  it.each([
    [420, 60],
    [419.9, 50],
    [360, 50],
    [359, 35],
  ])('of %d min scores %d', (value, expectedScore) => {
    expect(getScore({ samples: createSamples({ sleep_minutes: value }) })).toBe(expectedScore);
  });

  it('is missing when only the night before last was recorded', () => {
    expect(getInputs({ samples: [createDailyValue('sleep_minutes', 480, 1)] }).sleep).toBeNull();
  });
});

it('subtracts 10 for each run that ended less than 48 h ago', () => {
  expect(getScore({ runs: [1, 47.9, 48].map((ageHours) => createCoachRun(ageHours)) })).toBe(30);
});

it.each([
  [90, 52],
  [91, undefined],
])('reads a VO2 Max that is %d days old as %s', (ageDays, expectedValue) => {
  expect(getInputs({ samples: [createDailyValue('vo2max', 52, ageDays)] }).vo2Max?.value).toBe(expectedValue);
});

it('ignores samples dated after today, as after travelling east across the date line', () => {
  expect(getInputs({ samples: [createDailyValue('sleep_minutes', 480, -1)] }).sleep).toBeNull();
});
