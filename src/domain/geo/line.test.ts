import { createPoints } from '@test/factories/geo';
import { getDistanceM } from './coordinate';
import { getCoordinateAtDistance, getCumulativeDistances } from './line';

const points = createPoints([
  [0, 0],
  [0, 100],
  [0, 100],
  [200, 100],
]);
const distancesM = getCumulativeDistances(points);

it('finds a position after a duplicate point', () => {
  const [expected] = createPoints([[50, 100]]);

  expect(getDistanceM(getCoordinateAtDistance(points, distancesM, 150), expected)).toBeLessThan(0.01);
});

it.each([
  [-10, 0],
  [1000, 3],
])('clamps %i m to point %i', (distanceM, pointIndex) => {
  expect(
    getDistanceM(getCoordinateAtDistance(points, distancesM, distanceM), points[pointIndex]),
  ).toBeCloseTo(0);
});
