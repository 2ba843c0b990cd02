import { getDistanceM } from '../geo/coordinate';
import { advanceNavigation } from '../navigation/advanceNavigation';
import type { Motion } from '../navigation/motion';
import { filterFix } from '../recording/fixFilter';
import { breakSegment, isWithinPace, recordPoint, type RecorderState } from '../recording/recorder';
import type { Fix, TracePoint } from '../recording/types';
import { createUpdate, type RunContext, type RunEvent, type RunState, type RunUpdate } from './runState';
import { advanceSplits } from './splits';
import { getElapsedS } from './timer';
import { advanceWorkout } from './workoutProgress';

/** Three missed fixes in saver mode. */
const SIGNAL_TIMEOUT_MS = 15_000;

export function createTracePoint({ lat, lon, ele, timestamp }: Fix, hr: number | null): TracePoint {
  return { lat, lon, ele, t: Math.round(timestamp), hr };
}

/** `recorder` includes `fix`; `state` does not yet. */
function createMotion(state: RunState, fix: Fix, recorder: RecorderState, reachedAt: number): Motion {
  const previous = state.navigation.motion;
  const elapsedS = previous ? (fix.timestamp - previous.timestamp) / 1000 : 0;
  return {
    position: fix,
    headingDeg: recorder.smoothedSpeedMps === null ? null : recorder.headingDeg,
    stepM: previous ? getDistanceM(previous.position, fix) : 0,
    estimatedStepM: (state.recorder.smoothedSpeedMps ?? 0) * elapsedS,
    timestamp: fix.timestamp,
    reachedAt,
  };
}

/** Records and navigates. `jumpedAt` is set when the position has jumped. */
function applyFix(state: RunState, fix: Fix, jumpedAt: number | null, context: RunContext): RunUpdate {
  const point = createTracePoint(fix, context.heartRateBpm);
  const isContinuous = jumpedAt === null || isWithinPace(state.recorder, point);
  const { recorder, points } = recordPoint(
    isContinuous ? state.recorder : breakSegment(state.recorder),
    point,
  );
  const { splitTimes, event } = advanceSplits(state.splitTimes, state.recorder, recorder, context.units);
  const splitEvents = event ? [event] : [];
  if (context.course === null)
    return { state: { ...state, recorder, splitTimes }, events: splitEvents, points };

  const motion = createMotion(state, fix, recorder, jumpedAt ?? fix.timestamp);
  const { navigation, events } = advanceNavigation(state.navigation, context.course, motion);
  return {
    state: { ...state, recorder, splitTimes, navigation },
    events: [...events, ...splitEvents],
    points,
  };
}

/** Processes one fix. It returns the same `state` object when the fix changes nothing. */
export function advanceRun(state: RunState, fix: Fix, context: RunContext): RunUpdate {
  if (state.status === 'ended') return createUpdate(state);
  const verdict = filterFix(state.filter, fix, context.gpsMode);
  switch (verdict.type) {
    case 'ignored':
      return createUpdate(state);
    case 'inaccurate':
      return createUpdate(state.signal === 'lost' ? state : { ...state, signal: 'weak' });
    case 'spike':
      return createUpdate({ ...state, filter: verdict.filter });
    case 'accepted':
    case 'relocated': {
      const locatedState: RunState = { ...state, filter: verdict.filter, signal: 'good' };
      if (state.status === 'paused') return createUpdate(locatedState);
      const update = applyFix(
        locatedState,
        fix,
        verdict.type === 'relocated' ? verdict.jumpedAt : null,
        context,
      );
      if (state.signal !== 'lost') return update;
      return { ...update, events: [{ type: 'signal_restored' }, ...update.events] };
    }
  }
}

function hasSignalTimedOut({ signal, filter }: RunState, now: number): boolean {
  return signal !== 'lost' && filter.acceptedFix !== null && now - filter.minTimestamp >= SIGNAL_TIMEOUT_MS;
}

/** Applies the rules that depend on time alone: signal loss and the workout. */
export function advanceTime(previousState: RunState, now: number, context: RunContext): RunUpdate {
  const isSignalLost = hasSignalTimedOut(previousState, now);
  const state: RunState = isSignalLost ? { ...previousState, signal: 'lost' } : previousState;
  if (state.status !== 'active') return createUpdate(state);

  const events: RunEvent[] = isSignalLost ? [{ type: 'signal_lost' }] : [];
  if (context.workout === null) return createUpdate(state, events);
  const elapsedS = getElapsedS(state.timer, now);
  const { state: workout, event } = advanceWorkout(
    state.workout,
    context.workout,
    elapsedS,
    context.heartRateBpm,
  );
  if (event) events.push(event);
  return createUpdate(workout === state.workout ? state : { ...state, workout }, events);
}
