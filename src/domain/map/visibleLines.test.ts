import { createPoints, TEST_ORIGIN, type Offset } from '@test/factories/geo';
import { createTestFrame } from '@test/factories/mapView';
import { densifyOffsets } from '@test/factories/routes';
import { calculateSum } from '@/utils/math';
import { getLineLengthM } from '../geo/line';
import type { MapLine, MapLineKind } from './types';
import { getVisibleLines } from './visibleLines';

/** 600 m from south to north in 1,200 segments, which is five chunks. */
const DENSE_OFFSETS = densifyOffsets(
  [
    [0, -300],
    [0, 300],
  ],
  0.5,
);

function createLine(offsets: readonly Offset[], origin = TEST_ORIGIN): MapLine {
  return { id: 'line', kind: 'route', points: createPoints(offsets, origin) };
}

function getTotalLengthM(lines: MapLine[], kind: MapLineKind = 'route') {
  return calculateSum(lines.filter((line) => line.kind === kind).map(({ points }) => getLineLengthM(points)));
}

function countRebuiltParts(before: MapLine[], after: MapLine[]) {
  return after.filter(({ points }) => !before.some((line) => line.points === points)).length;
}

describe('getVisibleLines', () => {
  it('clips a long segment to the frame', () => {
    const lines = getVisibleLines(
      [
        createLine([
          [-50_000, 0],
          [50_000, 0],
        ]),
      ],
      createTestFrame(),
    );

    expect(getTotalLengthM(lines)).toBeCloseTo(920, -1);
  });

  it('splits a line that leaves the frame and returns', () => {
    const line = createLine([
      [0, 0],
      [0, 2000],
      [100, 2000],
      [100, 0],
    ]);

    expect(getVisibleLines([line], createTestFrame())).toHaveLength(2);
  });

  it.each<[string, Offset[]]>([
    [
      'is outside the frame',
      [
        [2000, 0],
        [2000, 500],
      ],
    ],
    ['has one point', [[0, 0]]],
    ['is empty', []],
  ])('draws nothing of a line that %s', (_, offsets) => {
    expect(getVisibleLines([createLine(offsets)], createTestFrame())).toEqual([]);
  });

  it.each([
    [16, 3],
    [12, 2],
  ])('keeps, at zoom %d, %d points of a line with a 5 m kink', (zoom, pointCount) => {
    const [line] = getVisibleLines(
      [
        createLine([
          [0, 0],
          [5, 100],
          [0, 200],
        ]),
      ],
      createTestFrame({ zoom }),
    );

    expect(line.points).toHaveLength(pointCount);
  });

  it.each([179.9999, -179.9999])('draws a line across the antimeridian from a camera at %d°', (lon) => {
    const line = createLine(
      [
        [-200, 0],
        [200, 0],
      ],
      { lat: -16.8, lon: 180 },
    );

    const lines = getVisibleLines([line], createTestFrame({ lat: -16.8, lon }));

    expect(getTotalLengthM(lines)).toBeCloseTo(400, 0);
  });

  it('draws the part before the progress as a trace', () => {
    const lines = getVisibleLines([{ ...createLine(DENSE_OFFSETS), progressM: 200 }], createTestFrame());

    expect(getTotalLengthM(lines, 'trace')).toBeCloseTo(200, 0);
    expect(getTotalLengthM(lines, 'route')).toBeCloseTo(400, 0);
  });

  it('rebuilds only the two parts beside an advancing progress', () => {
    const frame = createTestFrame();
    const line = createLine(DENSE_OFFSETS);
    const before = getVisibleLines([{ ...line, progressM: 200 }], frame);

    const after = getVisibleLines([{ ...line, progressM: 203 }], frame);

    expect([countRebuiltParts(before, after), after.length]).toEqual([2, 6]);
  });

  it('rebuilds only the last part of a growing line', () => {
    const frame = createTestFrame();
    const line = createLine(DENSE_OFFSETS);
    const before = getVisibleLines([{ ...line, points: line.points.slice(0, -1) }], frame);

    const after = getVisibleLines([line], frame);

    expect([countRebuiltParts(before, after), after.length]).toEqual([1, 5]);
  });

  it('redraws a line whose ends stay while its middle moves', () => {
    const frame = createTestFrame();
    const [start, middle, movedMiddle, end] = createPoints([
      [0, 0],
      [0, 40],
      [30, 40],
      [0, 80],
    ]);
    getVisibleLines([{ id: 'line', kind: 'route', points: [start, middle, end] }], frame);

    const lines = getVisibleLines([{ id: 'line', kind: 'route', points: [start, movedMiddle, end] }], frame);

    expect(getTotalLengthM(lines)).toBeCloseTo(100, 0);
  });
});
