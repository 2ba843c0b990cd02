import type { StoreApi } from 'zustand/vanilla';
import type { Coordinate } from '@/domain/geo/coordinate';
import type { Plan, PlanSegment } from '@/domain/planner/plan';
import { recordEdit, resolveSegment, undoEdit, type PlanHistory } from '@/domain/planner/planHistory';
import type { PathSnapper } from '@/ports/planner';
import { createPlanStore } from '@/store/planStore';
import { withTimeout, yieldToEventLoop } from '@/utils/async';
import { UserFacingError } from '@/utils/errors';

export const SNAP_TIMEOUT_MS = 5000;
/** Counts a waypoint that is visited twice as two. */
const MAX_WAYPOINT_COUNT = 300;

/** One visit to the planner. */
export interface PlanSession {
  store: StoreApi<PlanHistory>;
  /** Records `plan` as one undoable edit. Its new segments are snapped if `shouldSnap`, else left straight. */
  commitPlan: (plan: Plan, options: { shouldSnap: boolean }) => void;
  undoEdit: () => void;
}

export function createPlanSession(snapper: PathSnapper, initialPlan: Plan): PlanSession {
  const store = createPlanStore(initialPlan);

  function applyPath(segment: PlanSegment, path: Coordinate[] | null): void {
    store.setState((history) => resolveSegment(history, segment, path));
  }

  async function snapSegment(segment: PlanSegment): Promise<void> {
    // The new waypoint is drawn before path finding occupies the thread.
    await yieldToEventLoop();
    // A timeout or a refusal is not an error for the runner: the segment stays straight.
    const path = await withTimeout(snapper.snapSegment(segment.from, segment.to), SNAP_TIMEOUT_MS).catch(
      () => null,
    );
    applyPath(segment, path);
  }

  return {
    store,
    commitPlan(plan, { shouldSnap }) {
      if (plan.waypoints.length > MAX_WAYPOINT_COUNT) {
        throw new UserFacingError(`A route can pass up to ${MAX_WAYPOINT_COUNT} waypoints`);
      }
      const previousSegments = new Set(store.getState().plan.segments);
      store.setState((history) => recordEdit(history, plan));
      for (const segment of plan.segments) {
        if (segment.status !== 'pending' || previousSegments.has(segment)) continue;
        if (shouldSnap) void snapSegment(segment);
        else applyPath(segment, null);
      }
    },
    undoEdit: () => store.setState(undoEdit),
  };
}
