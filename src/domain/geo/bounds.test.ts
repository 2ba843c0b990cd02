import { expandBounds, getBounds } from './bounds';
import { getDistanceM } from './coordinate';

describe('getBounds', () => {
  it('encloses every point', () => {
    const bounds = getBounds([
      { lat: 2, lon: 5 },
      { lat: -1, lon: 7 },
      { lat: 1, lon: 3 },
    ]);

    expect(bounds).toEqual({ south: -1, west: 3, north: 2, east: 7 });
  });

  it('stays narrow across the antimeridian', () => {
    const bounds = getBounds([
      { lat: 0, lon: 179 },
      { lat: 0, lon: -179 },
    ]);

    expect(bounds).toMatchObject({ west: 179, east: 181 });
  });
});

describe('expandBounds', () => {
  it('adds the margin in meters at a high latitude', () => {
    const center = { lat: 78, lon: 15 };

    const { north, east } = expandBounds(getBounds([center]), 500);

    expect(getDistanceM(center, { ...center, lat: north })).toBeCloseTo(500, 0);
    expect(getDistanceM(center, { ...center, lon: east })).toBeCloseTo(500, 0);
  });

  it('ends at the pole', () => {
    const bounds = expandBounds(getBounds([{ lat: 90, lon: 0 }]), 500);

    expect(bounds).toMatchObject({ north: 90, west: -180, east: 180 });
  });
});
