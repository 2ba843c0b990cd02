import { formatDistanceAhead, formatElevation } from './formatDistance';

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
