import { bookmarks } from '@/database/schema/bookmarks';
import { runCheckpoints, runs, traceBatches } from '@/database/schema/runs';
import { parseOffsets } from '@test/factories/courses';
import { createFixes } from '@test/factories/fixes';
import { TEST_ORIGIN } from '@test/factories/geo';
import { CORNER_OFFSETS } from '@test/factories/routes';
import { TEST_SENSOR } from '@test/fakes/health/heartRateSensor';
import { playFixes } from '@test/playFixes';
import { startTestRun } from '@test/startTestRun';
import { flushPromises } from '@test/waitUntil';

const SHORT_PATH = parseOffsets('0,0 0,180');

describe('the summary', () => {
  it('has the totals of the run', async () => {
    const { services, fakes, getSnapshot, playPath } = await startTestRun({ route: CORNER_OFFSETS });
    fakes.pedometer.stepCount = 840;
    await playPath(CORNER_OFFSETS);

    await services.run.endRun();

    expect(getSnapshot().summary).toMatchObject({
      routeName: 'River loop',
      isRouteCompleted: true,
      endedAt: fakes.clock.now(),
      distanceM: expect.closeTo(898, -1),
      movingTimeS: 300,
      stepCount: 840,
    });
  });

  it('has the elevation gain of the trace', async () => {
    const { services, fakes, getSnapshot } = await startTestRun();
    await playFixes(
      fakes,
      createFixes(parseOffsets('0,0 0,900')).map((fix, elapsedS) => ({ ...fix, ele: elapsedS / 10 })),
    );

    await services.run.endRun();

    expect(getSnapshot().summary?.elevationGainM).toBeCloseTo(30, -1);
  });

  it("takes the health store's heart rate when there is no sensor", async () => {
    const { services, fakes, getSnapshot, playPath } = await startTestRun();
    fakes.healthSource.connectWithSamples([]);
    fakes.healthSource.heartRates = [{ timestamp: fakes.clock.now() + 30_000, bpm: 141 }];
    await playPath(SHORT_PATH);

    await services.run.endRun();

    expect(getSnapshot().summary?.avgHr).toBe(141);
  });
});

describe("a sensor's heart rate", () => {
  async function startWithReading(bpm: number) {
    const run = await startTestRun();
    await run.services.settings.updatePreferences({ heartRateSensor: TEST_SENSOR });
    await flushPromises();
    run.fakes.heartRateSensor.emitHeartRate(bpm);
    return run;
  }

  it('is shown until it is stale', async () => {
    const { getSnapshot, playPath } = await startWithReading(152);

    await playPath(parseOffsets('0,0 0,3'));
    expect(getSnapshot().heartRateBpm).toBe(152);

    await playPath(SHORT_PATH);
    expect(getSnapshot().heartRateBpm).toBeNull();
  });

  it('is stored in the trace', async () => {
    const { services, getSnapshot, playPath } = await startWithReading(152);

    await playPath(SHORT_PATH);

    const [points] = await services.run.getTrace(getSnapshot().id);
    expect([points[0].hr, points.at(-1)?.hr]).toEqual([152, null]);
  });
});

describe('saveRun', () => {
  async function endShortRun() {
    const run = await startTestRun();
    await run.playPath(SHORT_PATH);
    await run.services.run.endRun();
    return run.services.run;
  }

  it('moves the run to the history', async () => {
    const run = await endShortRun();

    await run.saveRun({ sessionType: 'tempo' });

    expect(await run.listRuns()).toMatchObject([{ state: 'saved', sessionType: 'tempo', movingTimeS: 60 }]);
    expect(run.store.getState().run).toBeNull();
  });

  it('writes once on a double tap', async () => {
    const run = await endShortRun();
    const writeMessage = jest.fn(async () => {});

    await Promise.all([1, 2].map(() => run.saveRun({ sessionType: 'easy' }, writeMessage)));

    expect(writeMessage).toHaveBeenCalledTimes(1);
  });

  it('saves nothing and keeps the run when the other write of its transaction fails', async () => {
    const run = await endShortRun();

    const saving = run.saveRun({ sessionType: 'easy' }, () => Promise.reject(new Error('No message')));

    await expect(saving).rejects.toThrow('No message');
    expect(await run.listRuns()).toEqual([]);
    expect(run.getEndedRun()?.run.state).toBe('ended');
  });
});

it('discards a run with its trace, checkpoint and bookmarks', async () => {
  const { services, playPath } = await startTestRun({ route: CORNER_OFFSETS });
  await playPath(SHORT_PATH);
  await services.run.addBookmark(TEST_ORIGIN, { type: 'water', note: null });
  await services.run.endRun();

  await services.run.discardRun();

  const tables = [runs, traceBatches, runCheckpoints, bookmarks];
  const rows = await Promise.all(tables.map((table) => services.database.queries.select().from(table)));
  expect(rows.flat()).toEqual([]);
});
