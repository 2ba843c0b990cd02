import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FlatIconButton, IconButton } from '@/components/ui/IconButton';
import type { Coordinate } from '@/domain/geo/coordinate';
import { deleteWaypoint, getSegmentMidpoint, insertWaypoint, moveWaypoint } from '@/domain/planner/planEdits';
import type { PlanEditor } from '@/hooks/planner/usePlanEditor';
import { useAndroidBackButton } from '@/hooks/useBackNavigation';

interface WaypointPanelProps {
  editor: PlanEditor;
  waypoint: Coordinate;
  getCrosshairPosition: () => Coordinate;
  /** Selects another waypoint and brings it into view. */
  onShowWaypoint: (waypoint: Coordinate) => void;
}

/** The actions on the selected waypoint, which are also the button equivalents of the map's gestures. */
export function WaypointPanel({
  editor,
  waypoint,
  getCrosshairPosition,
  onShowWaypoint,
}: WaypointPanelProps): ReactNode {
  const { plan, waypoints, commitPlan } = editor;
  const index = waypoints.indexOf(waypoint);
  const nextSegmentIndex = plan.segments.findIndex(({ from }) => from === waypoint);
  const clearSelection = (): void => editor.selectWaypoint(null);
  useAndroidBackButton(clearSelection, useIsFocused());

  function showNeighbor(step: number): void {
    onShowWaypoint(waypoints[(index + step + waypoints.length) % waypoints.length]);
  }

  function moveToCrosshair(): void {
    const destination = getCrosshairPosition();
    commitPlan(moveWaypoint(plan, waypoint, destination), destination);
  }

  function insertNextWaypoint(): void {
    const midpoint = getSegmentMidpoint(plan, nextSegmentIndex);
    commitPlan(insertWaypoint(plan, midpoint), midpoint.coordinate);
  }

  return (
    <>
      <View>
        <View className="flex-row items-center">
          <View className="flex-1">
            <AppText variant="overline" tone="secondary">
              Waypoint
            </AppText>
            <AppText variant="numberLarge" aria-live="polite" numberOfLines={1} adjustsFontSizeToFit>
              {`${index + 1}/${waypoints.length}`}
            </AppText>
          </View>
          <FlatIconButton icon="chevron-back" label="Previous waypoint" onPress={() => showNeighbor(-1)} />
          <FlatIconButton icon="chevron-forward" label="Next waypoint" onPress={() => showNeighbor(1)} />
          <IconButton icon="checkmark" label="Done" variant="accent" onPress={clearSelection} />
        </View>
        <AppText variant="caption" tone="secondary">
          Drag it, or aim the + and press Move
        </AppText>
      </View>
      <View className="flex-row gap-2">
        <Button label="Move" variant="neutral" className="flex-1" onPress={moveToCrosshair} />
        <Button
          label="Insert after"
          variant="neutral"
          className="flex-[1.8]"
          isDisabled={nextSegmentIndex === -1}
          onPress={insertNextWaypoint}
        />
        <IconButton
          icon="trash"
          label="Delete waypoint"
          variant="dangerOutline"
          size="large"
          onPress={() => commitPlan(deleteWaypoint(plan, waypoint))}
        />
      </View>
    </>
  );
}
