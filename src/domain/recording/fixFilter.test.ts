import { createTestCourse, parseOffsets, STRAIGHT_LINE } from '@test/factories/courses';
import { createFix, createFixes, shiftFixes } from '@test/factories/fixes';
import { TEST_START_TIME } from '@test/fakes/core/clock';
import { replayFixes } from '@test/replayFixes';
import { createFixFilter, filterFix, type FixFilterState } from './fixFilter';
import type { Fix } from './types';

const course = createTestCourse(STRAIGHT_LINE);
const cleanFixes = createFixes(parseOffsets('0,0 0,600'));

describe('an 8 s spike of 60 m', () => {
  const fixes = shiftFixes(cleanFixes, { eastM: 60, startS: 100, durationS: 8 });

  it.each([
    ['high', 1],
    ['saver', 1],
    ['saver', 5],
  ] as const)(
    'raises no alert and adds no distance in %s mode with a fix every %d s',
    (gpsMode, intervalS) => {
      const replay = replayFixes(
        course,
        fixes.filter((_, index) => index % intervalS === 0),
        { gpsMode },
      );

      expect(replay.events).toEqual([]);
      expect(replay.distanceM).toBeCloseTo(600, 0);
    },
  );
});

describe('a faulty fix raises no alert and adds no distance', () => {
  const time = cleanFixes[100].timestamp;

  it.each<[string, Fix]>([
    ['at 0,0', createFix([0, 0], { lat: 0, lon: 0, timestamp: time + 1 })],
    ['without a position', createFix([0, 0], { lat: NaN, timestamp: time + 1 })],
    ['with a negative accuracy', createFix([15, 300], { accuracyM: -1, timestamp: time + 900 })],
    ['without a time', createFix([15, 300], { timestamp: NaN })],
    ['with a duplicate time', createFix([10, 300], { timestamp: time })],
    ['out of order', cleanFixes[96]],
  ])('%s', (_fault, fix) => {
    const replay = replayFixes(course, [...cleanFixes.slice(0, 101), fix, ...cleanFixes.slice(101)]);

    expect(replay.events).toEqual([]);
    expect(replay.distanceM).toBeCloseTo(600, 0);
  });
});

it('ignores a cached fix from before the run', () => {
  const staleFix = createFix([0, 0], { timestamp: TEST_START_TIME - 60_000 });

  expect(filterFix(createFixFilter(TEST_START_TIME), staleFix, 'high').type).toBe('ignored');
});

it.each([
  [50, 'accepted'],
  [51, 'inaccurate'],
])('treats an accuracy of %d m as %s', (accuracyM, expectedType) => {
  const verdict = filterFix(createFixFilter(TEST_START_TIME), createFix([0, 0], { accuracyM }), 'high');

  expect(verdict.type).toBe(expectedType);
});

it('recovers from a wrong first fix without counting the jump', () => {
  const fixes = shiftFixes(cleanFixes, { eastM: 2000, startS: 0, durationS: 1 });

  const { distanceM } = replayFixes(null, fixes);

  expect(distanceM).toBeGreaterThan(560);
  expect(distanceM).toBeLessThan(600);
});

it('counts the distance of an underpass in which the receiver repeats its last position', () => {
  const fixes = cleanFixes.map((fix, elapsedS) =>
    elapsedS > 100 && elapsedS <= 120 ? { ...cleanFixes[100], timestamp: fix.timestamp } : fix,
  );

  expect(replayFixes(null, fixes).distanceM).toBeCloseTo(600, 0);
});

it('does not count the jumps of a lasting reflection', () => {
  const fixes = shiftFixes(cleanFixes, { eastM: 60, startS: 100, durationS: 30 });

  expect(replayFixes(null, fixes).distanceM).toBeLessThan(600);
});

describe('saver mode', () => {
  const filter: FixFilterState = { ...createFixFilter(TEST_START_TIME), acceptedFix: createFix([0, 0]) };

  it.each([
    [9, 4000, 'ignored'],
    [11, 2000, 'accepted'],
    [0, 4990, 'accepted'],
  ])('treats a fix after %d m and %d ms as %s', (northM, elapsedMs, expectedType) => {
    const fix = createFix([0, northM], { timestamp: TEST_START_TIME + elapsedMs });

    expect(filterFix(filter, fix, 'saver').type).toBe(expectedType);
  });
});
