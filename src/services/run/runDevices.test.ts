import { parseOffsets } from '@test/factories/courses';
import { CORNER_OFFSETS } from '@test/factories/routes';
import { createFakes } from '@test/fakes';
import { startTestRun } from '@test/startTestRun';
import { flushPromises } from '@test/waitUntil';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('when tracking cannot start', () => {
  async function startWithoutTracking() {
    jest.spyOn(console, 'warn').mockImplementation();
    const fakes = createFakes();
    fakes.location.isStartFailing = true;
    return startTestRun({ fakes });
  }

  it('keeps the run and shows the state', async () => {
    const { getSnapshot } = await startWithoutTracking();

    expect(getSnapshot()).toMatchObject({ status: 'active', gpsStatus: 'unavailable' });
  });

  it('retries in the foreground', async () => {
    const { fakes, getSnapshot } = await startWithoutTracking();

    fakes.location.isStartFailing = false;
    fakes.appState.setForeground(true);
    await flushPromises();

    expect(fakes.location.trackingMode).toBe('high');
    expect(getSnapshot().gpsStatus).toBe('searching');
  });
});

it('announces a lost signal once while no fix arrives', async () => {
  jest.useFakeTimers();
  const { fakes, getSnapshot, playPath } = await startTestRun();
  await playPath(parseOffsets('0,0 0,30'));

  fakes.clock.advanceTime(60_000);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(fakes.speech.spokenTexts).toEqual(['GPS signal lost']);
  expect(getSnapshot()).toMatchObject({ gpsStatus: 'lost', speedMps: null });
});

describe('the notification', () => {
  it('has its permission requested at the start', async () => {
    const { fakes } = await startTestRun();

    expect(fakes.notifications.permission).toBe('granted');
  });

  it('shows the next turn and the distances', async () => {
    const { fakes, playPath } = await startTestRun({ route: CORNER_OFFSETS });

    await playPath(parseOffsets('0,0 0,219'));

    expect(fakes.notifications.runStatus).toEqual({
      title: '80 m · Turn right',
      body: '0.2 km run · 0.7 km to go',
      isPaused: false,
    });
  });

  it('is updated only when its text changes', async () => {
    const { fakes, playPath } = await startTestRun({ route: CORNER_OFFSETS });
    await playPath(parseOffsets('0,0 0,30'));
    const { runStatusUpdateCount } = fakes.notifications;

    await playPath([[0, 30], { standS: 120 }]);

    expect(fakes.notifications.runStatusUpdateCount).toBe(runStatusUpdateCount);
  });

  it('pauses and resumes the run', async () => {
    const { fakes, getSnapshot } = await startTestRun();

    fakes.notifications.pressRunAction('pause');
    await flushPromises();
    expect(fakes.notifications.runStatus).toMatchObject({ title: 'Paused', isPaused: true });

    fakes.notifications.pressRunAction('resume');
    expect(getSnapshot().status).toBe('active');
  });

  it.each(['endRun', 'discardRun'] as const)('ends with the tracking on %s', async (command) => {
    const { services, fakes, playPath } = await startTestRun();
    await playPath(parseOffsets('0,0 0,30'));

    await services.run[command]();
    await flushPromises();

    expect(fakes.notifications.runStatus).toBeNull();
    expect(fakes.location.trackingMode).toBeNull();
  });
});

describe('the battery warning', () => {
  async function runWithBattery(level: number | null, isCharging = false) {
    const run = await startTestRun();
    await run.playPath(parseOffsets('0,0 0,30'));
    run.fakes.battery.state = { level, isCharging };
    await run.playPath(parseOffsets('0,30 0,600'));
    return run;
  }

  it('is shown, spoken and notified once at 15%', async () => {
    const { fakes, getSnapshot } = await runWithBattery(Math.fround(0.15));

    expect(getSnapshot().lowBatteryLevel).toBeCloseTo(0.15);
    expect(fakes.speech.spokenTexts).toEqual(['Battery at 15 percent']);
    expect(fakes.notifications.batteryWarnings).toMatchObject([
      { title: 'Battery at 15%', offersSaverMode: true },
    ]);
  });

  it.each([
    ['at 16%', 0.16, false],
    ['while charging', 0.1, true],
    ['with an unknown level', null, false],
  ])('is not given %s', async (_condition, level, isCharging) => {
    const { getSnapshot } = await runWithBattery(level, isCharging);

    expect(getSnapshot().lowBatteryLevel).toBeNull();
  });

  it('switches to saver mode with its button', async () => {
    const { fakes, getSnapshot } = await runWithBattery(0.1);

    fakes.notifications.pressRunAction('enable_saver');
    await flushPromises();

    expect(fakes.location.trackingMode).toBe('saver');
    expect(getSnapshot().lowBatteryLevel).toBeNull();
  });
});
