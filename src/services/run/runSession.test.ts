import { runs } from '@/database/schema/runs';
import { getElapsedS } from '@/domain/run/timer';
import { LOOP, parseOffsets, STRAIGHT_LINE } from '@test/factories/courses';
import { createFixes } from '@test/factories/fixes';
import { storeFeed } from '@test/factories/podcasts';
import { CORNER_OFFSETS } from '@test/factories/routes';
import { SHORT_WORKOUT } from '@test/factories/runs';
import { openTestServices } from '@test/openTestServices';
import { startTestRun } from '@test/startTestRun';
import { flushPromises } from '@test/waitUntil';

describe('with no component mounted', () => {
  it('speaks a whole route in the background, offline', async () => {
    const { fakes, playPath } = await startTestRun({ route: CORNER_OFFSETS });
    fakes.network.setState({ isOnline: false });
    fakes.appState.setForeground(false);

    await playPath(CORNER_OFFSETS);

    expect(fakes.speech.spokenTexts).toEqual([
      'In 100 metres, turn right',
      'In 20 metres, turn right',
      'In 100 metres, turn left',
      'In 20 metres, turn left',
      'Finish in 100 metres',
      'You have reached the finish',
    ]);
  });

  it('makes no network call during a run, although a feed is stale', async () => {
    const { services, fakes, playPath } = await startTestRun({ route: CORNER_OFFSETS });
    await storeFeed(services, { refreshedAt: 0 });

    fakes.appState.setForeground(false);
    await playPath(CORNER_OFFSETS);
    fakes.appState.setForeground(true);
    await flushPromises();

    expect(fakes.feedClient.requests).toEqual([]);
  });

  it('drops the cues of fixes that the OS delivers late', async () => {
    const { fakes, getSnapshot } = await startTestRun({ route: CORNER_OFFSETS });
    fakes.clock.advanceTime(120_000);

    createFixes(parseOffsets('0,0 0,300 60,300')).forEach((fix) => fakes.location.emitFix(fix));
    await flushPromises();

    expect(fakes.speech.spokenTexts).toEqual([]);
    expect(getSnapshot().progress?.progressM).toBeCloseTo(360, -1);
  });
});

it("keeps recording when the phone's clock is set back", async () => {
  const { fakes, getSnapshot, playPath } = await startTestRun();
  await playPath(parseOffsets('0,0 0,180'));

  fakes.clock.advanceTime(-3_600_000);
  await playPath(parseOffsets('0,180 0,360'));

  expect(getSnapshot().distanceM).toBeCloseTo(360, 0);
  expect(getElapsedS(getSnapshot().timer, fakes.clock.now())).toBe(121);
});

describe('the store', () => {
  it('is not updated in the background', async () => {
    const { services, fakes, playPath } = await startTestRun({ route: CORNER_OFFSETS });
    const listener = jest.fn();
    services.run.store.subscribe(listener);
    fakes.appState.setForeground(false);

    await playPath(CORNER_OFFSETS);

    expect(listener).not.toHaveBeenCalled();
  });

  it('catches up in the foreground', async () => {
    const { fakes, getSnapshot, playPath } = await startTestRun();
    fakes.appState.setForeground(false);
    await playPath(parseOffsets('0,0 0,450'));

    fakes.appState.setForeground(true);

    expect(getSnapshot().distanceM).toBeCloseTo(450, 0);
  });

  it('estimates the finish from the pace', async () => {
    const { fakes, getSnapshot, playPath } = await startTestRun({ route: STRAIGHT_LINE });

    await playPath(parseOffsets('0,0 0,1200'));

    expect((getSnapshot().estimatedFinishAt! - fakes.clock.now()) / 1000).toBeCloseTo(100, -1);
  });

  it('keeps the earlier lines of the live trace as it grows', async () => {
    const { getSnapshot, playPath } = await startTestRun();
    await playPath(parseOffsets('0,0 0,2100'));
    const { closedLines } = getSnapshot().liveTrace;

    await playPath(parseOffsets('0,2100 0,2400'));

    expect(getSnapshot().liveTrace.closedLines).toBe(closedLines);
    expect(getSnapshot().liveTrace.openLine[0]).toBe(closedLines[0].at(-1));
  });
});

describe('startRun', () => {
  it('creates one run on a double tap', async () => {
    const { services } = await openTestServices();

    await Promise.all([services.run.startRun(), services.run.startRun()]);

    expect(await services.database.queries.select().from(runs)).toHaveLength(1);
  });

  it('refuses a deleted route', async () => {
    const { services } = await openTestServices();

    await expect(services.run.startRun({ routeId: 'gone' })).rejects.toThrow('This route has been deleted');
    expect(services.run.isRunInProgress()).toBe(false);
  });

  it('swaps left and right in reverse', async () => {
    const { fakes, playPath } = await startTestRun({
      route: parseOffsets('0,0 0,300 300,300'),
      isReversed: true,
    });

    await playPath(parseOffsets('300,300 90,300'));

    expect(fakes.speech.spokenTexts).toEqual(['In 100 metres, turn left']);
  });
});

describe('a pause', () => {
  async function runWithPause() {
    const run = await startTestRun({ route: CORNER_OFFSETS });
    await run.playPath(parseOffsets('0,0 0,150'));
    await run.services.run.pauseRun();
    await run.playPath(parseOffsets('0,150 0,300 60,300'));
    await run.services.run.resumeRun();
    await run.playPath(parseOffsets('60,300 150,300'));
    return run;
  }

  it('adds no distance', async () => {
    const { getSnapshot } = await runWithPause();

    expect(getSnapshot().distanceM).toBeCloseTo(240, 0);
  });

  it('stops the timer', async () => {
    const { fakes, getSnapshot } = await runWithPause();

    expect(getElapsedS(getSnapshot().timer, fakes.clock.now())).toBe(51 + 31);
  });

  it('is silent, and guidance resumes where the runner is', async () => {
    const { fakes, getSnapshot } = await runWithPause();

    expect(fakes.speech.spokenTexts).toEqual([]);
    expect(getSnapshot().progress?.progressM).toBeCloseTo(450, 0);
  });

  it('holds the workout', async () => {
    const { services, fakes, playPath } = await startTestRun({ workout: SHORT_WORKOUT });
    await playPath(parseOffsets('0,0 0,30'));

    await services.run.pauseRun();
    await playPath([[0, 30], { standS: 200 }]);
    await services.run.resumeRun();
    await playPath(parseOffsets('0,30 0,60'));

    expect(fakes.speech.spokenTexts).toEqual(['Warm-up. 2 minutes in zone 2']);
  });
});

describe('reverseRun', () => {
  it('replaces "Wrong way" with the next turn of the reversed route', async () => {
    const { services, getSnapshot, playPath } = await startTestRun({ route: LOOP });
    await playPath(parseOffsets('0,0 100,0'));
    expect(getSnapshot().guidance.type).toBe('wrong_way');

    await services.run.reverseRun();

    expect(getSnapshot().guidance).toMatchObject({ type: 'turn', turn: { direction: 'left' } });
  });

  it('reverses once on a double tap', async () => {
    const { services, getSnapshot } = await startTestRun({ route: LOOP });

    await Promise.all([services.run.reverseRun(), services.run.reverseRun()]);

    expect(getSnapshot().isReversed).toBe(true);
  });
});
