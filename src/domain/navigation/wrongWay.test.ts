import {
  createLaps,
  createSwitchbacks,
  createTestCourse,
  filterAlerts,
  filterEvents,
  listTexts,
  listTypes,
  LOLLIPOP,
  LOOP,
  parseOffsets,
  replayPath,
  STRAIGHT_LINE,
} from '@test/factories/courses';
import { TEST_SPEED_MPS } from '@test/factories/fixes';
import { applyReverse } from '../run/runTransitions';
import { getGuidance } from './guidance';

describe('running against the route', () => {
  it.each([
    ['after turning back', STRAIGHT_LINE, '0,0 0,600 0,300', 600],
    ['from its finish', STRAIGHT_LINE, '0,1500 0,1200', 0],
    ['from the top of its switchbacks', createSwitchbacks(8, 120, 30), '119,135 0,120', 0],
    ['all the way round a loop', LOOP, '0,0 700,0 700,700 0,700 0,0', 0],
    ['from the start of a loop', LOOP, '0,0 400,0', 0],
    ['into the loop of a lollipop', LOLLIPOP, '0,0 0,500 200,500 200,700', 500],
  ])('%s is announced once, within 60 m', (_case, route, path, onsetM) => {
    const alerts = filterAlerts(replayPath(route, parseOffsets(path)));

    expect(listTexts(alerts)).toEqual(['Wrong way. Turn around']);
    expect(alerts[0].elapsedS * TEST_SPEED_MPS - onsetM).toBeLessThanOrEqual(60);
  });

  it('ends without an arrival when the runner returns to the start of a loop', () => {
    const replay = replayPath(LOOP, parseOffsets('0,0 120,0 0,0 0,200'));

    expect(listTypes(replay.events)).toEqual(['wrong_way', 'on_route']);
    expect(replay.progress.progressM).toBeCloseTo(200, -1);
  });

  it.each(['high', 'saver'] as const)('stays the wrong way down close switchbacks in %s mode', (gpsMode) => {
    const route = createSwitchbacks(10, 120, 15);

    const replay = replayPath(route, [...route].reverse(), { gpsMode, noiseSeed: 1 });

    expect(listTypes(filterAlerts(replay))).toEqual(['wrong_way']);
    expect(replay.guidance).toEqual({ type: 'wrong_way' });
  });

  it('resumes the same lap after going back half a lap', () => {
    const path = [...createLaps(2), ...parseOffsets('0,130 70,130 70,60 70,130 0,130 0,30 0,100')];

    const replay = replayPath(createLaps(5), path);

    expect(listTypes(filterAlerts(replay))).toEqual(['wrong_way', 'on_route']);
    expect(replay.progress.progressM).toBeCloseTo(900, -1);
  });

  it("still guides down a lollipop's stem to the finish", () => {
    const replay = replayPath(LOLLIPOP, [...LOLLIPOP].reverse());

    expect(filterEvents(replay, 'arrive')).toHaveLength(1);
  });
});

describe('Reverse', () => {
  const reversedLoop = createTestCourse([...LOOP].reverse());

  it('continues from the same point with left and right swapped', () => {
    const { state } = replayPath(LOOP, parseOffsets('0,0 100,0'));

    const { navigation } = applyReverse(state, reversedLoop).state;

    expect(getGuidance(navigation, reversedLoop)).toMatchObject({
      turn: { direction: 'left' },
      distanceM: expect.closeTo(600, -1),
    });
  });

  it('leaves the full distance at the start of a loop', () => {
    const { state } = replayPath(LOOP, [[0, 0], { standS: 5 }]);

    const update = applyReverse(state, reversedLoop);

    expect(update.state.navigation.match).toMatchObject({ status: 'following', progressM: 0 });
    expect(update.events).toEqual([]);
  });
});
