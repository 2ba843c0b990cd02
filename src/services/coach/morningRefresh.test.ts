import { getTestTime, openCoachScenario } from '@test/coachScenario';
import { createSamples, RECOVERED_VALUES, TEST_DAY } from '@test/factories/coach';
import { createFakes } from '@test/fakes';
import { openTestServices } from '@test/openTestServices';
import { flushPromises } from '@test/waitUntil';

it('waits at 00:05 for the sleep that is synced at 06:50', async () => {
  const { coach, fakes } = await openCoachScenario(createSamples());
  fakes.clock.setTime(getTestTime(0, 0, 5));
  await fakes.backgroundRefresh.runRefresh();

  fakes.clock.setTime(getTestTime(0, 6, 50));
  fakes.healthSource.connectWithSamples(createSamples(RECOVERED_VALUES));
  await fakes.backgroundRefresh.runRefresh();

  expect(await coach.listMessages()).toMatchObject([{ dayKey: TEST_DAY, readinessScore: 75 }]);
});

it('does not wait for sleep when the screen needs the message', async () => {
  const { coach } = await openCoachScenario(createSamples());

  expect((await coach.getTodayMessage()).inputs.sleep).toBeNull();
});

it('does not wait for sleep when health is not connected', async () => {
  const { coach, fakes } = await openCoachScenario('denied');

  await fakes.backgroundRefresh.runRefresh();

  expect(await coach.listMessages()).toMatchObject([{ plan: 'easy' }]);
});

it('does not generate from part of the night while the phone is locked', async () => {
  const { coach, fakes, services } = await openCoachScenario(createSamples({ sleep_minutes: 90 }));
  await services.health.syncSamples();
  fakes.healthSource.isPhoneLocked = true;

  await fakes.backgroundRefresh.runRefresh();

  expect(await coach.listMessages()).toEqual([]);
});

it('does not generate from the part of the night that is synced by 02:00', async () => {
  const { coach, fakes } = await openCoachScenario(createSamples({ sleep_minutes: 170 }));
  fakes.clock.setTime(getTestTime(0, 2));

  await fakes.backgroundRefresh.runRefresh();

  expect(await coach.listMessages()).toEqual([]);
});

it('falls back to run history when the health store fails', async () => {
  const { coach, fakes } = await openCoachScenario();
  fakes.healthSource.readError = new Error('Health store unavailable');
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  expect(await coach.getTodayMessage()).toMatchObject({ readinessScore: 50, plan: 'easy' });
});

it('generates when the app returns to the foreground', async () => {
  const { coach, fakes } = await openCoachScenario();

  fakes.appState.setForeground(true);
  await flushPromises();

  expect(await coach.listMessages()).toHaveLength(1);
});

it('generates at launch', async () => {
  const { fakes, services } = await openCoachScenario();
  await services.lifecycle.stop();

  const restarted = await openTestServices(fakes);
  await flushPromises();

  expect(await restarted.services.coach.listMessages()).toHaveLength(1);
});

it('generates when the morning trigger fires', async () => {
  const { coach, fakes } = await openCoachScenario();

  await fakes.notifications.fireMorningTrigger();

  expect(await coach.listMessages()).toHaveLength(1);
});

it('generates nothing before onboarding', async () => {
  const { services, fakes } = await openTestServices(createFakes(), { isOnboarded: false });

  await fakes.backgroundRefresh.runRefresh();

  expect(await services.coach.listMessages()).toEqual([]);
});

it('keeps the resting heart rate baseline in the profile', async () => {
  const { coach, services } = await openCoachScenario();

  await coach.getTodayMessage();

  expect(services.settings.store.getState().profile?.restingHrBaseline).toBe(50);
});
