import fc from 'fast-check';
import { summarizeTrace } from '@/domain/recording/traceAnalysis';
import { getElapsedS } from '@/domain/run/timer';
import { createLaps, LOOP, OVERLAPPING_SHAPES, parseOffsets } from '@test/factories/courses';
import { createFixes, TEST_SPEED_MPS } from '@test/factories/fixes';
import { createFakes } from '@test/fakes';
import { openTestServices } from '@test/openTestServices';
import { playFixes } from '@test/playFixes';
import { restartTestRun, startTestRun } from '@test/startTestRun';

const HOUR_MS = 3_600_000;
/** 30 s without a write, and the step in progress. */
const MAX_LOSS_M = 33 * TEST_SPEED_MPS;

describe('after process death while active', () => {
  it('continues on the same lap', async () => {
    const run = await startTestRun({ route: createLaps(5) });
    await run.playPath([...createLaps(2), [0, 60]]);

    const { getSnapshot, playPath } = await restartTestRun(run);
    await playPath(parseOffsets('0,60 0,120'));

    expect(getSnapshot()).toMatchObject({
      status: 'active',
      progress: { progressM: expect.closeTo(920, -1) },
    });
  });

  it('loses at most 30 s and does not count the downtime', async () => {
    const run = await startTestRun();
    await run.playPath(parseOffsets('0,0 0,350'));

    const { fakes, getSnapshot } = await restartTestRun(run, HOUR_MS);

    expect(getElapsedS(getSnapshot().timer, fakes.clock.now())).toBe(90);
    expect(getSnapshot().distanceM).toBeGreaterThan(350 - MAX_LOSS_M);
  });

  it('keeps the bookmarks', async () => {
    const run = await startTestRun();
    await run.playPath(parseOffsets('0,0 0,30'));
    await run.services.run.addBookmark(run.services.run.getBookmarkPosition()!, {
      type: 'rest',
      note: 'Bench',
    });

    const { services, getSnapshot } = await restartTestRun(run);

    expect(await services.routes.listRunBookmarks(getSnapshot().id)).toMatchObject([{ note: 'Bench' }]);
  });

  it('keeps a reversed direction', async () => {
    const run = await startTestRun({ route: LOOP });
    await run.playPath(parseOffsets('0,0 100,0'));
    await run.services.run.reverseRun();

    const { getSnapshot } = await restartTestRun(run);

    expect(getSnapshot()).toMatchObject({ isReversed: true, guidance: { turn: { direction: 'left' } } });
  });

  it('completes any route, whenever it happens', async () => {
    const restartTimesS = fc.uniqueArray(fc.integer({ min: 1, max: 330 }), { minLength: 1, maxLength: 4 });

    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...OVERLAPPING_SHAPES), restartTimesS, async ([, route], timesS) => {
        let run = await startTestRun({ route });
        const fixes = createFixes(route);

        for (const [elapsedS, fix] of fixes.entries()) {
          if (timesS.includes(elapsedS)) run = await restartTestRun(run);
          await playFixes(run.fakes, [fix]);
        }
        await run.services.run.endRun();

        const { id, summary } = run.getSnapshot();
        expect(summary).toMatchObject({ isRouteCompleted: true, offRouteCount: 0 });
        expect(summary!.movingTimeS).toBeGreaterThan(fixes.length - 35 * timesS.length);
        expect(summarizeTrace(await run.services.run.getTrace(id)).distanceM).toBeCloseTo(summary!.distanceM);
      }),
      { seed: 3, numRuns: 25 },
    );
  });
});

it('restores a paused run, paused and complete', async () => {
  const run = await startTestRun();
  await run.playPath(parseOffsets('0,0 0,150'));
  await run.services.run.pauseRun();
  const { timer } = run.getSnapshot();

  const { getSnapshot } = await restartTestRun(run, HOUR_MS);

  expect(getSnapshot()).toMatchObject({ status: 'paused', timer, distanceM: expect.closeTo(150, 0) });
});

it('restores the summary of an ended run without tracking', async () => {
  const run = await startTestRun({ route: LOOP });
  await run.playPath(parseOffsets('0,0 0,150'));
  await run.services.run.endRun();
  const { summary } = run.getSnapshot();

  const { fakes, getSnapshot } = await restartTestRun(run, HOUR_MS);

  expect(getSnapshot().summary).toEqual(summary);
  expect(fakes.location.trackingMode).toBeNull();
});

it('restores nothing after Save', async () => {
  const run = await startTestRun();
  await run.services.run.endRun();
  await run.services.run.saveRun({ sessionType: 'easy' });

  const { services } = await restartTestRun(run);

  expect(services.run.isRunInProgress()).toBe(false);
});

it('stops tracking that the OS resumed without a run', async () => {
  const fakes = createFakes();
  fakes.location.trackingMode = 'high';

  await openTestServices(fakes);

  expect(fakes.location.trackingMode).toBeNull();
});
