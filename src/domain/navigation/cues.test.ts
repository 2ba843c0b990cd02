import {
  createSwitchbacks,
  filterEvents,
  listTexts,
  parseOffsets,
  replayPath,
  STRAIGHT_LINE,
} from '@test/factories/courses';
import { createFixes } from '@test/factories/fixes';
import { createPoints, type Offset } from '@test/factories/geo';
import { createTestBookmark, createTestRoute } from '@test/factories/routes';
import { replayFixes } from '@test/replayFixes';
import { createCourse } from './course';

const RIGHT_TURN = parseOffsets('0,0 0,500 500,500');

describe('turn cues', () => {
  it('are spoken 100 m and 20 m before the turn', () => {
    const cues = filterEvents(replayPath(RIGHT_TURN, RIGHT_TURN), 'turn');

    expect(listTexts(cues)).toEqual(['In 100 metres, turn right', 'In 20 metres, turn right']);
  });

  it('use feet with miles', () => {
    const cues = filterEvents(replayPath(RIGHT_TURN, RIGHT_TURN, { units: 'mi', speedMps: 2.9 }), 'turn');

    expect(listTexts(cues)).toEqual(['In 340 feet, turn right', 'In 70 feet, turn right']);
  });

  it('name the path where it is known', () => {
    const { points, turns } = createTestRoute({ points: createPoints(RIGHT_TURN) });
    const course = createCourse({
      points,
      turns: turns.map((turn) => ({ ...turn, pathName: 'River Path' })),
    });

    const { events } = replayFixes(course, createFixes(RIGHT_TURN));

    expect(events[0].text).toBe('In 100 metres, turn right onto River Path');
  });

  it('come before their thresholds in saver mode', () => {
    const [farCue, nearCue] = replayPath(RIGHT_TURN, RIGHT_TURN, { gpsMode: 'saver', speedMps: 4.7 }).events;

    expect(500 - farCue.progressM).toBeGreaterThanOrEqual(100);
    expect(500 - nearCue.progressM).toBeGreaterThanOrEqual(20);
  });

  it('are spoken once to a runner who stands on a threshold', () => {
    const replay = replayPath(RIGHT_TURN, [[0, 0], [0, 400], { standS: 300 }], { noiseSeed: 1 });

    expect(replay.events).toMatchObject([{ type: 'turn' }]);
  });

  it('give the actual distance when the previous turn is less than 100 m away', () => {
    const route = parseOffsets('0,0 0,300 80,300 80,600');

    const cues = filterEvents(replayPath(route, route), 'turn');

    expect(cues[2].text).toMatch(/^In (70|80) metres, turn left$/);
  });

  it('chain a turn within 40 m of the previous one', () => {
    const route = parseOffsets('0,0 0,300 -40,300 -40,600');

    const cues = filterEvents(replayPath(route, route), 'turn');

    expect(listTexts(cues)).toEqual([
      'In 100 metres, turn left, then right',
      'In 20 metres, turn left, then right',
      'In 20 metres, turn right',
    ]);
  });

  it('are repeated for a runner who went back and approaches the turn again', () => {
    const replay = replayPath(RIGHT_TURN, parseOffsets('0,0 0,450 0,300 0,450'));

    expect(filterEvents(replay, 'turn')).toHaveLength(2);
  });

  it('end with the finish', () => {
    const cues = filterEvents(replayPath(RIGHT_TURN, RIGHT_TURN), 'finish_ahead', 'arrive');

    expect(listTexts(cues)).toEqual(['Finish in 100 metres', 'You have reached the finish']);
  });
});

describe('ten hairpins 40 m apart', () => {
  const route = createSwitchbacks(10, 40, 16);

  it('get one chained cue each', () => {
    const cues = filterEvents(replayPath(route, route), 'turn');

    expect(cues).toHaveLength(10);
    expect(listTexts(cues.slice(0, 2))).toEqual([
      'In 20 metres, hairpin left, then hairpin right',
      'In 20 metres, hairpin right, then hairpin left',
    ]);
  });

  it('leave time to speak each cue', () => {
    const cues = filterEvents(replayPath(route, route), 'turn');

    const gapsS = cues.slice(1).map(({ elapsedS }, index) => elapsedS - cues[index].elapsedS);
    expect(Math.min(...gapsS)).toBeGreaterThanOrEqual(10);
  });
});

describe('a bookmark', () => {
  const createWaterStop = (offset: Offset) => [createTestBookmark(createPoints([offset])[0])];

  it('is spoken once, 200 m ahead', () => {
    const replay = replayPath(STRAIGHT_LINE, STRAIGHT_LINE, { bookmarks: createWaterStop([10, 700]) });

    expect(listTexts(filterEvents(replay, 'bookmark'))).toEqual(['Water in 200 metres']);
  });

  it('is shown with its distance along the route', () => {
    const bookmarks = createWaterStop([300, 500]);

    const { progress } = replayPath(RIGHT_TURN, parseOffsets('0,0 0,90'), { bookmarks });

    expect(progress.nextBookmark).toEqual({ bookmark: bookmarks[0], distanceM: expect.closeTo(710, 0) });
  });

  it('is spoken on both legs of an out-and-back', () => {
    const route = parseOffsets('0,0 0,1000 0,0');

    const replay = replayPath(route, route, { bookmarks: createWaterStop([0, 500]) });

    expect(filterEvents(replay, 'bookmark')).toHaveLength(2);
  });

  it('is ignored when it is far from the line', () => {
    const replay = replayPath(STRAIGHT_LINE, STRAIGHT_LINE, { bookmarks: createWaterStop([200, 700]) });

    expect(filterEvents(replay, 'bookmark')).toEqual([]);
  });
});
