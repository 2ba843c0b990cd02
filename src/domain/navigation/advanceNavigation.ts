import type { Course } from './course';
import { advanceCues, INITIAL_CUES } from './cues';
import { advanceDeviation } from './deviation';
import { createForkPointer, createRoutePointer } from './guidance';
import { advanceMatch } from './matcher';
import { JOIN_DISTANCE_M, LEAVE_DISTANCE_M, type Motion } from './motion';
import { isRouteCompleted, type NavigationState } from './navigationState';
import { findProjections, type RouteLine } from './routeLine';
import {
  createInitialMatch,
  isLoop,
  isNearFinish,
  isSectionChange,
  MAX_SILENT_JUMP_M,
  type RouteMatch,
  type SearchingMatch,
} from './routeMatch';
import type { NavigationEvent } from './types';

const ARRIVAL_DISTANCE_M = 30;

interface NavigationUpdate {
  navigation: NavigationState;
  events: NavigationEvent[];
}

/** The state after one stage of `advanceNavigation`, and what that stage announces. */
interface StageResult {
  state: NavigationState;
  event?: NavigationEvent;
}

/** Ends a search: the runner follows the route again at `match`. */
function resumeFollowing(state: NavigationState, search: SearchingMatch, match: RouteMatch): StageResult {
  const jumpM = match.progressM - search.progressM;
  // A runner who is back before a turn needs its cues again.
  const cues = jumpM < -JOIN_DISTANCE_M || search.alert !== null ? INITIAL_CUES : state.cues;
  const nextState = { ...state, cues, skippedM: state.skippedM + jumpM };
  if (isSectionChange(search, match.progressM)) {
    return { state: nextState, event: { type: 'section_change', jumpM } };
  }
  return { state: nextState, event: search.alert === null ? undefined : { type: 'on_route' } };
}

function updateMatch(previousState: NavigationState, { line }: Course, motion: Motion): StageResult {
  const previousMatch = previousState.match;
  const match = advanceMatch(line, previousMatch, motion);
  const state = { ...previousState, motion, match };
  if (previousMatch.status === 'following') return { state };
  if (match.status === 'following') return resumeFollowing(state, previousMatch, match);
  if (match.alert === 'wrong_way' && previousMatch.alert !== 'wrong_way') {
    return { state, event: { type: 'wrong_way' } };
  }
  if (match.alert === 'wrong_turn' && previousMatch.alert === null) {
    return { state, event: { type: 'wrong_turn', pointer: createForkPointer(line, match, motion) } };
  }
  return { state };
}

/** Returns the distance to the whole line, exact enough to compare with the join and leave distances. */
function getLineOffsetM(line: RouteLine, { match, deviation }: NavigationState, motion: Motion): number {
  if (match.status === 'following' && match.offsetM <= JOIN_DISTANCE_M) return match.offsetM;
  // The last meters of a loop do not count as joining it.
  if (deviation.status === 'approaching' && match.status === 'searching' && !match.candidate) return Infinity;
  const projections = findProjections(line, motion.position, LEAVE_DISTANCE_M);
  return projections.reduce((minimumM, { offsetM }) => Math.min(minimumM, offsetM), Infinity);
}

function updateDeviation(state: NavigationState, { line }: Course, motion: Motion): StageResult {
  const offsetM = getLineOffsetM(line, state, motion);
  const { deviation, eventType: type } = advanceDeviation(state.deviation, offsetM, motion);
  if (deviation === state.deviation) return { state };
  const nextState = {
    ...state,
    deviation,
    offRouteCount: state.offRouteCount + (type === 'off_route' ? 1 : 0),
  };
  if (type === undefined) return { state: nextState };
  if (type === 'joined' || type === 'on_route') return { state: nextState, event: { type } };
  return { state: nextState, event: { type, pointer: createRoutePointer(line, state.match, motion) } };
}

function updateCues(state: NavigationState, course: Course, motion: Motion): StageResult {
  const { match, deviation, hasArrived } = state;
  if (match.status === 'searching' || deviation.status === 'off_route') return { state };
  if (course.line.lengthM - match.progressM <= ARRIVAL_DISTANCE_M) {
    const restart = { match: createInitialMatch(), cues: INITIAL_CUES };
    return {
      state: { ...state, ...restart, isFinished: true, hasArrived: true },
      event: hasArrived ? undefined : { type: 'arrive' },
    };
  }
  const { cues, event } = advanceCues(course, state.cues, match.progressM, motion.stepM);
  return event ? { state: { ...state, cues }, event } : { state };
}

/** Guidance ends at the finish, unless a runner who joined a loop midway continues past its start. */
function advanceAfterFinish(state: NavigationState, course: Course, motion: Motion): NavigationState {
  const { line } = course;
  if (isRouteCompleted(state, course) || !isLoop(line)) return { ...state, motion };
  const match = advanceMatch(line, state.match, motion);
  const isContinuing =
    match.status === 'following' &&
    match.progressM > MAX_SILENT_JUMP_M &&
    !isNearFinish(line, match.progressM);
  return { ...state, motion, match, isFinished: !isContinuing };
}

export function advanceNavigation(state: NavigationState, course: Course, motion: Motion): NavigationUpdate {
  if (state.isFinished) return { navigation: advanceAfterFinish(state, course, motion), events: [] };
  const matched = updateMatch(state, course, motion);
  const measured = updateDeviation(matched.state, course, motion);
  const cued = updateCues(measured.state, course, motion);
  const events = [measured.event, matched.event, cued.event].filter((event) => event !== undefined);
  return { navigation: cued.state, events };
}
