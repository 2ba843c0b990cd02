import { formatDuration, formatPace, formatTimer } from './formatDuration';

it.each([
  [59.9, '0:59'],
  [752, '12:32'],
  [3723, '1:02:03'],
])('formats %d s on a timer as "%s"', (durationS, expected) => {
  expect(formatTimer(durationS)).toBe(expected);
});

it.each([
  [10, '1 min'],
  [3590, '1h'],
  [27_600, '7h 40m'],
])('formats a duration of %i s as "%s"', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

it('rounds a pace of 299.6 s up to a whole minute', () => {
  expect(formatPace(1000 / 299.6, 'km')).toBe('5:00');
});

it.each([null, 0, NaN, Infinity, 0.01])('shows no pace for a speed of %s', (speedMps) => {
  expect(formatPace(speedMps, 'km')).toBe('–:––');
});
