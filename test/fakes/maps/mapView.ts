import { createElement, useEffect, useEffectEvent } from 'react';
import type { Coordinate } from '@/domain/geo/coordinate';
import type { MapCamera } from '@/domain/map/types';
import type { MapView, TileMapViewProps } from '@/ports/maps';

const GRID_LINE_COUNT = 4;

function createComponent(fake: FakeMapView): MapView {
  return function RecordingMapView(props) {
    const finishLoading = useEffectEvent(() => fake.areTilesAvailable && props.onLoad());
    useEffect(() => void finishLoading(), []);
    useEffect(() => fake.recordProps(props));

    // Host components are named by string, because tests without React Native load this module too.
    const gridLines = Array.from({ length: GRID_LINE_COUNT }, (_, key) => createElement('View', { key }));
    return createElement('View', { testID: 'tile-map-grid' }, gridLines);
  };
}

/** Renders a grid, and records what the most recently rendered map was given. */
export class FakeMapView {
  /** False simulates tiles that never load. */
  areTilesAvailable = true;
  readonly Component: MapView = createComponent(this);
  props: TileMapViewProps | undefined;

  get lines() {
    return this.props?.lines ?? [];
  }

  get markers() {
    return this.props?.markers ?? [];
  }

  get camera() {
    return this.props?.camera;
  }

  recordProps(props: TileMapViewProps) {
    this.props = props;
  }

  pressMap(coordinate: Coordinate) {
    this.props?.onPress?.(coordinate);
  }

  pressMarker(id: string) {
    this.props?.onMarkerPress?.(id);
  }

  dragMarker(id: string, coordinate: Coordinate) {
    this.props?.onMarkerDragEnd?.(id, coordinate);
  }

  /** Simulates a gesture that ends with `changes` applied to the camera. */
  moveCamera(changes: Partial<MapCamera>) {
    this.props?.onGesture({ ...this.props.camera, ...changes }, true);
  }
}
