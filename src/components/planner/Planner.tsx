import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { AppMapHandle } from '@/components/map/AppMap';
import { MapButton } from '@/components/map/MapButton';
import { Card } from '@/components/ui/Card';
import type { Coordinate } from '@/domain/geo/coordinate';
import type { MapFocus } from '@/domain/map/types';
import type { Place, PlaceKind } from '@/domain/places/types';
import { getWaypointPosition } from '@/domain/planner/plan';
import { addWaypoint } from '@/domain/planner/planEdits';
import type { Route } from '@/domain/routes/types';
import { useLeaveGuard } from '@/hooks/planner/useLeaveGuard';
import { usePlanEditor } from '@/hooks/planner/usePlanEditor';
import { PLANNING_ZOOM, usePlannerCamera } from '@/hooks/planner/usePlannerCamera';
import { useBottomPadding, useLayoutSize } from '@/hooks/useLayout';
import { MapOverlay } from '../map/MapOverlay';
import { OfflineMapsHint } from './OfflineMapsHint';
import { PlaceSearchOverlay } from './PlaceSearchOverlay';
import { PlannerMap } from './PlannerMap';
import { PlannerTopBar } from './PlannerTopBar';
import { PlanPanel } from './PlanPanel';
import { RouteToolsSheet } from './RouteToolsSheet';
import { SavePlanSheet } from './SavePlanSheet';
import { WaypointPanel } from './WaypointPanel';

/** The top bar with the gap above it. */
const TOP_BAR_HEIGHT = 56;
/** At the default text size. The first fix can center the map before the panel has been measured. */
const MIN_PANEL_HEIGHT = 182;
/** Aligns the map's buttons with the panel. */
const MAP_SIDE_PADDING = 8;
const PLACE_ZOOMS: Record<PlaceKind, number> = { town: PLANNING_ZOOM, trail: PLANNING_ZOOM, path: 15 };

/** Plans a new route, or edits `route`. */
export function Planner({ route }: { route: Route | null }): ReactNode {
  const mapRef = useRef<AppMapHandle>(null);
  const editor = usePlanEditor(route);
  const camera = usePlannerCamera({
    routeStart: route?.points[0],
    centerOn: (position) => mapRef.current?.centerOn(position, PLANNING_ZOOM),
  });
  const [focus] = useState<MapFocus>(
    route ? { mode: 'fit', points: route.points } : { mode: 'free', location: camera.initialLocation },
  );
  const [overlay, setOverlay] = useState<'search' | 'tools' | 'save' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const leavePlanner = useLeaveGuard(
    editor.hasEdits && editor.waypoints.length > 0,
    route ? `Your changes to "${route.name}" will be lost.` : 'The route you planned will be lost.',
  );
  const { top } = useSafeAreaInsets();
  const bottom = useBottomPadding();
  const [panelSize, measurePanel] = useLayoutSize();

  function getCrosshairPosition(): Coordinate {
    const { lat, lon } = mapRef.current?.getCenter() ?? camera.center;
    return { lat, lon };
  }

  function showWaypoint(waypoint: Coordinate): void {
    editor.selectWaypoint(waypoint);
    mapRef.current?.centerOn(getWaypointPosition(editor.plan, waypoint));
  }

  function showPlace(place: Place): void {
    closeOverlay();

    mapRef.current?.centerOn(place, PLACE_ZOOMS[place.kind]);
  }

  const mapControls = (
    <>
      <MapButton
        icon={{ material: 'add-location-alt' }}
        label="Add waypoint at map centre"
        onPress={() => editor.commitPlan(addWaypoint(editor.plan, getCrosshairPosition()))}
      />
      <MapButton icon="navigate" label="Show my position" onPress={camera.locateRunner} />
    </>
  );

  return (
    <View className="flex-1 bg-background">
      <PlannerMap
        ref={mapRef}
        editor={editor}
        focus={focus}
        position={camera.position}
        padding={{
          top: top + TOP_BAR_HEIGHT,
          bottom: bottom + Math.max(panelSize.height, MIN_PANEL_HEIGHT),
          left: MAP_SIDE_PADDING,
          right: MAP_SIDE_PADDING,
        }}
        controls={mapControls}
        onCameraChange={camera.handleCameraChange}
        onPress={camera.cancelLocating}
      />
      <MapOverlay className="inset-x-4 gap-2 pt-2" style={{ top }}>
        <PlannerTopBar onSearch={() => setOverlay('search')} />
        {editor.isSnapEnabled && <OfflineMapsHint center={camera.center} />}
      </MapOverlay>
      <Card
        testID="planner-panel"
        className="absolute inset-x-4 gap-3"
        style={{ bottom }}
        onLayout={measurePanel}
      >
        {editor.selectedWaypoint ? (
          <WaypointPanel
            editor={editor}
            waypoint={editor.selectedWaypoint}
            getCrosshairPosition={getCrosshairPosition}
            onShowWaypoint={showWaypoint}
          />
        ) : (
          <PlanPanel
            editor={editor}
            onOpenTools={() => setOverlay('tools')}
            onSave={() => setOverlay('save')}
          />
        )}
      </Card>

      {overlay === 'search' && (
        <PlaceSearchOverlay center={camera.center} onSelect={showPlace} onClose={closeOverlay} />
      )}
      {overlay === 'tools' && (
        <RouteToolsSheet editor={editor} onShowWaypoint={showWaypoint} onClose={closeOverlay} />
      )}
      {overlay === 'save' && (
        <SavePlanSheet editor={editor} route={route} onSaved={leavePlanner} onClose={closeOverlay} />
      )}
    </View>
  );
}
