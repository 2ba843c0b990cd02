import { advanceNavigation } from '../navigation/advanceNavigation';
import type { Course } from '../navigation/course';
import { reverseNavigation } from '../navigation/navigationState';
import { createFixFilter } from '../recording/fixFilter';
import { breakSegment, closeSegment } from '../recording/recorder';
import { createTracePoint } from './advanceRun';
import { createUpdate, type RunState, type RunUpdate } from './runState';
import { stopTimer } from './timer';

export function applyPause(state: RunState, now: number): RunUpdate {
  if (state.status !== 'active') return createUpdate(state);
  const { acceptedFix } = state.filter;
  const lastPoint = acceptedFix && createTracePoint(acceptedFix, state.recorder.anchor?.hr ?? null);
  const { recorder, points } = closeSegment(state.recorder, lastPoint);
  return {
    state: { ...state, status: 'paused', timer: stopTimer(state.timer, now), recorder },
    events: [],
    points,
  };
}

export function applyResume(state: RunState, now: number): RunUpdate {
  if (state.status !== 'paused') return createUpdate(state);
  return createUpdate({ ...state, status: 'active', timer: { ...state.timer, runningSince: now } });
}

export function applyEnd(state: RunState, now: number): RunUpdate {
  if (state.status === 'ended') return createUpdate(state);
  const update = applyPause(state, now);
  return { ...update, state: { ...update.state, status: 'ended', endedAt: now } };
}

/** Matches the last position to `reversedCourse` at once, so that guidance does not wait for a fix. */
export function applyReverse(state: RunState, reversedCourse: Course): RunUpdate {
  const reversedNavigation = reverseNavigation(state.navigation, reversedCourse);
  const { motion } = reversedNavigation;
  if (motion === null) return createUpdate({ ...state, navigation: reversedNavigation });
  const { navigation, events } = advanceNavigation(reversedNavigation, reversedCourse, {
    ...motion,
    stepM: 0,
  });
  return createUpdate({ ...state, navigation }, events);
}

/** Continues from a state stored at `savedAt`. The time and distance since then are not part of the run. */
export function restoreRunState(state: RunState, savedAt: number, now: number): RunState {
  return {
    ...state,
    timer: { ...stopTimer(state.timer, savedAt), runningSince: state.status === 'active' ? now : null },
    signal: 'searching',
    filter: createFixFilter(now),
    recorder: breakSegment(state.recorder),
  };
}
