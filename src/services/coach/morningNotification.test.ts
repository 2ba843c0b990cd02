import { getTestTime, openCoachScenario } from '@test/coachScenario';
import { flushPromises } from '@test/waitUntil';
import type { Services } from '..';

async function setMorningNotification({ settings }: Services, morningNotification: boolean) {
  await settings.updatePreferences({ morningNotification });
  await flushPromises();
}

it.each([
  [6, 0],
  [7, 1],
])('switched on at %d:00, schedules 07:00 in %d days', async (hours, expectedDayOffset) => {
  const { services, fakes } = await openCoachScenario();
  fakes.clock.setTime(getTestTime(0, hours));

  await setMorningNotification(services, true);

  expect(fakes.notifications.morningTrigger?.timestamp).toBe(getTestTime(expectedDayOffset, 7));
});

it('is cancelled when switched off', async () => {
  const { services, fakes } = await openCoachScenario();
  await setMorningNotification(services, true);

  await setMorningNotification(services, false);

  expect(fakes.notifications.morningTrigger).toBeNull();
});

it("contains nothing of today's advice", async () => {
  const { coach, services, fakes } = await openCoachScenario();
  await coach.getTodayMessage();

  await setMorningNotification(services, true);

  expect(fakes.notifications.morningTrigger?.content).toEqual({
    title: 'Good morning',
    body: "Open Coach to see today's plan.",
  });
});
