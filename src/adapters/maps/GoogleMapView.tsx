import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMapView, { PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';
import { getMarkerLabel } from '@/domain/map/markers';
import type { MapMarker } from '@/domain/map/types';
import { MAX_ZOOM, MIN_ZOOM } from '@/domain/map/worldCamera';
import type { TileMapViewProps } from '@/ports/maps';
import { convertToCoordinate, convertToGoogleCamera } from './conversions';
import { GoogleLine } from './GoogleLine';
import { GOOGLE_MAP_STYLES } from './googleMapStyles';
import { getMarkerKey, GoogleMarker } from './GoogleMarker';
import { useGoogleCamera } from './useGoogleCamera';

/** Google only draws tiles: the app has its own controls and position, and never tilts the map. */
const FIXED_OPTIONS = {
  provider: PROVIDER_GOOGLE,
  minZoomLevel: MIN_ZOOM,
  maxZoomLevel: MAX_ZOOM,
  rotateEnabled: false,
  pitchEnabled: false,
  toolbarEnabled: false,
  moveOnMarkerPress: false,
  showsUserLocation: false,
  showsMyLocationButton: false,
  showsCompass: false,
  showsBuildings: false,
  showsIndoors: false,
  // The screens include the safe area in `padding`.
  paddingAdjustmentBehavior: 'never',
} as const;

export function GoogleMapView(props: TileMapViewProps): ReactNode {
  const { camera, padding, colorScheme, onPress, onMarkerPress } = props;
  const { mapRef, restoreCamera, handleMapReady, handleMoveStart, handleMoveEnd } = useGoogleCamera(props);
  const [initialCamera] = useState(() => convertToGoogleCamera(camera, padding));

  function handleLoad(): void {
    // iOS reports the end of rendering even when no tile could be loaded.
    if (props.isOnline || Platform.OS !== 'ios') props.onLoad();
  }

  function handlePress({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }): void {
    onPress?.(convertToCoordinate(nativeEvent.coordinate));
  }

  function handleMarkerPress(marker: MapMarker): void {
    // iOS ignores `moveOnMarkerPress` and starts to center the marker.
    if (Platform.OS === 'ios') restoreCamera();
    if (onMarkerPress && getMarkerLabel(marker) !== null) onMarkerPress(marker.id);
    else onPress?.({ lat: marker.lat, lon: marker.lon });
  }

  return (
    <NativeMapView
      {...FIXED_OPTIONS}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialCamera={initialCamera}
      mapPadding={padding}
      customMapStyle={GOOGLE_MAP_STYLES[colorScheme]}
      scrollEnabled={props.isPanEnabled}
      onMapReady={handleMapReady}
      onMapLoaded={handleLoad}
      onRegionChangeStart={handleMoveStart}
      onRegionChangeComplete={handleMoveEnd}
      onPress={handlePress}
      // A press on the label of a park is reported only here.
      onPoiClick={handlePress}
    >
      {props.lines.map(({ id, kind, points }, index) => (
        <GoogleLine
          key={id}
          kind={kind}
          points={points}
          zoom={Math.round(camera.zoom)}
          zIndex={index}
          colorScheme={colorScheme}
        />
      ))}
      {props.markers.map((marker, index) => (
        <GoogleMarker
          key={`${colorScheme} ${getMarkerKey(marker)}`}
          marker={marker}
          zIndex={props.lines.length + index}
          onPress={handleMarkerPress}
          onMarkerDragEnd={props.onMarkerDragEnd}
        >
          {props.renderMarker(marker)}
        </GoogleMarker>
      ))}
    </NativeMapView>
  );
}
