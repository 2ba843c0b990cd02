import { createPoint, formatLine, parseLine } from '@test/factories/planner';
import { createTrackLines } from './trackLines';

describe('createTrackLines', () => {
  it('splits at a segment above 100 m', () => {
    const lines = createTrackLines(parseLine('0,0 0,99 0,200 0,250'));

    expect(lines.map(formatLine)).toEqual(['0,0 0,99', '0,200 0,250']);
  });

  it('drops points that have a gap on both sides', () => {
    expect(createTrackLines(parseLine('0,0 0,500 0,1000'))).toEqual([]);
  });

  it('keeps the ends and the corner of a line that is simplified in sections', () => {
    const points = Array.from({ length: 61 }, (_, index) =>
      createPoint(Math.max(0, index - 40) * 10, Math.min(index, 40) * 10),
    );

    expect(createTrackLines(points).map(formatLine)).toEqual(['0,0 0,320 0,400 200,400']);
  });

  it('removes jitter and keeps corners', () => {
    const lines = createTrackLines(parseLine('0,0 1,20 -1,40 0,60 50,60'));

    expect(lines.map(formatLine)).toEqual(['0,0 0,60 50,60']);
  });
});
