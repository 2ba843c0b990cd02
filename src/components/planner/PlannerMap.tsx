import { useMemo, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { AppMap, type AppMapHandle } from '@/components/map/AppMap';
import { Icon } from '@/components/ui/Icon';
import type { Coordinate } from '@/domain/geo/coordinate';
import type { MapFocus, MapLocation, MapPadding } from '@/domain/map/types';
import { addWaypoint, findSegmentPosition, insertWaypoint, moveWaypoint } from '@/domain/planner/planEdits';
import { createPlanMapLines, createWaypointMarkers } from '@/domain/planner/planOverlays';
import type { PlanEditor } from '@/hooks/planner/usePlanEditor';
import { usePlayHaptic } from '@/hooks/useServices';

/** A tap this close to the line inserts a waypoint instead of extending the route. */
const LINE_HIT_RADIUS_PX = 10;

interface PlannerMapProps {
  ref: Ref<AppMapHandle>;
  editor: PlanEditor;
  focus: MapFocus;
  position: Coordinate | null;
  padding: MapPadding;
  controls: ReactNode;
  onPress: () => void;
  onCameraChange: (location: MapLocation) => void;
}

export function PlannerMap({ editor, position, onPress, ...mapProps }: PlannerMapProps): ReactNode {
  const { plan, waypoints, selectedWaypoint, commitPlan } = editor;
  const playHaptic = usePlayHaptic();
  const lines = useMemo(() => createPlanMapLines(plan), [plan]);
  const markers = useMemo(
    () => createWaypointMarkers(plan, selectedWaypoint ?? plan.waypoints.at(-1)),
    [plan, selectedWaypoint],
  );

  function handlePress(coordinate: Coordinate, metersPerPixel: number): void {
    onPress();
    playHaptic('selection');
    const linePosition = findSegmentPosition(plan, coordinate, LINE_HIT_RADIUS_PX * metersPerPixel);
    commitPlan(linePosition ? insertWaypoint(plan, linePosition) : addWaypoint(plan, coordinate));
  }

  function toggleSelection(markerId: string): void {
    const waypoint = waypoints[Number(markerId)];
    editor.selectWaypoint(waypoint === selectedWaypoint ? null : waypoint);
  }

  return (
    <>
      <AppMap
        label="Planner map"
        className="flex-1"
        lines={lines}
        markers={markers}
        distanceMarkerLine={editor.line}
        position={position && { lat: position.lat, lon: position.lon, headingDeg: null }}
        onPress={handlePress}
        onMarkerPress={toggleSelection}
        onMarkerDragEnd={(markerId, coordinate) =>
          commitPlan(moveWaypoint(plan, waypoints[Number(markerId)], coordinate))
        }
        {...mapProps}
      />
      <View
        testID="planner-crosshair"
        className="absolute items-center justify-center"
        style={{ ...mapProps.padding, pointerEvents: 'none' }}
      >
        <Icon name="add" size={22} tone="secondary" />
      </View>
    </>
  );
}
