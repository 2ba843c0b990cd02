import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type NativeMapView from 'react-native-maps';
import type { Details, Region } from 'react-native-maps';
import { MOTION_DURATION_MS } from '@/constants/motion';
import type { MapViewProps } from '@/ports/maps';
import { logError } from '@/utils/errors';
import { convertFromGoogleCamera, convertToGoogleCamera } from './conversions';

interface GoogleCameraBinding {
  mapRef: RefObject<NativeMapView | null>;
  /** Puts the native camera back where the `camera` prop says. */
  restoreCamera: () => void;
  handleMapReady: () => void;
  handleMoveStart: (region: Region, details: Details) => void;
  handleMoveEnd: (region: Region, details: Details) => void;
}

/** Sends the `camera` prop to the native map, and reports the camera that a gesture leaves. */
export function useGoogleCamera({
  camera,
  isCameraFromGesture,
  padding,
  onGesture,
}: MapViewProps): GoogleCameraBinding {
  const mapRef = useRef<NativeMapView>(null);
  const isReadyRef = useRef(false);

  const animateCamera = useEffectEvent(() => {
    if (!isReadyRef.current || isCameraFromGesture) return;
    mapRef.current?.animateCamera(convertToGoogleCamera(camera, padding), {
      duration: MOTION_DURATION_MS.slow,
    });
  });
  useEffect(() => animateCamera(), [camera]);

  const restoreCamera = (): void => mapRef.current?.setCamera(convertToGoogleCamera(camera, padding));

  return {
    mapRef,
    restoreCamera,
    handleMapReady() {
      isReadyRef.current = true;
      restoreCamera();
    },
    handleMoveStart(_, { isGesture }) {
      if (isGesture) onGesture(camera, false);
    },
    handleMoveEnd(_, { isGesture }) {
      if (!isGesture) return;
      mapRef.current?.getCamera().then(
        (googleCamera) => onGesture(convertFromGoogleCamera(googleCamera, padding), true),
        (error: unknown) => logError('getCamera', error),
      );
    },
  };
}
