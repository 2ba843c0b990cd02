import { createPoint, parseLine } from '@test/factories/planner';
import { expandBounds, getBounds } from '../geo/bounds';
import { selectTracks } from './trackSelection';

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

  it('keeps a track that passes both ends among tracks that are nearer to one', () => {
    const spurs = Array.from({ length: 10 }, () => ['0,0 0,500', '0,2500 0,3000'].map(createOutline)).flat();
    const throughTrail = createOutline('50,0 50,3000');

    expect(selectTracks([...spurs, throughTrail], from, to, bounds)).toContain(throughTrail);
  });

  it('keeps the only track at one end among a thousand at the other', () => {
    const dailyLoops = Array.from({ length: 1000 }, () => createOutline('0,0 0,2500'));
    const summitTrail = createOutline('0,2500 0,3000');

    const selection = selectTracks([...dailyLoops, summitTrail], from, to, bounds);

    expect(selection).toContain(summitTrail);
    expect(selection).toHaveLength(6);
  });
});
