import { createPoints } from '@test/factories/geo';
import { calculateElevationGainM, createElevationProfile } from './elevation';
import { createElevationSeries } from './elevationSeries';

function createLine(elevations: (number | null)[], spacingM: number) {
  const points = createPoints(elevations.map((_, index) => [0, index * spacingM]));
  return points.map((point, index) => ({ ...point, ele: elevations[index] }));
}

describe('the gain', () => {
  it('sums the rises and ignores the descents', () => {
    expect(calculateElevationGainM(createLine([100, 130, 110, 125], 200))).toBeCloseTo(45);
  });

  it('ignores changes of exactly 2 m', () => {
    expect(calculateElevationGainM(createLine([0.1, 2.1, 0.1, 2.1], 200))).toBe(0);
  });

  it('counts a climb whose steps are each below 2 m', () => {
    expect(calculateElevationGainM(createLine([0, 1, 2, 3, 4, 5, 6], 200))).toBeCloseTo(6);
  });

  it('ignores jitter between close points', () => {
    const elevations = Array.from({ length: 400 }, (_, index) => 100 + 6 * (index % 2));

    expect(calculateElevationGainM(createLine(elevations, 3))).toBe(0);
  });

  it('skips points without an elevation', () => {
    expect(calculateElevationGainM(createLine([null, 100, null, 110], 200))).toBeCloseTo(10);
  });

  it('is null without any elevation', () => {
    expect(calculateElevationGainM(createLine([null, null], 200))).toBeNull();
  });
});

it('averages each elevation over the points within 50 m', () => {
  const profile = createElevationProfile(createLine([0, 30, 90, 0], 40));

  expect(profile.map((sample) => sample.elevationM)).toEqual([15, 40, 40, 45]);
});

describe('the chart series', () => {
  it('interpolates between sparse points', () => {
    const sample = createElevationSeries(createLine([0, 199], 1990))?.points[50];

    expect(sample).toEqual({ x: expect.closeTo(500), y: expect.closeTo(50) });
  });

  it('spans the whole route when its ends have no elevation', () => {
    const points = createElevationSeries(createLine([null, 10, 20, null], 200))?.points;

    expect([points?.at(0), points?.at(-1)]).toEqual([
      { x: 0, y: 10 },
      { x: expect.closeTo(600), y: 20 },
    ]);
  });

  it('reports a summit between two samples', () => {
    expect(createElevationSeries(createLine([5, 800, 20], 9000))).toMatchObject({ minM: 5, maxM: 800 });
  });
});
