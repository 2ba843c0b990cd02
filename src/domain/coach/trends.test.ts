import {
  createCoachContext,
  createCoachRun,
  createDailyValue,
  createSamples,
  TEST_DAY,
} from '@test/factories/coach';
import { createMorningAdvice } from './advice';
import { createInputTrend, createReadinessTrend } from './trends';

it('covers today and the 27 days before it', () => {
  const samples = [0, 27, 28].map((ageDays) => createDailyValue('sleep_minutes', 400, ageDays));

  const { values } = createInputTrend('sleep', createCoachContext({ samples }));

  expect(values.map(({ date }) => date)).toEqual(['2027-02-11', '2027-03-10']);
});

it('draws HRV against the baseline that the score uses', () => {
  const context = createCoachContext({ samples: createSamples({ hrv_sdnn: 90 }) });

  expect(createInputTrend('hrv', context).baseline).toBe(60);
});

it('adds up the runs of one day', () => {
  const context = createCoachContext({ runs: [createCoachRun(12), createCoachRun(22)] });

  expect(createInputTrend('runs', context).values).toEqual([{ date: '2027-03-09', value: 14_000 }]);
});

it("charts the score of a day's first message", () => {
  const morningMessage = { ...createMorningAdvice(createCoachContext()), id: 'morning' };
  const postRunMessage = { ...morningMessage, id: 'post-run', readinessScore: 40 };

  const { values } = createReadinessTrend([postRunMessage, morningMessage], TEST_DAY);

  expect(values).toEqual([{ date: TEST_DAY, value: 50 }]);
});
