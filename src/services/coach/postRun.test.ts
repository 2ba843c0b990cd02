import { getTestTime, openCoachScenario } from '@test/coachScenario';
import { TEST_DAY } from '@test/factories/coach';
import { TEST_START_TIME } from '@test/fakes/core/clock';

it('stores nothing for a preview', async () => {
  const { coach, finishRun } = await openCoachScenario();
  await finishRun();

  await coach.previewPostRun();

  expect(await coach.listMessages()).toEqual([]);
});

it("makes the previewed message today's on Save", async () => {
  const { coach, finishRun } = await openCoachScenario();
  await coach.getTodayMessage();
  await finishRun();
  const { message, run } = await coach.previewPostRun();

  await coach.saveRun();

  expect(await coach.getTodayMessage()).toMatchObject({ ...message, kind: 'post_run', basisRunId: run.id });
});

it('keeps the morning message after Discard', async () => {
  const { coach, services, finishRun } = await openCoachScenario();
  const morningMessage = await coach.getTodayMessage();
  await finishRun();
  await coach.previewPostRun();

  await services.run.discardRun();

  expect(await coach.getTodayMessage()).toEqual(morningMessage);
});

it('stores one message for a double tap on Save', async () => {
  const { coach, finishRun } = await openCoachScenario();
  await finishRun();

  await Promise.all([coach.saveRun(), coach.saveRun()]);

  expect(await coach.listMessages()).toHaveLength(1);
});

it('replaces the message after each of two runs in a day and keeps all three in the history', async () => {
  const { coach, finishRun } = await openCoachScenario();
  await coach.getTodayMessage();
  await finishRun();
  await coach.saveRun();

  await finishRun();
  await coach.saveRun();

  const { id } = await coach.getTodayMessage();
  expect(await coach.listMessages()).toMatchObject([
    { kind: 'post_run', readinessScore: 55, id },
    { kind: 'post_run', readinessScore: 65 },
    { kind: 'morning', readinessScore: 75 },
  ]);
});

it('gives the message of a run that is saved after midnight to the new day', async () => {
  const { coach, fakes, finishRun } = await openCoachScenario();
  await coach.getTodayMessage();
  fakes.clock.setTime(getTestTime(0, 23, 55));
  await finishRun();
  await coach.previewPostRun();

  fakes.clock.setTime(getTestTime(1, 0, 3));
  await coach.saveRun();

  expect(await coach.listMessages()).toMatchObject([
    { kind: 'post_run', dayKey: '2027-03-11' },
    { kind: 'morning', dayKey: TEST_DAY },
  ]);
});

it('keeps the run unsaved and the morning message active when the message cannot be written', async () => {
  const { coach, fakes, services, finishRun } = await openCoachScenario();
  const morningMessage = await coach.getTodayMessage();
  await finishRun();
  fakes.sqlConnection.failurePattern = /insert into "coach_messages"/;

  await expect(coach.saveRun()).rejects.toThrow();

  expect(await services.run.listRuns()).toEqual([]);
  expect(await coach.getTodayMessage()).toEqual(morningMessage);
});

it('saves the session type that the runner selected', async () => {
  const { coach, services, finishRun } = await openCoachScenario();
  await finishRun();

  await coach.saveRun('intervals');

  expect(await services.run.listRuns()).toMatchObject([{ sessionType: 'intervals' }]);
});

it("classifies a run without a sensor by the health store's heart rate", async () => {
  const { coach, fakes, finishRun } = await openCoachScenario();
  fakes.healthSource.heartRates = Array.from({ length: 180 }, (_, index) => ({
    timestamp: TEST_START_TIME + index * 5000,
    bpm: 165,
  }));

  await finishRun(900);

  expect((await coach.previewPostRun()).sessionType).toBe('tempo');
});

it('keeps the message when its run is deleted', async () => {
  const { coach, services, finishRun } = await openCoachScenario();
  await finishRun();
  await coach.saveRun();
  const message = await coach.getTodayMessage();

  await services.run.deleteRun(message.basisRunId!);

  expect(await coach.getTodayMessage()).toEqual({ ...message, basisRunId: null });
});

it('does not count an unsaved run in the morning score', async () => {
  const { coach, finishRun } = await openCoachScenario();

  await finishRun();

  expect((await coach.getTodayMessage()).readinessScore).toBe(75);
});
