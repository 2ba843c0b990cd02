import fc from 'fast-check';
import { getMetersPerPixel, projectCoordinate, unprojectPoint } from './projection';

describe('Web Mercator projection', () => {
  it('returns to the same coordinate', () => {
    const coordinates = fc.record({
      lat: fc.double({ min: -85, max: 85, noNaN: true }),
      lon: fc.double({ min: -179.99, max: 179.99, noNaN: true }),
    });

    fc.assert(
      fc.property(coordinates, ({ lat, lon }) => {
        const result = unprojectPoint(projectCoordinate({ lat, lon }));

        expect(result).toEqual({ lat: expect.closeTo(lat, 9), lon: expect.closeTo(lon, 9) });
      }),
      { seed: 1 },
    );
  });

  it('puts a pole on the edge of the world', () => {
    expect(projectCoordinate({ lat: 90, lon: 0 }).y).toBeCloseTo(0);
  });

  it('halves the length of a pixel at 60° of latitude', () => {
    expect(getMetersPerPixel(0, 15)).toBeCloseTo(4.77);
    expect(getMetersPerPixel(60, 15)).toBeCloseTo(2.39);
  });
});
