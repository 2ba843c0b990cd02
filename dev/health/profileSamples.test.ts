import { openTestServices } from '@test/openTestServices';
import { addDaysToKey, getDayStart } from '@/utils/dayKey';
import { generateProfileSamples } from './profileSamples';

const DATES = Array.from({ length: 30 }, (_, index) => addDaysToKey('2027-03-11', index * 13));

it.each([
  ['recovered', 75],
  ['tired', 30],
] as const)('gives the %s profile a readiness of %d on any date', async (profile, expectedScore) => {
  const { services, fakes } = await openTestServices();
  const scores = new Set<number>();

  for (const date of DATES) {
    fakes.clock.setTime(getDayStart(date));
    fakes.healthSource.connectWithSamples(generateProfileSamples(profile, date));
    scores.add((await services.coach.getTodayMessage()).readinessScore);
  }

  expect([...scores]).toEqual([expectedScore]);
});
