import fc from 'fast-check';
import { createSwitchbacks, parseOffsets } from '@test/factories/courses';
import { createFixes, type FixOptions, type PathStep } from '@test/factories/fixes';
import { replayFixes, type ReplayOptions } from '@test/replayFixes';
import { getCurrentSpeedMps } from './recorder';
import { summarizeTrace } from './traceAnalysis';

const PARAMETERS = { seed: 3, numRuns: 50 };
const RUN_WITH_STOP: PathStep[] = [[0, 0], [0, 600], { standS: 600 }, [0, 1200]];

const conditions = fc.record({
  noiseSeed: fc.integer({ min: 1 }),
  gpsMode: fc.constantFrom('high' as const, 'saver' as const),
});

function recordPath(path: PathStep[], options: FixOptions & ReplayOptions = {}) {
  const fixes = createFixes(path, options);
  const replay = replayFixes(null, fixes, options);
  return {
    ...replay,
    speedMps: getCurrentSpeedMps(replay.state.recorder, fixes[fixes.length - 1].timestamp),
  };
}

describe('with any GPS noise, in both modes', () => {
  it('adds under 30 m in ten minutes of standing', () => {
    fc.assert(
      fc.property(conditions, (options) => {
        expect(recordPath([[0, 0], { standS: 600 }], options).distanceM).toBeLessThan(30);
      }),
      PARAMETERS,
    );
  });

  it('leaves a stop out of the moving time', () => {
    fc.assert(
      fc.property(conditions, (options) => {
        expect(Math.abs(recordPath(RUN_WITH_STOP, options).movingTimeS - 400)).toBeLessThan(45);
      }),
      PARAMETERS,
    );
  });

  it('measures a run within 3%', () => {
    fc.assert(
      fc.property(conditions, (options) => {
        expect(Math.abs(recordPath(parseOffsets('0,0 0,3000'), options).distanceM - 3000)).toBeLessThan(90);
      }),
      PARAMETERS,
    );
  });

  it('counts a climb at 0.6 m/s as moving', () => {
    fc.assert(
      fc.property(conditions, (options) => {
        const { distanceM, movingTimeS } = recordPath(parseOffsets('0,0 0,600'), {
          ...options,
          speedMps: 0.6,
        });

        expect(movingTimeS).toBeGreaterThan(950);
        expect(Math.abs(distanceM - 600)).toBeLessThan(60);
      }),
      PARAMETERS,
    );
  });

  it('records a trace that has the same distance and moving time as the run', () => {
    fc.assert(
      fc.property(conditions, (options) => {
        const { trace, distanceM, movingTimeS } = recordPath(RUN_WITH_STOP, options);

        expect(summarizeTrace(trace)).toMatchObject({ distanceM, movingTimeS });
      }),
      PARAMETERS,
    );
  });

  it('records points in the order of time', () => {
    fc.assert(
      fc.property(conditions, (options) => {
        const times = recordPath(RUN_WITH_STOP, options).trace[0].map(({ t }) => t);

        expect(times.filter((time, index) => time <= times[index - 1])).toEqual([]);
      }),
      PARAMETERS,
    );
  });

  it('keeps the current speed within 20% of a steady speed', () => {
    fc.assert(
      fc.property(conditions, (options) => {
        expect(Math.abs(recordPath(parseOffsets('0,0 0,600'), options).speedMps! - 3)).toBeLessThan(0.6);
      }),
      PARAMETERS,
    );
  });
});

it('does not take the hairpins of a slow climb for stops', () => {
  const { movingTimeS } = recordPath(createSwitchbacks(9, 60, 40), { speedMps: 0.6 });

  expect(movingTimeS).toBeGreaterThan(970);
});

describe('the current speed', () => {
  it('falls as soon as the runner stands', () => {
    expect(recordPath([[0, 0], [0, 300], { standS: 15 }]).speedMps).toBeLessThanOrEqual(1);
  });

  it('is null once the stop is detected', () => {
    expect(recordPath([[0, 0], [0, 300], { standS: 45 }]).speedMps).toBeNull();
  });
});
