import { useEffect, useState } from 'react';
import type { Coordinate } from '@/domain/geo/coordinate';
import { aimCamera, getCameraTarget } from '@/domain/map/camera';
import type { MapCamera } from '@/domain/map/types';
import { clampZoom } from '@/domain/map/worldCamera';
import { useFocusCamera, type FocusOptions } from './useFocusCamera';

/** Shows about 250 m ahead of the runner. */
const DEFAULT_FOLLOW_ZOOM = 16;
/** A sleeve can brush the map during a run, so following resumes by itself. */
const RESUME_FOLLOWING_DELAY_MS = 30_000;

export interface MapCameraControl {
  camera: MapCamera;
  isCameraFromGesture: boolean;
  /** True while the camera is away from the focus. */
  isMoved: boolean;
  setGestureCamera: (camera: MapCamera) => void;
  zoomBy: (zoomDelta: number) => void;
  centerOn: (coordinate: Coordinate, zoom?: number) => void;
  recenter: () => void;
}

/** The camera follows the focus until a gesture or a command moves it. Commands call `onSettle`. */
export function useMapCamera(options: FocusOptions, onSettle: (camera: MapCamera) => void): MapCameraControl {
  const { focus, padding } = options;
  const [followZoom, setFollowZoom] = useState(DEFAULT_FOLLOW_ZOOM);
  const [override, setOverride] = useState<{ camera: MapCamera; isFromGesture: boolean } | null>(null);
  const focusCamera = useFocusCamera(options, followZoom);
  const camera = override?.camera ?? focusCamera;

  useEffect(() => {
    if (focus.mode !== 'follow' || !override) return;
    const timer = setTimeout(() => setOverride(null), RESUME_FOLLOWING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [focus.mode, override]);

  function moveTo(nextCamera: MapCamera): void {
    setOverride({ camera: nextCamera, isFromGesture: false });
    onSettle(nextCamera);
  }

  function centerOn({ lat, lon }: Coordinate, zoom = camera.zoom): void {
    moveTo(aimCamera({ lat, lon, zoom: clampZoom(zoom), headingDeg: camera.headingDeg }, padding));
  }

  return {
    camera,
    isCameraFromGesture: override?.isFromGesture ?? false,
    isMoved: override !== null,
    setGestureCamera: (nextCamera) => setOverride({ camera: nextCamera, isFromGesture: true }),
    zoomBy(zoomDelta) {
      const isFollowing = focus.mode === 'follow' && options.position && !override;
      if (isFollowing) setFollowZoom(clampZoom(followZoom + zoomDelta));
      else centerOn(getCameraTarget(camera, padding), camera.zoom + zoomDelta);
    },
    centerOn,
    recenter: () => setOverride(null),
  };
}
