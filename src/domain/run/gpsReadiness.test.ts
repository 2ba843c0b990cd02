import { createFix } from '@test/factories/fixes';
import { getGpsReadiness } from './gpsReadiness';

it('is searching before the first fix', () => {
  expect(getGpsReadiness(null, 0)).toBe('searching');
});

it.each([
  { accuracyM: 50, ageS: 20, expected: 'ready' },
  { accuracyM: 51, ageS: 0, expected: 'weak' },
  { accuracyM: 5, ageS: 21, expected: 'searching' },
])(
  'is $expected with a fix of $accuracyM m accuracy that is $ageS s old',
  ({ accuracyM, ageS, expected }) => {
    const fix = createFix([0, 0], { accuracyM });

    expect(getGpsReadiness(fix, fix.timestamp + ageS * 1000)).toBe(expected);
  },
);
