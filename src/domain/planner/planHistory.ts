import type { Coordinate } from '../geo/coordinate';
import type { Plan, PlanSegment } from './plan';

export interface PlanHistory {
  plan: Plan;
  /** The plan before each edit, oldest first. */
  undoStack: readonly Plan[];
}

export function recordEdit(history: PlanHistory, plan: Plan): PlanHistory {
  return { plan, undoStack: [...history.undoStack, history.plan] };
}

export function undoEdit({ plan, undoStack }: PlanHistory): PlanHistory {
  return { plan: undoStack.at(-1) ?? plan, undoStack: undoStack.slice(0, -1) };
}

/**
 * Applies the snapper's answer to every plan that still contains `pendingSegment`. An edit replaces the
 * segments that it changes, so a late answer cannot overwrite it, but is there after Undo.
 */
export function resolveSegment(
  { plan, undoStack }: PlanHistory,
  pendingSegment: PlanSegment,
  path: readonly Coordinate[] | null,
): PlanHistory {
  const resolvedSegment: PlanSegment = path
    ? { ...pendingSegment, status: 'snapped', points: path }
    : { ...pendingSegment, status: 'straight' };

  function replaceSegment(candidate: Plan): Plan {
    if (!candidate.segments.includes(pendingSegment)) return candidate;
    const segments = candidate.segments.map((segment) =>
      segment === pendingSegment ? resolvedSegment : segment,
    );
    return { ...candidate, segments };
  }

  return { plan: replaceSegment(plan), undoStack: undoStack.map(replaceSegment) };
}
