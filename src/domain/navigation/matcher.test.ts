import {
  createLaps,
  createTestCourse,
  filterAlerts,
  filterEvents,
  listTexts,
  LOOP,
  OUT_AND_BACK,
  OVERLAPPING_SHAPES,
  parseOffsets,
  replayPath,
  STRAIGHT_LINE,
} from '@test/factories/courses';
import { createFixes, TEST_SPEED_MPS } from '@test/factories/fixes';
import { replayFixes } from '@test/replayFixes';
import { isRouteCompleted } from './navigationState';

/** About 250 m of jitter within 6 m of 0,500. */
const STANDSTILL = '0,500 5,503 -4,497 3,495 -5,502 '.repeat(7).trim();

describe.each(OVERLAPPING_SHAPES)('on %s', (_name, route) => {
  it('keeps the progress on the correct leg', () => {
    const { progressesM } = replayPath(route, route);

    const errorsM = progressesM.map((progressM, elapsedS) => Math.abs(progressM - elapsedS * TEST_SPEED_MPS));
    expect(Math.max(...errorsM)).toBeLessThan(35);
  });

  it('announces one arrival, at the end', () => {
    const replay = replayPath(route, route);

    const arrivals = filterEvents(replay, 'arrive');
    expect(arrivals).toHaveLength(1);
    expect(replay.progressesM.length - arrivals[0].elapsedS).toBeLessThanOrEqual(12);
  });
});

describe('a loop', () => {
  it('leaves the full distance when started nearer its end than its start', () => {
    const replay = replayPath(LOOP, [[12, 0], { standS: 20 }]);

    expect(replay.progress.remainingM).toBeCloseTo(2788, -1);
    expect(filterEvents(replay, 'arrive')).toEqual([]);
  });

  it('announces no arrival to a runner who reaches its start along its last leg', () => {
    const replay = replayPath(LOOP, parseOffsets('200,0 0,0 0,300'));

    expect(filterEvents(replay, 'arrive')).toEqual([]);
    expect(replay.progress.progressM).toBeCloseTo(300, -1);
  });

  it('keeps guiding a runner who joined midway and continues past its finish', () => {
    const replay = replayPath(LOOP, parseOffsets('700,400 700,0 0,0 0,650'));

    expect(replay.guidance).toMatchObject({ type: 'turn', turn: { direction: 'right' } });
    expect(filterEvents(replay, 'arrive')).toHaveLength(1);
  });
});

describe('after the arrival', () => {
  const pathBeyondFinish = parseOffsets('0,0 0,1800');

  it('keeps recording', () => {
    const { state, distanceM } = replayPath(STRAIGHT_LINE, pathBeyondFinish);

    expect(state.status).toBe('active');
    expect(distanceM).toBeCloseTo(1800, 0);
  });

  it('raises no alert', () => {
    const replay = replayPath(STRAIGHT_LINE, pathBeyondFinish);

    expect(filterAlerts(replay)).toEqual([]);
    expect(replay.guidance).toEqual({ type: 'arrived' });
  });

  it('stays silent on an extra lap', () => {
    const replay = replayPath(createLaps(2), createLaps(3));

    expect(filterEvents(replay, 'turn', 'arrive').at(-1)?.type).toBe('arrive');
  });
});

describe('a route counts as completed', () => {
  it.each([
    [true, 'from its start to its end', '0,0 0,1500'],
    [false, 'from its middle to its end', '0,700 0,1500'],
    [false, 'from its start to its middle', '0,0 0,700'],
  ])('%s after a run %s', (expected, _description, path) => {
    const { state, course } = replayPath(STRAIGHT_LINE, parseOffsets(path));

    expect(isRouteCompleted(state.navigation, course)).toBe(expected);
  });
});

describe("where the route's author stood still", () => {
  it('passes the jitter without an alert', () => {
    const replay = replayPath(parseOffsets(`0,0 ${STANDSTILL} 0,1000`), parseOffsets('0,0 0,800'));

    expect(filterAlerts(replay)).toEqual([]);
    expect(replay.progress.remainingM).toBeCloseTo(200, -1);
  });

  it('arrives although the jitter makes the line longer', () => {
    const replay = replayPath(parseOffsets(`0,0 ${STANDSTILL}`), parseOffsets('0,0 0,500'));

    expect(filterEvents(replay, 'arrive')).toHaveLength(1);
  });
});

it.each([
  ['across the antimeridian', { lat: -16.8, lon: 179.998 }],
  ['at 82° north', { lat: 82.5, lon: -62.3 }],
  ['at 78° south', { lat: -77.8, lon: 166.7 }],
])('gives the same results %s', (_place, origin) => {
  const path = parseOffsets('0,0 0,400 70,400 70,700 0,700 0,900 500,900 0,900 0,0');
  const speedMps = 2.93;
  const expected = replayPath(OUT_AND_BACK, path, { speedMps });

  const replay = replayPath(OUT_AND_BACK, path, { speedMps, origin });

  const types = ['turn', 'off_route', 'on_route', 'arrive'] as const;
  expect(listTexts(filterEvents(replay, ...types))).toEqual(listTexts(filterEvents(expected, ...types)));
  expect(replay.distanceM).toBeCloseTo(expected.distanceM, -1);
});

it('searches the whole line only to join it, however long the route is', () => {
  const course = createTestCourse(createLaps(500));
  const search = jest.spyOn(course.line.segmentIndex, 'search');

  replayFixes(course, createFixes(createLaps(3)));

  expect(search).toHaveBeenCalledTimes(1);
});
