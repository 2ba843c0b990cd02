import { createCoachRun } from '@test/factories/coach';
import { TEST_START_TIME } from '@test/fakes/core/clock';
import { selectPlan } from './planSelection';
import type { CoachRun } from './types';

const longRun = createCoachRun(100, { sessionType: 'long' });
const tempoRun = createCoachRun(60, { sessionType: 'tempo' });
const intervalRun = createCoachRun(167, { sessionType: 'intervals' });

function getDecision(score: number, runs: CoachRun[]) {
  return selectPlan(score, runs, TEST_START_TIME);
}

it.each([
  [30, 'rest'],
  [35, 'easy'],
  [55, 'tempo'],
  [75, 'intervals'],
])('plans a score of %d as %s', (score, expectedPlan) => {
  expect(getDecision(score, [longRun])).toEqual({ plan: expectedPlan, reason: 'readiness' });
});

it('plans a long run instead of tempo when the last one was 7 days ago', () => {
  expect(getDecision(60, [createCoachRun(168, { sessionType: 'long' })]).plan).toBe('long');
});

describe('after two hard sessions in 7 days', () => {
  it('plans a long run when none was done', () => {
    expect(getDecision(75, [tempoRun, intervalRun])).toMatchObject({
      plan: 'long',
      reason: 'hard_session_limit',
    });
  });

  it('plans an easy run when the long run is done', () => {
    expect(getDecision(75, [tempoRun, intervalRun, longRun]).plan).toBe('easy');
  });

  it('allows the next one once the first is 7 days old', () => {
    expect(getDecision(75, [tempoRun, createCoachRun(168, { sessionType: 'tempo' })]).plan).toBe('intervals');
  });
});

describe('recovery limit', () => {
  it.each([{ movingTimeS: 150 * 60 }, { distanceM: 30_000 }])(
    'plans an easy run after a run with %j',
    (effort) => {
      expect(getDecision(65, [createCoachRun(20, effort)])).toMatchObject({
        plan: 'easy',
        reason: 'recovery_limit',
      });
    },
  );

  it('does not turn rest into a run', () => {
    expect(getDecision(25, [createCoachRun(20, { distanceM: 42_195 })]).plan).toBe('rest');
  });

  it('ends after 48 h', () => {
    expect(getDecision(75, [createCoachRun(48, { distanceM: 42_195 })]).plan).toBe('intervals');
  });
});
