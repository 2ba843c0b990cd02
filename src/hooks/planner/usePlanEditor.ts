import { useMemo, useState } from 'react';
import type { Coordinate } from '@/domain/geo/coordinate';
import { getLineLengthM } from '@/domain/geo/line';
import { EMPTY_PLAN, listDistinctWaypoints, type Plan } from '@/domain/planner/plan';
import { createPlanLine, restorePlan } from '@/domain/planner/planLine';
import type { Route } from '@/domain/routes/types';
import { showToast } from '@/store/toastStore';
import { getErrorMessage } from '@/utils/errors';
import { useServices, useServiceStore } from '../useServices';
import { usePreference } from '../useSettings';
import { useOnlineFeatures } from './useOnlineFeatures';

export interface PlanEditor {
  plan: Plan;
  /** Each waypoint once, in the order of its number. */
  waypoints: Coordinate[];
  line: Coordinate[];
  distanceM: number;
  hasEdits: boolean;
  isSnapEnabled: boolean;
  /** True while a segment waits for the snapper. */
  isSnapping: boolean;
  selectedWaypoint: Coordinate | null;
  selectWaypoint: (waypoint: Coordinate | null) => void;
  /** Makes `plan` the current one, as an undoable edit, and selects `waypoint` or nothing. */
  commitPlan: (plan: Plan, waypoint?: Coordinate) => void;
  undoEdit: () => void;
}

/** Edits a new plan, or that of `route`. Later changes of `route` are ignored. */
export function usePlanEditor(route: Route | null): PlanEditor {
  const { planner } = useServices();
  const [session] = useState(() => planner.createSession(route ? restorePlan(route) : EMPTY_PLAN));
  const { plan, undoStack } = useServiceStore(session.store, (history) => history);
  const [selection, setSelection] = useState<Coordinate | null>(null);
  const [snapToPaths] = usePreference('snapToPaths');
  const { canSnap } = useOnlineFeatures();
  const isSnapEnabled = snapToPaths && canSnap;

  const geometry = useMemo(() => {
    const { points } = createPlanLine(plan);
    return { waypoints: listDistinctWaypoints(plan), line: points, distanceM: getLineLengthM(points) };
  }, [plan]);

  return {
    ...geometry,
    plan,
    hasEdits: undoStack.length > 0,
    isSnapEnabled,
    isSnapping: plan.segments.some(({ status }) => status === 'pending'),
    selectedWaypoint: selection && plan.waypoints.includes(selection) ? selection : null,
    selectWaypoint: setSelection,
    commitPlan(nextPlan, waypoint) {
      try {
        session.commitPlan(nextPlan, { shouldSnap: isSnapEnabled });
        setSelection(waypoint ?? null);
      } catch (error) {
        showToast(getErrorMessage(error), 'error');
      }
    },
    undoEdit: session.undoEdit,
  };
}
