import { TEST_ORIGIN } from '@test/factories/geo';
import { createTestFrame } from '@test/factories/mapView';
import { offsetCoordinate } from '../geo/coordinate';
import { canReuseFrame } from './frame';

describe('canReuseFrame', () => {
  it('keeps the frame while the runner covers 100 m', () => {
    expect(canReuseFrame(createTestFrame(), createTestFrame(offsetCoordinate(TEST_ORIGIN, 0, 100)))).toBe(
      true,
    );
  });

  it('replaces the frame before its edge comes into view', () => {
    expect(canReuseFrame(createTestFrame(), createTestFrame(offsetCoordinate(TEST_ORIGIN, 150, 0)))).toBe(
      false,
    );
  });

  it('replaces the frame after a zoom', () => {
    expect(canReuseFrame(createTestFrame(), createTestFrame({ zoom: 16.2 }))).toBe(false);
  });

  it('replaces a north-up frame when the map starts to rotate', () => {
    expect(canReuseFrame(createTestFrame(), createTestFrame({ headingDeg: 45 }))).toBe(false);
  });

  it('keeps a rotated frame through further turns', () => {
    expect(canReuseFrame(createTestFrame({ headingDeg: 45 }), createTestFrame({ headingDeg: 170 }))).toBe(
      true,
    );
  });
});
