import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Marker } from 'react-native-maps';
import { getMarkerLabel } from '@/domain/map/markers';
import type { MapMarker } from '@/domain/map/types';
import type { MapViewProps } from '@/ports/maps';
import { convertToCoordinate, convertToLatLng } from './conversions';

/** While it tracks changes, Google takes a picture of the marker's view on every frame. */
export const VIEW_TRACKING_DURATION_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface GoogleMarkerProps extends Pick<MapViewProps, 'onMarkerDragEnd'> {
  marker: MapMarker;
  zIndex: number;
  onPress: (marker: MapMarker) => void;
}

/** Changes with everything that changes the marker's view, and not with its position or rotation. */
export function getMarkerKey(marker: MapMarker): string {
  if (marker.kind === 'position') return `${marker.id} ${marker.headingDeg === null}`;
  return JSON.stringify({ ...marker, lat: undefined, lon: undefined });
}

/** Its view is captured shortly after mounting, so it must be keyed by `getMarkerKey`. */
export function GoogleMarker({
  marker,
  zIndex,
  onPress,
  onMarkerDragEnd,
  children,
}: PropsWithChildren<GoogleMarkerProps>): ReactNode {
  const [tracksViewChanges, setTracksViewChanges] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setTracksViewChanges(false), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  const headingDeg = marker.kind === 'position' ? marker.headingDeg : null;
  return (
    <Marker
      identifier={marker.id}
      accessibilityLabel={getMarkerLabel(marker) ?? undefined}
      coordinate={convertToLatLng(marker)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      // A flat marker turns with the map, so its rotation is a compass bearing.
      flat={headingDeg !== null}
      rotation={headingDeg ?? 0}
      tracksViewChanges={tracksViewChanges}
      draggable={marker.kind === 'waypoint' && onMarkerDragEnd !== undefined}
      stopPropagation
      onPress={() => onPress(marker)}
      onDragEnd={({ nativeEvent }) =>
        onMarkerDragEnd?.(marker.id, convertToCoordinate(nativeEvent.coordinate))
      }
    >
      {children}
    </Marker>
  );
}
