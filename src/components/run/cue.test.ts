import type { Guidance, RoutePointer } from '@/domain/navigation/types';
import type { Workout } from '@/domain/workout/types';
import { TEST_ORIGIN } from '@test/factories/geo';
import { createTestRoute } from '@test/factories/routes';
import { getCue } from './cue';

const [RIGHT_TURN, LEFT_TURN] = createTestRoute().turns;
const TURN_GUIDANCE: Guidance = { type: 'turn', turn: RIGHT_TURN, distanceM: 80, chainedTurn: LEFT_TURN };
const WORKOUT: Workout = {
  type: 'tempo',
  steps: [{ kind: 'work', name: 'Tempo', durationS: 600, hrZone: 4, minBpm: 150, maxBpm: 168 }],
};
const ACTIVE_RUN = {
  status: 'active',
  gpsStatus: 'good',
  guidance: TURN_GUIDANCE,
  workout: WORKOUT,
} as const;
const CONTEXT = { units: 'km', elapsedS: 30, mapHeadingDeg: 0 } as const;

function createOffRouteRun(bearings: Pick<RoutePointer, 'bearingDeg' | 'relativeBearingDeg'>) {
  const guidance: Guidance = {
    type: 'off_route',
    pointer: { target: TEST_ORIGIN, distanceM: 60, ...bearings },
  };
  return { ...ACTIVE_RUN, guidance };
}

it('shows an arrow for the next turn and one for its chained turn', () => {
  expect(getCue(ACTIVE_RUN, CONTEXT)).toMatchObject({
    icon: { material: 'turn-right' },
    chainedIcon: { material: 'turn-left' },
  });
});

it.each([
  ['weak', 'Weak GPS signal'],
  ['lost', 'GPS signal lost'],
] as const)('replaces an outdated turn while the signal is %s', (gpsStatus, expectedTitle) => {
  expect(getCue({ ...ACTIVE_RUN, gpsStatus }, CONTEXT).title).toBe(expectedTitle);
});

it('reports no GPS problem during a pause', () => {
  expect(getCue({ ...ACTIVE_RUN, status: 'paused', gpsStatus: 'lost' }, CONTEXT).title).toBe('Paused');
});

it('points a moving runner back relative to the direction of travel', () => {
  const run = createOffRouteRun({ bearingDeg: 200, relativeBearingDeg: -90 });

  expect(getCue(run, CONTEXT).iconRotationDeg).toBe(-90);
});

it('points a standing runner back relative to the top of the map', () => {
  const run = createOffRouteRun({ bearingDeg: 200, relativeBearingDeg: null });

  expect(getCue(run, { ...CONTEXT, mapHeadingDeg: 50 }).iconRotationDeg).toBe(150);
});

it.each([
  [30, '9:30'],
  [601, 'Free run'],
])('titles a free run %d s into its workout "%s"', (elapsedS, expectedTitle) => {
  const run = { ...ACTIVE_RUN, guidance: { type: 'free_run' } } as const;

  expect(getCue(run, { ...CONTEXT, elapsedS }).title).toBe(expectedTitle);
});
