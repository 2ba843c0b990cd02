import {
  createLaps,
  createTestCourse,
  filterEvents,
  listTexts,
  parseOffsets,
  STRAIGHT_LINE,
} from '@test/factories/courses';
import { createFixes } from '@test/factories/fixes';
import { replayFixes } from '@test/replayFixes';

describe('a tunnel', () => {
  const course = createTestCourse(STRAIGHT_LINE);
  const fixes = createFixes(parseOffsets('0,0 0,900')).filter(
    (_, elapsedS) => elapsedS < 100 || elapsedS > 220,
  );

  it('is announced once, and so is its end', () => {
    expect(listTexts(replayFixes(course, fixes).events)).toEqual(['GPS signal lost', 'GPS signal is back']);
  });

  it('counts towards the distance and the moving time', () => {
    expect(replayFixes(course, fixes)).toMatchObject({ distanceM: expect.closeTo(900), movingTimeS: 300 });
  });

  it('that hides most of a lap ends on the lap that the pace implies', () => {
    const laps = createLaps(5);
    const lapFixes = createFixes(laps).filter((_, elapsedS) => elapsedS < 300 || elapsedS >= 420);

    expect(replayFixes(createTestCourse(laps), lapFixes).progressesM[300]).toBeCloseTo(1260, 0);
  });

  it('ends with the progress of the first fix after it', () => {
    expect(replayFixes(course, fixes).progressesM[100]).toBeCloseTo(663, 0);
  });
});

it('treats a long run of inaccurate fixes as one loss of signal', () => {
  const fixes = createFixes(parseOffsets('0,0 0,900')).map((fix, elapsedS) =>
    elapsedS < 50 ? fix : { ...fix, accuracyM: 200 },
  );

  expect(listTexts(replayFixes(null, fixes).events)).toEqual(['GPS signal lost']);
});

describe('splits', () => {
  const fixes = createFixes(parseOffsets('0,0 0,2100'));

  it('are announced for each kilometre', () => {
    expect(listTexts(replayFixes(null, fixes).events)).toEqual([
      '1 kilometre. Split time 5 minutes 33 seconds',
      '2 kilometres. Split time 5 minutes 33 seconds',
    ]);
  });

  it('cover a whole mile after a change of units mid-run', () => {
    const { state } = replayFixes(null, fixes.slice(0, 400));

    const replay = replayFixes(null, fixes.slice(400), { initialState: state, units: 'mi' });

    expect(listTexts(filterEvents(replay, 'split'))).toEqual(['1 mile. Split time 8 minutes 56 seconds']);
  });
});
