import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import type { Coordinate } from '@/domain/geo/coordinate';
import { getMetersPerPixel } from '@/domain/geo/projection';
import { getCameraTarget } from '@/domain/map/camera';
import type {
  MapCamera,
  MapFocus,
  MapLocation,
  MapPadding,
  MapMarker,
  ProgressLine,
} from '@/domain/map/types';
import { getVisibleLines } from '@/domain/map/visibleLines';
import { useMapCamera, type MapCameraControl } from '@/hooks/maps/useMapCamera';
import { useMapFrame, useVisibleMarkers, type MarkerSources } from '@/hooks/maps/useMapContent';
import { useTileMap } from '@/hooks/maps/useTileMap';
import { useLayoutSize } from '@/hooks/useLayout';
import { useThemeScheme } from '@/hooks/useTheme';
import type { MapViewProps } from '@/ports/maps';
import { MapControls, type MapSlots } from './MapControls';
import { MarkerView } from './MarkerView';
import { SvgMap } from './svg/SvgMap';

/** Lets the tile map start loading before the first layout. */
const ESTIMATED_SIZE = { width: 390, height: 600 };

export interface AppMapHandle extends Pick<MapCameraControl, 'centerOn'> {
  /** Returns the center of the area inside `padding`. */
  getCenter: () => MapLocation;
}

interface AppMapProps
  extends MarkerSources, MapSlots, Pick<MapViewProps, 'onMarkerPress' | 'onMarkerDragEnd'> {
  /** Read by screen readers. */
  label: string;
  focus: MapFocus;
  /** In drawing order. */
  lines?: readonly ProgressLine[];
  padding?: Partial<MapPadding>;
  /** A one-finger drag scrolls the screen, until the runner has zoomed the map. */
  isInScrollView?: boolean;
  onPress?: (coordinate: Coordinate, metersPerPixel: number) => void;
  /** Called when a gesture or a command has moved the camera. */
  onCameraChange?: (location: MapLocation) => void;
  /** Size and corner radius. */
  className?: string;
  ref?: Ref<AppMapHandle>;
}

function renderMarker(marker: MapMarker): ReactNode {
  return <MarkerView marker={marker} />;
}

/** The map of every screen: Google's tiles once they have loaded, and the app's own SVG map otherwise. */
export function AppMap({ ref, ...props }: AppMapProps): ReactNode {
  const { label, focus, lines = [], position = null, onPress, className = '' } = props;
  const padding = { top: 0, right: 0, bottom: 0, left: 0, ...props.padding };
  const colorScheme = useThemeScheme();
  const tileMap = useTileMap();
  const [measuredSize, handleLayout] = useLayoutSize();
  const isMeasured = measuredSize.width > 0;
  const size = isMeasured ? measuredSize : ESTIMATED_SIZE;

  function getLocation(camera: MapCamera): MapLocation {
    const { lat, lon, zoom } = getCameraTarget(camera, padding);
    return { lat, lon, zoom };
  }

  const reportCamera = (camera: MapCamera): void => props.onCameraChange?.(getLocation(camera));
  const control = useMapCamera({ focus, position, lines, size, padding }, reportCamera);
  const { camera, centerOn } = control;
  const frame = useMapFrame(camera, size);
  useImperativeHandle(ref, () => ({ centerOn, getCenter: () => getLocation(camera) }));

  function handlePress(coordinate: Coordinate): void {
    // From the first press, a late position or a change of padding must not move the map under the finger.
    if (focus.mode === 'free' && !control.isMoved) control.setGestureCamera(camera);
    onPress?.(coordinate, getMetersPerPixel(coordinate.lat, camera.zoom));
  }

  const viewProps: MapViewProps = {
    camera,
    isCameraFromGesture: control.isCameraFromGesture,
    padding,
    lines: getVisibleLines(lines, frame),
    markers: useVisibleMarkers(props, frame),
    renderMarker,
    isPanEnabled: !props.isInScrollView || control.isMoved,
    onGesture(gestureCamera, isSettled) {
      control.setGestureCamera(gestureCamera);
      if (isSettled) reportCamera(gestureCamera);
    },
    onPress: onPress && handlePress,
    onMarkerPress: props.onMarkerPress,
    onMarkerDragEnd: props.onMarkerDragEnd,
  };

  return (
    <View
      role="group"
      aria-label={label}
      onLayout={handleLayout}
      className={`overflow-hidden bg-map-background ${className}`}
    >
      {tileMap.Component && (
        <View aria-hidden={!tileMap.isShown} className="absolute inset-0">
          <tileMap.Component
            key={tileMap.attemptIndex}
            {...viewProps}
            colorScheme={colorScheme}
            isOnline={tileMap.isOnline}
            onLoad={tileMap.markLoaded}
          />
        </View>
      )}
      {isMeasured && !tileMap.isShown && <SvgMap {...viewProps} frame={frame} size={size} />}
      <MapControls
        control={control}
        tileMap={tileMap}
        padding={padding}
        canRecenter={focus.mode !== 'free'}
        controls={props.controls}
        badge={props.badge}
      />
    </View>
  );
}
