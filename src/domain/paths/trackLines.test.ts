import { createPoint, formatLine, parseLine } from '@test/factories/planner';
import { expandBounds, getBounds } from '../geo/bounds';
import { createTrackLines, selectTracks } from './trackLines';

describe('createTrackLines', () => {
  it('splits at a segment above 100 m', () => {
    const lines = createTrackLines(parseLine('0,0 0,99 0,200 0,250'));

    expect(lines.map(formatLine)).toEqual(['0,0 0,99', '0,200 0,250']);
  });

  it('drops points that have a gap on both sides', () => {
    expect(createTrackLines(parseLine('0,0 0,500 0,1000'))).toEqual([]);
  });

  it('removes jitter and keeps corners', () => {
    const lines = createTrackLines(parseLine('0,0 1,20 -1,40 0,60 50,60'));

    expect(lines.map(formatLine)).toEqual(['0,0 0,60 50,60']);
  });
});

describe('selectTracks', () => {
  const from = createPoint(0, 0);
  const to = createPoint(0, 3000);
  const bounds = expandBounds(getBounds([from, to]), 600);

  function createOutline(line: string) {
    const previewLine = parseLine(line);
    return { previewLine, bounds: getBounds(previewLine) };
  }

  it('leaves out tracks outside the bounds', () => {
    expect(selectTracks([createOutline('5000,0 5000,900')], from, to, bounds)).toEqual([]);
  });

  it('keeps the only track at one end among a thousand at the other', () => {
    const dailyLoops = Array.from({ length: 1000 }, () => createOutline('0,0 0,2500'));
    const summitTrail = createOutline('0,2500 0,3000');

    const selection = selectTracks([...dailyLoops, summitTrail], from, to, bounds);

    expect(selection).toContain(summitTrail);
    expect(selection).toHaveLength(6);
  });
});
