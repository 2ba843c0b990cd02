import type { Run, Trace } from '@/domain/recording/types';
import type { Workout } from '@/domain/workout/types';
import { TEST_START_TIME } from '../fakes/core/clock';
import { createFixes, type FixOptions, type PathStep } from './fixes';

const DAY_MS = 86_400_000;

export const SHORT_WORKOUT: Workout = {
  type: 'tempo',
  steps: [
    { kind: 'warm_up', name: 'Warm-up', durationS: 120, hrZone: 2, minBpm: 110, maxBpm: 130 },
    { kind: 'work', name: 'Tempo', durationS: 480, hrZone: 4, minBpm: 150, maxBpm: 170 },
    { kind: 'cool_down', name: 'Cool-down', durationS: 90, hrZone: 2, minBpm: 110, maxBpm: 130 },
  ],
};

let runCount = 0;

/** A saved easy run of 5 km in 30 min that ended a day before `TEST_START_TIME`. */
export function createRun(overrides: Partial<Run> = {}): Run {
  const endedAt = overrides.endedAt ?? TEST_START_TIME - DAY_MS;
  const movingTimeS = overrides.movingTimeS ?? 1800;
  return {
    id: `run-${++runCount}`,
    routeId: null,
    routeName: null,
    isReversed: false,
    isRouteCompleted: false,
    state: 'saved',
    startedAt: endedAt - movingTimeS * 1000,
    endedAt,
    distanceM: 5000,
    movingTimeS,
    elevationGainM: null,
    avgHr: null,
    offRouteCount: 0,
    stepCount: null,
    workout: null,
    sessionType: 'easy',
    previewLine: [],
    ...overrides,
  };
}

/** A trace of one segment with a point per second. */
export function createTrace(path: readonly PathStep[], options: FixOptions & { hr?: number } = {}): Trace {
  const hr = options.hr ?? null;
  return [
    createFixes(path, options).map(({ lat, lon, ele, timestamp }) => ({ lat, lon, ele, t: timestamp, hr })),
  ];
}
