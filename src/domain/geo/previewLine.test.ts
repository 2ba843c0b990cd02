import { createPoints, type Offset } from '@test/factories/geo';
import { getLineLengthM } from './line';
import { createPreviewLine } from './previewLine';

const circle = createPoints(
  Array.from({ length: 50_000 }, (_, index): Offset => [
    1000 * Math.cos(index / 7958),
    1000 * Math.sin(index / 7958),
  ]),
);

it('reduces 50,000 points to a few dozen', () => {
  expect(createPreviewLine(circle).length).toBeLessThan(50);
});

it('keeps the length of the outline within 2%', () => {
  expect(getLineLengthM(createPreviewLine(circle)) / getLineLengthM(circle)).toBeGreaterThan(0.98);
});
