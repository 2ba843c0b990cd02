import type { ComponentType, ReactNode } from 'react';
import type { ColorScheme } from '@/constants/theme';
import type { Coordinate } from '@/domain/geo/coordinate';
import type { MapCamera, MapLine, MapMarker, MapPadding } from '@/domain/map/types';

/** What the tile map and the app's own SVG map both take. */
export interface MapViewProps {
  /** The view moves to each new camera, except to one that it reported itself. */
  camera: MapCamera;
  isCameraFromGesture: boolean;
  padding: MapPadding;
  /** Already simplified and clipped, in drawing order. */
  lines: readonly MapLine[];
  /** Already limited to the surroundings of the view, in drawing order. */
  markers: readonly MapMarker[];
  /** Returns the content of a marker, `MARKER_SIZE` square. The view rotates the position arrow. */
  renderMarker: (marker: MapMarker) => ReactNode;
  /** False leaves one-finger drags to the scroll view around the map. */
  isPanEnabled: boolean;
  /** Reports a gesture's camera: at its start, at times during it, and with `isSettled` at its end. */
  onGesture: (camera: MapCamera, isSettled: boolean) => void;
  onPress?: (coordinate: Coordinate) => void;
  onMarkerPress?: (id: string) => void;
  /** Makes waypoints draggable. */
  onMarkerDragEnd?: (id: string, coordinate: Coordinate) => void;
}

export interface TileMapViewProps extends MapViewProps {
  colorScheme: ColorScheme;
  isOnline: boolean;
  /** Called once tiles are on screen. */
  onLoad: () => void;
}

export type MapView = ComponentType<TileMapViewProps>;

export interface MapAdapters {
  /** Null when the build has no Google Maps key. */
  mapView: { Component: MapView } | null;
}
