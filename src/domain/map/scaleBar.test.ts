import { getScaleBar } from './scaleBar';

describe('getScaleBar', () => {
  it.each([
    [1, 'km', '50 m', 50],
    [4, 'km', '200 m', 50],
    [25, 'km', '1 km', 40],
    [1, 'mi', '200 ft', 60.96],
    [100, 'mi', '2 mi', 32.19],
  ] as const)('shows %d m per pixel in %s as %s', (metersPerPixel, units, label, widthPx) => {
    expect(getScaleBar(metersPerPixel, units)).toEqual({ label, widthPx: expect.closeTo(widthPx) });
  });
});
