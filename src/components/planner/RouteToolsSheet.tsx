import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import type { Coordinate } from '@/domain/geo/coordinate';
import { EMPTY_PLAN, endsAtStart } from '@/domain/planner/plan';
import { addReturnLeg, resnapStraightSegments, reversePlan } from '@/domain/planner/planEdits';
import type { PlanEditor } from '@/hooks/planner/usePlanEditor';

interface RouteToolsSheetProps {
  editor: PlanEditor;
  onShowWaypoint: (waypoint: Coordinate) => void;
  onClose: () => void;
}

/** Lists the tools that apply to the current plan. */
export function RouteToolsSheet({ editor, onShowWaypoint, onClose }: RouteToolsSheetProps): ReactNode {
  const { plan, commitPlan } = editor;
  const hasWaypoints = plan.waypoints.length > 0;
  const hasSegments = plan.segments.length > 0;
  const canResnap = editor.isSnapEnabled && plan.segments.some(({ status }) => status === 'straight');

  const actions: (SheetAction | false)[] = [
    hasSegments &&
      !endsAtStart(plan) && {
        icon: 'return-down-back',
        label: 'Out and back',
        description: 'Return to the start the same way',
        onPress: () => commitPlan(addReturnLeg(plan)),
      },
    hasSegments && {
      icon: 'swap-horizontal',
      label: 'Reverse',
      description: 'Run it in the other direction',
      onPress: () => commitPlan(reversePlan(plan)),
    },
    canResnap && {
      icon: 'magnet',
      label: 'Snap dashed segments',
      description: 'Look for paths along the straight parts',
      onPress: () => commitPlan(resnapStraightSegments(plan)),
    },
    hasWaypoints && {
      icon: 'pin',
      label: 'Edit waypoints',
      description: 'Move, insert or delete one at a time',
      onPress: () => onShowWaypoint(plan.waypoints[0]),
    },
    {
      icon: 'map',
      tone: 'info',
      label: 'Offline maps',
      description: 'Add paths to see and snap to',
      onPress: () => router.navigate('/offline-maps'),
    },
    hasWaypoints && {
      icon: 'trash',
      tone: 'danger',
      label: 'Clear route',
      description: 'Undo brings it back',
      onPress: () => commitPlan(EMPTY_PLAN),
    },
  ];

  return (
    <ActionSheet
      title="Route tools"
      actions={actions.filter((action) => action !== false)}
      onClose={onClose}
    />
  );
}
