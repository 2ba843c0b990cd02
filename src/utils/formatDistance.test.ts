import { formatDistanceAhead, formatElevation, formatElevationChange } from './formatDistance';

it.each([
  [84, 'km', '80 m'],
  [996, 'km', '1.0 km'],
  [100, 'mi', '330 ft'],
  [805, 'mi', '0.5 mi'],
] as const)('formats %i m ahead in %s as "%s"', (distanceM, units, expected) => {
  expect(formatDistanceAhead(distanceM, units)).toBe(expected);
});

it('formats elevation in feet for miles', () => {
  expect(formatElevation(100, 'mi')).toBe('328 ft');
});

it('groups the thousands of an elevation', () => {
  expect(formatElevation(5317, 'km')).toBe('5,317 m');
});

it.each([
  [1200, '+1200'],
  [-21, '-21'],
  [-0.2, '0'],
])('formats an elevation change of %d m as "%s"', (changeM, expected) => {
  expect(formatElevationChange(changeM, 'km')).toBe(expected);
});
