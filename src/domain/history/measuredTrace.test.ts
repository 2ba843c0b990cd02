import { createPoints, type Offset } from '@test/factories/geo';
import { createTrace } from '@test/factories/runs';
import { TEST_START_TIME } from '@test/fakes/core/clock';
import { getBookmarkDistanceM, measureTrace } from './measuredTrace';

/** 300 m north and back, at 3 m/s. */
const OUT_AND_BACK = measureTrace(
  createTrace([
    [0, 0],
    [0, 300],
    [0, 0],
  ]),
);

function createBookmark(offset: Offset, elapsedS: number) {
  return { ...createPoints([offset])[0], createdAt: TEST_START_TIME + elapsedS * 1000 };
}

it('adds no distance between two segments', () => {
  const trace = [
    ...createTrace([
      [0, 0],
      [0, 90],
    ]),
    ...createTrace([
      [0, 500],
      [0, 590],
    ]),
  ];

  expect(measureTrace(trace).distancesM.at(-1)).toBeCloseTo(180);
});

it('locates a bookmark at the tap, not where the note was finished', () => {
  expect(getBookmarkDistanceM(OUT_AND_BACK, createBookmark([0, 100], 90))).toBeCloseTo(100, -2);
});

it('locates a bookmark on the return leg', () => {
  expect(getBookmarkDistanceM(OUT_AND_BACK, createBookmark([0, 100], 170))).toBeCloseTo(500, -2);
});

it('locates a bookmark away from the trace by its time', () => {
  expect(getBookmarkDistanceM(OUT_AND_BACK, createBookmark([200, 300], 100))).toBeCloseTo(300, -1);
});

it('locates a bookmark at the start when nothing was recorded', () => {
  expect(getBookmarkDistanceM(measureTrace([]), createBookmark([0, 0], 5))).toBe(0);
});
