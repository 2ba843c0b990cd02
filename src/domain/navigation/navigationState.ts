import type { Course } from './course';
import { INITIAL_CUES, type CueState } from './cues';
import { INITIAL_DEVIATION, type Deviation } from './deviation';
import type { Motion } from './motion';
import { createInitialMatch, isNearFinish, MAX_SILENT_JUMP_M, type RouteMatch } from './routeMatch';

/** A route counts as completed when at most this fraction of it was skipped. */
const MAX_SKIPPED_FRACTION = 0.1;

export interface NavigationState {
  /** Null before the first fix. */
  motion: Motion | null;
  match: RouteMatch;
  deviation: Deviation;
  cues: CueState;
  offRouteCount: number;
  /** The progress that the runner made without following the line. */
  skippedM: number;
  /** True from the arrival until the runner continues round a loop that they joined midway. */
  isFinished: boolean;
  hasArrived: boolean;
}

export const INITIAL_NAVIGATION: NavigationState = {
  motion: null,
  match: createInitialMatch(),
  deviation: INITIAL_DEVIATION,
  cues: INITIAL_CUES,
  offRouteCount: 0,
  skippedM: 0,
  isFinished: false,
  hasArrived: false,
};

/** Returns the state for `reversedCourse`, with the runner at the same point of the same lap. */
export function reverseNavigation(state: NavigationState, reversedCourse: Course): NavigationState {
  const { match, motion, deviation, offRouteCount } = state;
  const { line } = reversedCourse;
  const section = match.status === 'searching' && match.candidate ? match.candidate : match;
  const mirroredM = line.lengthM - section.progressM;
  const progressM = isNearFinish(line, mirroredM) ? 0 : mirroredM;
  return {
    ...INITIAL_NAVIGATION,
    motion,
    deviation,
    offRouteCount,
    match: createInitialMatch(progressM),
    skippedM: progressM,
  };
}

export function isRouteCompleted({ hasArrived, skippedM }: NavigationState, { line }: Course): boolean {
  return hasArrived && skippedM <= Math.max(MAX_SILENT_JUMP_M, MAX_SKIPPED_FRACTION * line.lengthM);
}
