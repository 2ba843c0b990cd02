import { createPoint, formatLine, parseLine } from '@test/factories/planner';
import { findNearestPoint } from './nearestPoint';

it('finds the nearest segment of a line that leaves and comes back', () => {
  const nearest = findNearestPoint(parseLine('0,0 0,900 100,900 100,-900'), createPoint(70, 0));

  expect(formatLine([nearest.coordinate])).toBe('100,0');
  expect(nearest).toMatchObject({ pointIndex: 2, offsetM: expect.closeTo(30) });
});

it('measures to a segment of zero length', () => {
  expect(findNearestPoint(parseLine('0,0 0,0'), createPoint(0, 40)).offsetM).toBeCloseTo(40);
});

it('measures across the antimeridian', () => {
  const line = [179.999, -179.999].map((lon) => ({ lat: 0, lon }));

  expect(findNearestPoint(line, { lat: 0, lon: -180 }).offsetM).toBeCloseTo(0);
});
