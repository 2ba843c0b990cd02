import { parseOffsets } from '@test/factories/courses';
import { CORNER_OFFSETS } from '@test/factories/routes';
import { startTestRun } from '@test/startTestRun';
import { flushPromises } from '@test/waitUntil';

const PATH_TO_FIRST_CUE = parseOffsets('0,0 0,210');

describe('a setting changed mid-run applies at once:', () => {
  it('miles are spoken in feet', async () => {
    const { services, fakes, playPath } = await startTestRun({ route: CORNER_OFFSETS });

    await services.settings.updateProfile({ units: 'mi' });
    await playPath(PATH_TO_FIRST_CUE);

    expect(fakes.speech.spokenTexts).toEqual(['In 330 feet, turn right']);
  });

  it('miles appear in the notification', async () => {
    const { services, fakes, playPath } = await startTestRun({ route: CORNER_OFFSETS });
    await playPath(PATH_TO_FIRST_CUE);

    await services.settings.updateProfile({ units: 'mi' });
    await flushPromises();

    expect(fakes.notifications.runStatus?.title).toBe('300 ft · Turn right');
  });

  it('voice cues off leave the vibration', async () => {
    const { services, fakes, playPath } = await startTestRun({ route: CORNER_OFFSETS });

    await services.settings.updateProfile({ voiceCues: false });
    await playPath(PATH_TO_FIRST_CUE);

    expect(fakes.speech.spokenTexts).toEqual([]);
    expect(fakes.haptics.playedEvents).toEqual(['turn_right']);
  });

  it('vibration off leaves the voice', async () => {
    const { services, fakes, playPath } = await startTestRun({ route: CORNER_OFFSETS });

    await services.settings.updatePreferences({ haptics: false });
    await playPath(PATH_TO_FIRST_CUE);

    expect(fakes.haptics.playedEvents).toEqual([]);
    expect(fakes.speech.spokenTexts).toHaveLength(1);
  });

  it('spoken splits off end the splits', async () => {
    const { services, fakes, playPath } = await startTestRun();
    await playPath(parseOffsets('0,0 0,1050'));

    await services.settings.updatePreferences({ spokenSplits: false });
    await playPath(parseOffsets('0,1050 0,2100'));

    expect(fakes.speech.spokenTexts).toEqual(['1 kilometre. Split time 5 minutes 33 seconds']);
  });

  it('saver mode restarts the tracking', async () => {
    const { services, fakes } = await startTestRun();

    await services.settings.updateProfile({ gpsMode: 'saver' });
    await flushPromises();

    expect(fakes.location.trackingMode).toBe('saver');
  });

  it('saver mode processes one fix per 10 m', async () => {
    const { services, playPath } = await startTestRun();
    await services.settings.updateProfile({ gpsMode: 'saver' });
    const latitudes = new Set<number>();
    services.run.store.subscribe(({ run }) => run?.position && latitudes.add(run.position.lat));

    await playPath(parseOffsets('0,0 0,117'));

    expect(latitudes.size).toBe(10);
  });

  it("saver mode refreshes the notification's distances at most every 10 s", async () => {
    const { services, fakes, playPath } = await startTestRun({ route: CORNER_OFFSETS });
    await services.settings.updateProfile({ gpsMode: 'saver' });
    const { runStatusUpdateCount } = fakes.notifications;

    await playPath(parseOffsets('0,0 0,177'));

    expect(fakes.notifications.runStatusUpdateCount - runStatusUpdateCount).toBe(5);
  });

  it('"Keep screen on" holds the screen until the run ends', async () => {
    const { services, fakes } = await startTestRun();
    expect(fakes.keepAwake.isEnabled).toBe(false);

    await services.settings.updatePreferences({ keepScreenOn: true });
    expect(fakes.keepAwake.isEnabled).toBe(true);

    await services.run.endRun();
    expect(fakes.keepAwake.isEnabled).toBe(false);
  });
});

it('speaks only the cues after unmuting', async () => {
  const { services, fakes, playPath } = await startTestRun({ route: CORNER_OFFSETS });

  services.run.setMuted(true);
  await playPath(PATH_TO_FIRST_CUE);
  services.run.setMuted(false);
  await playPath(parseOffsets('0,210 0,290'));

  expect(fakes.speech.spokenTexts).toEqual(['In 20 metres, turn right']);
});
