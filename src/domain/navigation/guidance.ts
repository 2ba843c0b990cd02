import { findTurnAhead, type Course } from './course';
import { createPointer, type Motion } from './motion';
import type { NavigationState } from './navigationState';
import { findNearestProjection, getLinePoint, type RouteLine } from './routeLine';
import { isPrematureFinish, type RouteMatch } from './routeMatch';
import type { Guidance, RoutePointer } from './types';

/** Points to the nearest point of the line; before joining a loop near its end, to its start. */
export function createRoutePointer(line: RouteLine, match: RouteMatch, motion: Motion): RoutePointer {
  const { progressM } = findNearestProjection(line, motion.position);
  const isBeforeJoin = match.status === 'searching' && match.cause === 'start';
  const targetM = isBeforeJoin && isPrematureFinish(line, match, progressM) ? 0 : progressM;
  return createPointer(motion, getLinePoint(line, targetM));
}

/** Points to where the runner left the expected section. */
export function createForkPointer(line: RouteLine, match: RouteMatch, motion: Motion): RoutePointer {
  return createPointer(motion, getLinePoint(line, match.progressM));
}

export function getGuidance(
  { motion, match, deviation, isFinished }: NavigationState,
  course: Course,
): Guidance {
  const { line } = course;
  if (motion === null) return { type: 'locating' };
  if (isFinished) return { type: 'arrived' };
  if (deviation.status === 'off_route') {
    return { type: 'off_route', pointer: createRoutePointer(line, match, motion) };
  }
  if (match.status === 'searching') {
    const { alert, candidate, cause } = match;
    if (alert === 'wrong_way') return { type: 'wrong_way' };
    if (alert === 'wrong_turn')
      return { type: 'wrong_turn', pointer: createForkPointer(line, match, motion) };
    if (candidate && (cause === 'start' || cause === 'off_line')) return { type: 'joining' };
    if (cause === 'start') return { type: 'approach', pointer: createRoutePointer(line, match, motion) };
  }
  return { type: 'turn', ...findTurnAhead(course, match.progressM) };
}
