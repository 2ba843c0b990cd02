import { createCoachContext, createFinishedRun, createSamples } from '@test/factories/coach';
import type { FinishedRun } from '../finishedRun';
import { collectInputs } from '../readiness';
import type { CoachContext } from '../types';
import { createRecoveryTips } from './recoveryTips';

function getTipsByTopic(run: Partial<FinishedRun>, contextOverrides: Partial<CoachContext> = {}) {
  const context = createCoachContext(contextOverrides);
  const tips = createRecoveryTips(createFinishedRun(run), collectInputs(context), context);
  return Object.fromEntries(tips.map(({ topic, text }) => [topic, text]));
}

it('gives two tips after a short afternoon jog', () => {
  const tips = getTipsByTopic({ movingTimeS: 600, endedAt: new Date(2027, 2, 10, 15).getTime() });

  expect(Object.keys(tips)).toEqual(['drink', 'sleep']);
});

it('gives four tips after a long, hard and hilly run', () => {
  const tips = getTipsByTopic({ movingTimeS: 7200, highIntensityS: 1800, elevationGainM: 600 });

  expect(Object.keys(tips)).toHaveLength(4);
});

it('scales the drink with the duration', () => {
  expect(getTipsByTopic({ movingTimeS: 3600 }).drink).toContain('600 ml');
});

it('names the time at high intensity', () => {
  expect(getTipsByTopic({ highIntensityS: 1080 }).walk).toContain('18 min in zone 4');
});

it('names no zone after a hard session without heart rate', () => {
  expect(getTipsByTopic({ sessionType: 'tempo' }).walk).toMatch(/^That was hard work/);
});

it("names the climb in the runner's units", () => {
  expect(getTipsByTopic({ elevationGainM: 305 }, { units: 'mi' }).climb).toContain('1,001 ft');
});

it('advises a meal after a hard and hilly marathon', () => {
  expect(getTipsByTopic({ movingTimeS: 14_400, highIntensityS: 5000, elevationGainM: 600 }).food).toContain(
    'full meal',
  );
});

it('names a short night', () => {
  expect(getTipsByTopic({}, { samples: createSamples({ sleep_minutes: 320 }) }).sleep).toContain('5h 20m');
});

it('advises winding down after a late run', () => {
  expect(getTipsByTopic({ endedAt: new Date(2027, 2, 10, 21).getTime() }).sleep).toContain('wind down');
});

it('advises breakfast after an easy morning run', () => {
  expect(getTipsByTopic({}).food).toContain('breakfast');
});
