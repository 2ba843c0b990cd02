import { getTestTime, openCoachScenario } from '@test/coachScenario';
import { createSamples, TEST_DAY, TIRED_VALUES } from '@test/factories/coach';
import { openTestServices } from '@test/openTestServices';
import { coachMessages } from '@/database/schema/coachMessages';

it('returns the same message when the app is reopened 2 h later', async () => {
  const { coach, fakes } = await openCoachScenario();
  const morningMessage = await coach.getTodayMessage();

  fakes.appState.setForeground(false);
  fakes.clock.setTime(getTestTime(0, 9));
  fakes.appState.setForeground(true);

  expect(await coach.getTodayMessage()).toEqual(morningMessage);
});

it('returns the same message after a restart', async () => {
  const { coach, fakes, services } = await openCoachScenario();
  const morningMessage = await coach.getTodayMessage();

  await services.lifecycle.stop();
  const restarted = await openTestServices(fakes);

  expect(await restarted.services.coach.getTodayMessage()).toEqual(morningMessage);
});

it('returns the same message after new samples at noon', async () => {
  const { coach, fakes, services } = await openCoachScenario();
  const morningMessage = await coach.getTodayMessage();

  fakes.clock.setTime(getTestTime(0, 12));
  fakes.healthSource.connectWithSamples(createSamples(TIRED_VALUES));
  await services.health.syncSamples();
  await fakes.backgroundRefresh.runRefresh();

  expect(await coach.getTodayMessage()).toEqual(morningMessage);
});

it('returns the same message after the units and the profile change', async () => {
  const { coach, services } = await openCoachScenario();
  const morningMessage = await coach.getTodayMessage();

  await services.settings.updateProfile({ units: 'mi', maxHr: 160, birthYear: 1960 });

  expect(await coach.getTodayMessage()).toEqual(morningMessage);
});

it('stores one message when the screen and the background generate at once', async () => {
  const { coach, fakes } = await openCoachScenario();

  await Promise.all([
    coach.getTodayMessage(),
    fakes.backgroundRefresh.runRefresh(),
    fakes.notifications.fireMorningTrigger(),
    coach.getTodayMessage(),
  ]);

  expect(await coach.listMessages()).toHaveLength(1);
});

it('keeps the message of a run that is saved while the morning message waits for health data', async () => {
  const { coach, services, finishRun } = await openCoachScenario();
  await finishRun();
  jest.spyOn(services.health, 'syncSamples').mockImplementationOnce(async () => {
    await coach.saveRun();
    return 'synced';
  });

  const message = await coach.getTodayMessage();

  expect(message.kind).toBe('post_run');
});

it('has a database that rejects a second active message for a day', async () => {
  const { coach, services } = await openCoachScenario();
  const duplicate = { ...(await coach.getTodayMessage()), id: 'duplicate' };

  const insertion = services.database.queries.insert(coachMessages).values(duplicate).execute();

  await expect(insertion).rejects.toMatchObject({ cause: { message: expect.stringContaining('UNIQUE') } });
});

it('generates a new morning message after midnight', async () => {
  const { coach, fakes } = await openCoachScenario();
  await coach.getTodayMessage();

  fakes.clock.setTime(getTestTime(1, 0));

  expect(await coach.getTodayMessage()).toMatchObject({ dayKey: '2027-03-11', kind: 'morning' });
});

it("returns the new day's message when midnight passes during a slow health read", async () => {
  const { coach, fakes, services } = await openCoachScenario();
  fakes.clock.setTime(getTestTime(0, 23, 59));
  jest.spyOn(services.health, 'syncSamples').mockImplementationOnce(async () => {
    fakes.clock.setTime(getTestTime(1, 0));
    return 'synced';
  });

  expect((await coach.getTodayMessage()).dayKey).toBe('2027-03-11');
});

it('changes only sentToWatch when the workout is handed over', async () => {
  const { coach } = await openCoachScenario();
  const morningMessage = await coach.getTodayMessage();

  await coach.markSentToWatch(morningMessage.id);

  expect(await coach.getTodayMessage()).toEqual({ ...morningMessage, sentToWatch: true });
});

it('generates the message on a retry after a failed write', async () => {
  const { coach, fakes } = await openCoachScenario();
  fakes.sqlConnection.failurePattern = /insert into "coach_messages"/;
  await expect(coach.getTodayMessage()).rejects.toThrow();

  fakes.sqlConnection.failurePattern = null;

  expect((await coach.getTodayMessage()).dayKey).toBe(TEST_DAY);
});
