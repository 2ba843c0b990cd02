import { getBearingDeg, getDistanceM, interpolateCoordinate, offsetCoordinate } from './coordinate';

it('measures Paris to London as 343.6 km', () => {
  const distanceM = getDistanceM({ lat: 48.8566, lon: 2.3522 }, { lat: 51.5074, lon: -0.1278 });

  expect(distanceM / 1000).toBeCloseTo(343.6, 1);
});

it('heads east across the antimeridian', () => {
  expect(getBearingDeg({ lat: 0, lon: 179.999 }, { lat: 0, lon: -179.999 })).toBeCloseTo(90);
});

it('interpolates across the antimeridian', () => {
  expect(interpolateCoordinate({ lat: 0, lon: 179 }, { lat: 0, lon: -179 }, 0.75).lon).toBeCloseTo(-179.5);
});

it('offsets by true meters at a high latitude', () => {
  const origin = { lat: 78, lon: 15 };

  expect(getDistanceM(origin, offsetCoordinate(origin, 300, 400))).toBeCloseTo(500, 0);
});
