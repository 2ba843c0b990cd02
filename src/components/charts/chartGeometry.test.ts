import { createChartScale, findNearestIndex, interpolatePoint } from './chartGeometry';

const SIZE = { width: 116, height: 116 };
const POINTS = [
  { x: 0, y: 10 },
  { x: 10, y: 30 },
  { x: 40, y: 20 },
];

describe('createChartScale', () => {
  it('draws the highest value at the top inset and the lowest at the bottom inset', () => {
    const scale = createChartScale(POINTS, SIZE, {});

    expect([scale.getPixelY(30), scale.getPixelY(10)]).toEqual([8, 108]);
  });

  it('keeps a baseline outside the values in view', () => {
    expect(createChartScale(POINTS, SIZE, { baselineY: 60 }).getPixelY(60)).toBe(8);
  });

  it('centers values that vary by less than minYSpan', () => {
    const scale = createChartScale(POINTS, SIZE, { minYSpan: 100 });

    expect([scale.getPixelY(30), scale.getPixelY(10)]).toEqual([48, 68]);
  });

  it('centers a single point', () => {
    const scale = createChartScale([{ x: 5, y: 5 }], SIZE, {});

    expect([scale.getPixelX(5), scale.getPixelY(5)]).toEqual([58, 58]);
  });

  it('converts a pixel back to its x value', () => {
    const scale = createChartScale(POINTS, SIZE, {});

    expect(scale.getDataX(scale.getPixelX(25))).toBeCloseTo(25);
  });
});

it.each([
  [-5, 0],
  [4, 0],
  [24, 1],
  [26, 2],
  [99, 2],
])('findNearestIndex maps x = %d to index %d', (x, expectedIndex) => {
  expect(findNearestIndex(POINTS, x)).toBe(expectedIndex);
});

it.each([
  [-5, { x: 0, y: 10 }],
  [25, { x: 25, y: 25 }],
  [99, { x: 40, y: 20 }],
])('interpolatePoint maps x = %d to %j', (x, expectedPoint) => {
  expect(interpolatePoint(POINTS, x)).toEqual(expectedPoint);
});
