import { getCadenceSpm, isVeryShortRun } from './runFigures';

it('treats only a run under a minute as very short', () => {
  expect([59, 60].map((movingTimeS) => isVeryShortRun({ movingTimeS }))).toEqual([true, false]);
});

it.each([
  { stepCount: 5100, movingTimeS: 1800, expected: 170 },
  { stepCount: null, movingTimeS: 1800, expected: null },
  { stepCount: 12, movingTimeS: 0, expected: null },
])('gives cadence $expected for $stepCount steps in $movingTimeS s', ({ expected, ...run }) => {
  expect(getCadenceSpm(run)).toBe(expected);
});
