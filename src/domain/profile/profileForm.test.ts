import { TEST_START_TIME } from '@test/fakes/core/clock';
import { createProfileFormSchema } from './profileForm';

function parseForm(values: { birthYear?: string; maxHr?: string }) {
  const defaults = { birthYear: '1990', maxHr: '', sex: null, units: 'km' };
  return createProfileFormSchema(TEST_START_TIME).safeParse({ ...defaults, ...values });
}

it('converts typed numbers, ignoring spaces', () => {
  expect(parseForm({ birthYear: ' 1985 ', maxHr: '190' }).data).toMatchObject({
    birthYear: 1985,
    maxHr: 190,
  });
});

it('reads an empty max heart rate as none', () => {
  expect(parseForm({ maxHr: '' }).data?.maxHr).toBeNull();
});

it.each(['', '90', '1926', '2018', '1990.5', '2e3'])('rejects the birth year "%s"', (birthYear) => {
  expect(parseForm({ birthYear }).error?.issues[0].message).toBe('Enter a year from 1927 to 2017');
});

it.each(['99', '231', 'fast'])('rejects the max heart rate "%s"', (maxHr) => {
  expect(parseForm({ maxHr }).error?.issues[0].message).toBe('Enter 100 to 230 bpm, or leave it empty');
});
