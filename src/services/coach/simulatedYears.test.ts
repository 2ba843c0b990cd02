import { getTestTime, openCoachScenario } from '@test/coachScenario';
import { createRun } from '@test/factories/runs';
import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';
import { insertActiveMessage } from '@/database/repositories/coachMessages';
import { insertRun } from '@/database/repositories/runs';
import { coachMessages } from '@/database/schema/coachMessages';
import { createPostRunAdvice } from '@/domain/coach/advice';
import type { CoachMessage } from '@/domain/coach/types';
import type { HealthSampleKind } from '@/domain/health/types';
import type { Run } from '@/domain/recording/types';
import { SESSION_TYPES } from '@/domain/workout/types';
import { addDaysToKey, getDayKey, getDayStart } from '@/utils/dayKey';
import type { Services } from '..';
import { loadCoachContext } from './coachContext';
import { loadFinishedRun } from './postRun';

const SEED = 20270310;
const DAY_COUNT = 3 * 365;
/** The fake health store keeps about ten days, which is enough for both baselines. */
const MAX_SAMPLE_COUNT = 40;
const HARD_TYPES = ['tempo', 'intervals'];

const createOptionalInteger = (min: number, max: number) => fc.option(fc.integer({ min, max }), { freq: 8 });

const runArbitrary = fc.record({
  movingTimeS: fc.integer({ min: 20, max: 9600 }),
  elevationGainM: createOptionalInteger(0, 400),
  sessionType: fc.constantFrom(...SESSION_TYPES),
});

const dayArbitrary = fc.record({
  values: fc.record({
    hrv_sdnn: createOptionalInteger(45, 75),
    resting_hr: createOptionalInteger(46, 60),
    sleep_minutes: createOptionalInteger(300, 560),
    vo2max: createOptionalInteger(30, 60),
  }),
  runs: fc.oneof(
    { weight: 3, arbitrary: fc.constant([]) },
    { weight: 2, arbitrary: fc.array(runArbitrary, { maxLength: 2 }) },
  ),
});

/** Does what Save does, for a `run` that was not recorded from fixes. */
async function saveGeneratedRun(services: Services, run: Run) {
  const context = await loadCoachContext(services, services.health);
  await services.database.runTransaction(async (transaction) => {
    const finishedRun = await loadFinishedRun(transaction, { run, trace: [] }, context);
    const advice = createPostRunAdvice(context, { ...finishedRun, sessionType: run.sessionType! });
    await insertRun(transaction, run);
    await insertActiveMessage(transaction, services.adapters.createId(), advice);
  });
}

let messages: CoachMessage[];
let savedRuns: Run[];

beforeAll(async () => {
  const { coach, fakes, services } = await openCoachScenario([]);
  const days = fc.sample(dayArbitrary, { seed: SEED, numRuns: DAY_COUNT, unbiased: true });
  for (const [dayIndex, { values, runs }] of days.entries()) {
    fakes.clock.setTime(getTestTime(dayIndex, 7));
    const date = getDayKey(fakes.clock.now());
    const samples = Object.entries(values).flatMap(([kind, value]) =>
      value === null ? [] : { kind: kind as HealthSampleKind, value, date, source: 'Watch' },
    );
    fakes.healthSource.samples = [...fakes.healthSource.samples, ...samples].slice(-MAX_SAMPLE_COUNT);
    await coach.getTodayMessage();
    for (const [runIndex, run] of runs.entries()) {
      fakes.clock.setTime(getTestTime(dayIndex, 9 + 12 * runIndex));
      await saveGeneratedRun(
        services,
        createRun({ ...run, endedAt: fakes.clock.now(), distanceM: run.movingTimeS * 3 }),
      );
    }
  }
  messages = await services.database.queries.select().from(coachMessages);
  savedRuns = await services.run.listRuns();
}, 180_000);

function countHardSessionsBefore({ kind, createdAt, dayKey }: CoachMessage) {
  const planTime = kind === 'morning' ? createdAt : getDayStart(addDaysToKey(dayKey, 1));
  return savedRuns.filter(
    ({ sessionType, endedAt }) =>
      HARD_TYPES.includes(sessionType!) &&
      endedAt! <= createdAt &&
      planTime - endedAt! < 7 * millisecondsInDay,
  ).length;
}

function getFullText({ headline, body, tips, achievement }: CoachMessage) {
  return [headline, body, achievement?.detail, ...tips.map((tip) => tip.text)].join('\n');
}

it('reaches every plan', () => {
  expect(new Set(messages.map(({ plan }) => plan))).toEqual(new Set(['rest', ...SESSION_TYPES]));
});

it('has exactly one active message for each day', () => {
  const activeDayKeys = messages.filter(({ isActive }) => isActive).map(({ dayKey }) => dayKey);

  expect(activeDayKeys.sort()).toEqual(
    Array.from({ length: DAY_COUNT }, (_, index) => getDayKey(getTestTime(index, 7))),
  );
});

it('always plans rest or a specific run', () => {
  const vagueMessages = messages.filter(
    ({ plan, workout, durationMin, distanceM, hrZone }) =>
      plan !== 'rest' && !(workout?.type === plan && Number.isInteger(durationMin) && distanceM && hrZone),
  );

  expect(vagueMessages).toEqual([]);
});

it('never plans a third hard session in 7 days', () => {
  const hardPlans = messages.filter(({ plan }) => HARD_TYPES.includes(plan));

  expect(hardPlans.filter((message) => countHardSessionsBefore(message) >= 2)).toEqual([]);
});

it('always gives 2 to 4 tips after a run', () => {
  const tipCounts = messages.filter(({ kind }) => kind === 'post_run').map(({ tips }) => tips.length);

  expect(new Set(tipCounts)).toEqual(new Set([2, 3, 4]));
});

it.each([
  ['hrv', /HRV/],
  ['restingHr', /resting heart rate/],
  ['sleep', /slept|\d[hm] of sleep/],
] as const)('never mentions %s when it is missing', (input, pattern) => {
  const texts = messages.filter(({ inputs }) => inputs[input] === null).map(getFullText);

  expect(texts.filter((text) => pattern.test(text))).toEqual([]);
});

it('never leaves a gap in a sentence', () => {
  const gapPattern = /undefined|null|NaN| [.,]| {2}|^[a-z,. ]/m;

  expect(messages.map(getFullText).filter((text) => gapPattern.test(text))).toEqual([]);
});
