import { openCoachScenario } from '@test/coachScenario';
import { setTimeZone } from '@test/timeZone';
import { flushPromises } from '@test/waitUntil';

async function openTimeZoneScenario() {
  const scenario = await openCoachScenario('denied');

  function setLocalTime(timeZone: string, isoTime: string) {
    setTimeZone(timeZone);
    scenario.fakes.clock.setTime(Date.parse(isoTime));
  }

  function getMessageAt(timeZone: string, isoTime: string) {
    setLocalTime(timeZone, isoTime);
    return scenario.coach.getTodayMessage();
  }

  return { ...scenario, setLocalTime, getMessageAt };
}

describe('daylight saving', () => {
  it('keeps one message through a day of 25 h', async () => {
    const { getMessageAt } = await openTimeZoneScenario();
    const firstMessage = await getMessageAt('Europe/Stockholm', '2027-10-31T00:10+02:00');

    expect(await getMessageAt('Europe/Stockholm', '2027-10-31T23:50+01:00')).toEqual(firstMessage);
  });

  it('changes the message at the end of a day of 23 h', async () => {
    const { getMessageAt } = await openTimeZoneScenario();
    await getMessageAt('Europe/Stockholm', '2027-03-28T00:10+01:00');

    expect((await getMessageAt('Europe/Stockholm', '2027-03-29T00:00+02:00')).dayKey).toBe('2027-03-29');
  });

  it('starts a day that has no midnight', async () => {
    const { getMessageAt } = await openTimeZoneScenario();
    await getMessageAt('America/Havana', '2027-03-13T23:59-05:00');

    expect((await getMessageAt('America/Havana', '2027-03-14T01:00-04:00')).dayKey).toBe('2027-03-14');
  });

  it('measures the 48 h window in elapsed time', async () => {
    const { getMessageAt, insertSavedRuns } = await openTimeZoneScenario();
    await insertSavedRuns([{ endedAt: Date.parse('2027-03-27T07:00+01:00') }]);

    const message = await getMessageAt('Europe/Stockholm', '2027-03-29T07:30+02:00');

    expect(message.inputs.recentRuns.count).toBe(1);
  });

  it('schedules the morning notification for 07:00 after the change', async () => {
    const { services, fakes, setLocalTime } = await openTimeZoneScenario();
    setLocalTime('Europe/Stockholm', '2027-03-27T20:00+01:00');

    await services.settings.updatePreferences({ morningNotification: true });
    await flushPromises();

    expect(fakes.notifications.morningTrigger?.timestamp).toBe(Date.parse('2027-03-28T07:00+02:00'));
  });
});

describe('date line', () => {
  it('shows the stored message of the day that repeats after flying east', async () => {
    const { getMessageAt } = await openTimeZoneScenario();
    const wednesdayMessage = await getMessageAt('Pacific/Auckland', '2027-03-10T08:00+13:00');
    await getMessageAt('Pacific/Auckland', '2027-03-11T08:00+13:00');

    expect(await getMessageAt('Pacific/Honolulu', '2027-03-10T20:00-10:00')).toEqual(wednesdayMessage);
  });

  it('generates no message for the day that is skipped by flying west', async () => {
    const { coach, getMessageAt } = await openTimeZoneScenario();
    await getMessageAt('Pacific/Honolulu', '2027-03-10T22:00-10:00');

    await getMessageAt('Pacific/Auckland', '2027-03-12T06:00+13:00');

    expect(await coach.listMessages()).toMatchObject([{ dayKey: '2027-03-12' }, { dayKey: '2027-03-10' }]);
  });
});
