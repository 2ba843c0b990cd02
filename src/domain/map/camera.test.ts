import { createPoints, TEST_ORIGIN } from '@test/factories/geo';
import { createCamera, NO_PADDING, TEST_MAP_SIZE } from '@test/factories/mapView';
import { getBounds } from '../geo/bounds';
import { offsetCoordinate, type Coordinate } from '../geo/coordinate';
import { projectCoordinate } from '../geo/projection';
import { fitCamera, panCamera } from './camera';
import type { MapCamera } from './types';
import { convertToWorldCamera, getScreenOffset, MAX_ZOOM, moveCamera, zoomCamera } from './worldCamera';

function getPixel(camera: MapCamera, coordinate: Coordinate) {
  const { x, y } = getScreenOffset(convertToWorldCamera(camera), projectCoordinate(coordinate));
  return { x: Math.round(x + TEST_MAP_SIZE.width / 2), y: Math.round(y + TEST_MAP_SIZE.height / 2) };
}

describe('fitCamera', () => {
  it.each([
    ['in Gothenburg', TEST_ORIGIN],
    ['across the antimeridian', { lat: -16.8, lon: 179.995 }],
    ['on Svalbard', { lat: 78.2, lon: 15.6 }],
  ])('fills the area inside the padding %s', (_, origin) => {
    const points = createPoints(
      [
        [0, 0],
        [3000, 0],
      ],
      origin,
    );

    const camera = fitCamera(getBounds(points), TEST_MAP_SIZE, { top: 100, right: 60, bottom: 0, left: 20 });

    expect(points.map((point) => getPixel(camera, point))).toEqual([
      { x: 20, y: 200 },
      { x: 340, y: 200 },
    ]);
  });

  it('shows the surroundings of a single point', () => {
    const camera = fitCamera(getBounds([TEST_ORIGIN]), TEST_MAP_SIZE, NO_PADDING);

    expect(camera.zoom).toBe(17);
  });

  it('still fits when the padding is larger than the view', () => {
    const bounds = getBounds(
      createPoints([
        [0, 0],
        [0, 1000],
      ]),
    );

    const camera = fitCamera(bounds, TEST_MAP_SIZE, { ...NO_PADDING, bottom: 500 });

    expect(camera.zoom).toBeGreaterThan(10);
  });
});

describe('a rotated camera', () => {
  const eastUpCamera = createCamera({ headingDeg: 90 });

  it('shows its heading at the top', () => {
    const pixel = getPixel(eastUpCamera, offsetCoordinate(TEST_ORIGIN, 128, 0));

    expect(pixel).toEqual({ x: 200, y: 50 });
  });

  it('pans along its heading', () => {
    const camera = panCamera(eastUpCamera, { x: 0, y: -100 });

    expect(getPixel(createCamera(), camera)).toEqual({ x: 300, y: 150 });
  });
});

describe('zoomCamera', () => {
  const camera = convertToWorldCamera(createCamera({ headingDeg: 30 }));

  it('keeps the focal point under the fingers', () => {
    const focalOffset = { x: 80, y: -40 };
    const focalPoint = moveCamera(camera, focalOffset);

    const zoomedCamera = zoomCamera(camera, 1.5, focalOffset);

    expect(getScreenOffset(zoomedCamera, focalPoint)).toEqual({
      x: expect.closeTo(80),
      y: expect.closeTo(-40),
    });
  });

  it('stops at the highest zoom', () => {
    expect(zoomCamera(camera, 10, { x: 0, y: 0 }).zoom).toBe(MAX_ZOOM);
  });
});
