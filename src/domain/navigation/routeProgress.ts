import { convertToRouteDistance } from './cleanLine';
import { findClimbAhead, getRemainingClimbM } from './climbs';
import { findBookmarkAhead, type Course } from './course';
import type { NavigationState } from './navigationState';
import type { RouteProgress } from './types';

/** Returns the progress along the original route, as its map line and elevation chart measure it. */
export function getProgressM({ isFinished, match }: NavigationState, course: Course): number {
  return isFinished ? course.routeLengthM : convertToRouteDistance(course.line, match.progressM);
}

export function getRouteProgress(state: NavigationState, course: Course): RouteProgress {
  const progressM = getProgressM(state, course);
  return {
    progressM,
    remainingM: course.routeLengthM - progressM,
    remainingClimbM: getRemainingClimbM(course.profile, progressM),
    nextClimb: findClimbAhead(course.profile, course.climbs, progressM),
    nextBookmark: state.isFinished ? null : findBookmarkAhead(course, state.match.progressM),
  };
}
