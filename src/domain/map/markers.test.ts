import { createPoints, TEST_ORIGIN, type Offset } from '@test/factories/geo';
import { createTestFrame } from '@test/factories/mapView';
import { getDistanceM } from '../geo/coordinate';
import { createDistanceMarkers, createEndpointMarkers } from './markers';
import { getVisibleDistanceMarkers, getVisibleItems, removeOverlaps } from './visibleMarkers';

const LONG_LINE = createPoints([
  [0, 0],
  [10_500, 0],
]);

describe('createEndpointMarkers', () => {
  it('marks the start and the finish', () => {
    expect(createEndpointMarkers(LONG_LINE).map(({ kind }) => kind)).toEqual(['finish', 'start']);
  });

  it('marks only the start of a loop', () => {
    const loop = createPoints([
      [0, 0],
      [500, 500],
      [20, 0],
    ]);

    expect(createEndpointMarkers(loop).map(({ kind }) => kind)).toEqual(['start']);
  });
});

describe('distance markers', () => {
  it('stand at each whole mile', () => {
    const markers = createDistanceMarkers(LONG_LINE, 'mi');

    expect(markers).toHaveLength(6);
    expect(getDistanceM(TEST_ORIGIN, markers[1])).toBeCloseTo(3219, 0);
  });

  it('thin out to every fifth when zoomed out', () => {
    const markers = createDistanceMarkers(LONG_LINE, 'km');

    const visibleMarkers = getVisibleDistanceMarkers(markers, createTestFrame({ zoom: 11 }), 'km');

    expect(visibleMarkers.map(({ value }) => value)).toEqual([5, 10]);
  });
});

describe('getVisibleItems', () => {
  it('drops items outside the frame', () => {
    const [inside, ...outside] = createPoints([
      [100, 100],
      [900, 0],
      [0, -900],
    ]);

    expect(getVisibleItems([inside, ...outside], createTestFrame())).toEqual([inside]);
  });

  it('keeps items on both sides of the antimeridian', () => {
    const origin = { lat: -16.8, lon: 180 };
    const items = createPoints(
      [
        [-100, 0],
        [100, 0],
      ],
      origin,
    );

    expect(getVisibleItems(items, createTestFrame(origin))).toEqual(items);
  });

  it('thins 25,000 items to a few dozen that still span the area', () => {
    const offsets = Array.from({ length: 25_000 }, (_, index): Offset => [(index % 250) * 1.6, index / 70]);

    const items = getVisibleItems(createPoints(offsets), createTestFrame());

    expect(items.length).toBeLessThanOrEqual(60);
    expect(Math.max(...items.map((item) => getDistanceM(TEST_ORIGIN, item)))).toBeGreaterThan(400);
  });
});

describe('removeOverlaps', () => {
  it('drops an item under an obstacle', () => {
    expect(removeOverlaps(createPoints([[10, 0]]), createTestFrame(), [TEST_ORIGIN])).toEqual([]);
  });

  it.each([
    [15, 1],
    [18, 2],
  ])('keeps, at zoom %d, %d of two items 20 m apart', (zoom, itemCount) => {
    const items = createPoints([
      [0, 0],
      [20, 0],
    ]);

    expect(removeOverlaps(items, createTestFrame({ zoom }))).toHaveLength(itemCount);
  });
});
