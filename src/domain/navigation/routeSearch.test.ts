import {
  createLaps,
  filterAlerts,
  filterEvents,
  listTexts,
  listTypes,
  LOOP,
  OUT_AND_BACK,
  parseOffsets,
  replayPath,
} from '@test/factories/courses';

describe('joining mid-route', () => {
  it('waits for a direction of travel', () => {
    const replay = replayPath(OUT_AND_BACK, [[0, 820], { standS: 30 }]);

    expect(replay.guidance).toEqual({ type: 'joining' });
    expect(replay.events).toEqual([]);
  });

  it.each([
    ['outbound', '0,500 0,560', 560],
    ['return', '0,500 0,440', 2360],
  ])('chooses the %s leg by the direction of travel', (_leg, path, expectedProgressM) => {
    const replay = replayPath(OUT_AND_BACK, parseOffsets(path));

    expect(replay.progress.progressM).toBeCloseTo(expectedProgressM, -1);
    expect(filterAlerts(replay)).toEqual([]);
  });

  it('does not take a slanted approach against the route for the wrong way', () => {
    const replay = replayPath(LOOP, parseOffsets('-100,600 0,450 0,550'));

    expect(filterAlerts(replay)).toEqual([]);
    expect(replay.progress.progressM).toBeCloseTo(550, -1);
  });
});

describe('rejoining', () => {
  it('drops the cues between leaving at km 2 and rejoining at km 3', () => {
    const route = parseOffsets('0,0 0,2300 400,2300 400,3000 800,3000');

    const replay = replayPath(route, parseOffsets('0,0 0,2000 600,2000 600,2600 400,2600 400,3000 500,3000'));

    const cuedTurnsM = replay.events.flatMap((event) =>
      event.type === 'turn' ? Math.round(event.turn.distanceM) : [],
    );
    expect(cuedTurnsM).toEqual([3400, 3400]);
  });

  it('resumes lap 3 after a detour on lap 3', () => {
    const path = [...createLaps(2), ...parseOffsets('0,30 -150,30 -150,100 0,100 0,120')];

    const replay = replayPath(createLaps(5), path);

    expect(replay.progress.progressM).toBeCloseTo(920, -1);
    expect(listTypes(filterAlerts(replay))).toEqual(['off_route', 'on_route']);
  });

  it('says how much a cross-country shortcut skipped', () => {
    const replay = replayPath(LOOP, parseOffsets('0,0 0,100 400,100 400,0 320,0'));

    expect(listTexts(filterEvents(replay, 'section_change'))).toEqual([
      'Skipped 2.3 kilometres of the route',
    ]);
  });

  it('moves up to the right leg after a cut across switchbacks', () => {
    const route = parseOffsets('0,0 150,0 150,25 0,25 0,50 150,50 150,75 0,75 0,100 150,100');

    const replay = replayPath(route, parseOffsets('0,0 40,0 40,50 150,50 150,75 50,75'));

    expect(filterEvents(replay, 'section_change')).toHaveLength(1);
    expect(replay.progress.progressM).toBeCloseTo(625, -1);
  });

  it('raises no alert on the far side of a wide street that the route uses both ways', () => {
    const route = parseOffsets('0,0 0,1000 45,1000 45,0');

    const replay = replayPath(route, parseOffsets('0,0 0,400 45,500 45,620 0,720'));

    expect(filterAlerts(replay)).toEqual([]);
  });

  it('keeps the progress when a detour only crosses another section', () => {
    const replay = replayPath(LOOP, parseOffsets('0,0 0,100 400,100 400,-100'));

    expect(replay.progress.progressM).toBeCloseTo(100, -1);
  });
});

describe('a wrong turn onto another section', () => {
  const route = parseOffsets('0,0 0,500 0,1000 -400,1000 -400,500 0,500 600,500');

  it('is announced and leaves the progress at the junction', () => {
    const replay = replayPath(route, parseOffsets('0,0 0,500 80,500'));

    expect(listTypes(filterAlerts(replay))).toEqual(['wrong_turn']);
    expect(replay.progress.progressM).toBeCloseTo(500, -1);
  });

  it('points back to the junction', () => {
    const { guidance } = replayPath(route, parseOffsets('0,0 0,500 80,500'));

    expect(guidance).toMatchObject({
      type: 'wrong_turn',
      pointer: { distanceM: expect.closeTo(80, -1), bearingDeg: expect.closeTo(270, -1) },
    });
  });

  it('ends with "Back on route" when the runner returns', () => {
    const replay = replayPath(route, parseOffsets('0,0 0,500 90,500 0,500 0,700'));

    expect(listTypes(filterAlerts(replay))).toEqual(['wrong_turn', 'on_route']);
    expect(replay.progress.progressM).toBeCloseTo(700, -1);
  });

  it('is followed, with an announcement, when the runner carries on', () => {
    const replay = replayPath(route, parseOffsets('0,0 0,500 300,500'));

    expect(listTypes(filterAlerts(replay))).toEqual(['wrong_turn', 'section_change']);
    expect(replay.progress.remainingM).toBeCloseTo(300, -1);
  });
});

describe('turning back early on an out-and-back', () => {
  it('moves to the return leg with an announcement', () => {
    const replay = replayPath(OUT_AND_BACK, parseOffsets('0,0 0,600 0,400'));

    expect(listTypes(filterAlerts(replay))).toEqual(['section_change']);
    expect(replay.progress.remainingM).toBeCloseTo(400, -1);
  });

  it('returns to the same repetition when the runner turns again', () => {
    const route = parseOffsets('0,0 0,1000 0,0 0,1000 0,0');

    const replay = replayPath(route, parseOffsets('0,0 0,600 0,500 0,800'));

    expect(replay.progress.progressM).toBeCloseTo(800, -1);
  });

  it('is no arrival when the runner only fetches something from the start', () => {
    const replay = replayPath(OUT_AND_BACK, parseOffsets('0,0 0,150 0,0 0,300'));

    expect(filterEvents(replay, 'arrive')).toEqual([]);
    expect(replay.progress.progressM).toBeCloseTo(300, -1);
  });
});
