import { createPoints, type Offset } from '@test/factories/geo';
import { findNearestOnSegment } from './segment';

it.each<[string, Offset, Offset, number, number]>([
  ['beside the segment', [0, 100], [30, 25], 0.25, 30],
  ['before its start', [0, 100], [30, -40], 0, 50],
  ['beyond its end', [0, 100], [30, 140], 1, 50],
  ['near a segment without length', [0, 0], [30, 40], 0, 50],
])('locates a target %s', (_case, endOffset, targetOffset, fraction, offsetM) => {
  const [start, end, target] = createPoints([[0, 0], endOffset, targetOffset]);

  expect(findNearestOnSegment(start, end, target)).toEqual({
    fraction: expect.closeTo(fraction),
    offsetM: expect.closeTo(offsetM),
  });
});
