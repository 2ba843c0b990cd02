import fc from 'fast-check';
import { filterAlerts, filterEvents, OVERLAPPING_SHAPES, replayPath } from '@test/factories/courses';
import type { Offset } from '@test/factories/geo';
import { densifyOffsets } from '@test/factories/routes';

const PARAMETERS = { seed: 3, numRuns: 60 };
const BLOCK_M = 150;
const GRID_STEPS: Offset[] = [
  [0, 1],
  [1, 0],
  [0, -1],
  [-1, 0],
];

const conditions = fc.record({
  noiseSeed: fc.integer({ min: 1 }),
  speedMps: fc.integer({ min: 15, max: 50 }).map((value) => value / 10),
  gpsMode: fc.constantFrom('high' as const, 'saver' as const),
  origin: fc.record({ lat: fc.integer({ min: -80, max: 80 }), lon: fc.constantFrom(-120, 11, 179.999) }),
});

/** A random walk on a street grid, which crosses and retraces itself at will. */
const gridRoute = fc.array(fc.constantFrom(...GRID_STEPS), { minLength: 4, maxLength: 16 }).map((steps) =>
  steps.reduce<Offset[]>(
    (offsets, [east, north]) => {
      const [eastM, northM] = offsets[offsets.length - 1];
      return [...offsets, [eastM + east * BLOCK_M, northM + north * BLOCK_M]];
    },
    [[0, 0]],
  ),
);

const anyRoute = fc
  .tuple(
    fc.oneof(gridRoute, fc.constantFrom(...OVERLAPPING_SHAPES.map(([, route]) => route))),
    fc.constantFrom(2, 20, 5000),
  )
  .map(([route, spacingM]) => densifyOffsets(route, spacingM));

describe('a runner who follows any route with GPS noise', () => {
  it('gets no alert and exactly one arrival', () => {
    fc.assert(
      fc.property(anyRoute, conditions, (route, options) => {
        const replay = replayPath(route, route, options);

        expect(filterAlerts(replay)).toEqual([]);
        expect(filterEvents(replay, 'arrive')).toHaveLength(1);
      }),
      PARAMETERS,
    );
  });

  it('is never matched to another leg', () => {
    fc.assert(
      fc.property(anyRoute, conditions, (route, options) => {
        const { progressesM } = replayPath(route, route, options);

        const errorsM = progressesM.map((progressM, elapsedS) =>
          Math.abs(progressM - elapsedS * options.speedMps),
        );
        expect(Math.max(...errorsM)).toBeLessThan(60);
      }),
      PARAMETERS,
    );
  });
});

describe('a runner who ignores the route', () => {
  it('has a progress within the route and at most one arrival', () => {
    fc.assert(
      fc.property(gridRoute, gridRoute, conditions, (route, path, options) => {
        const replay = replayPath(route, path, options);

        expect(Math.min(...replay.progressesM)).toBeGreaterThanOrEqual(0);
        expect(Math.max(...replay.progressesM)).toBeLessThanOrEqual(replay.course.routeLengthM);
        expect(filterEvents(replay, 'arrive').length).toBeLessThanOrEqual(1);
      }),
      PARAMETERS,
    );
  });

  it('has a state that survives JSON', () => {
    fc.assert(
      fc.property(gridRoute, gridRoute, conditions, (route, path, options) => {
        const { state } = replayPath(route, path, options);

        const invalidKeys: string[] = [];
        JSON.stringify(state, (key, value) => {
          if (value === undefined || (typeof value === 'number' && !Number.isFinite(value)))
            invalidKeys.push(key);
          return value;
        });
        expect(invalidKeys).toEqual([]);
      }),
      PARAMETERS,
    );
  });
});
