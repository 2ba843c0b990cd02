import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '@/constants/motion';
import { getDriftPx } from '@/domain/map/frame';
import type { MapSize } from '@/domain/map/types';
import { convertToMapCamera, moveCamera, zoomCamera, type WorldCamera } from '@/domain/map/worldCamera';
import type { MapViewProps } from '@/ports/maps';

/**
 * More than a marker's drag needs, so that dragging a waypoint never pans the map. Less than Android's touch
 * slop of 8, beyond which a scroll view around the map takes the touch.
 */
const MIN_PAN_DISTANCE_PX = 7;
/** Above this speed, a released drag glides on for as far as it would travel in `GLIDE_TIME_S`. */
const MIN_GLIDE_SPEED_PX_PER_S = 300;
const GLIDE_TIME_S = 0.11;
const MAX_GLIDE_DISTANCE_PX = 200;
const GLIDE_TIMING = { duration: MOTION_DURATION_MS.slow, easing: Easing.out(Easing.cubic) };
/** A gesture transforms the drawn frame without a render until it has changed the camera by this much. */
const MAX_UNREPORTED_DRIFT_PX = 50;
const MAX_UNREPORTED_ZOOM_CHANGE = 0.5;

function isReportDue(reportedCamera: WorldCamera | null, camera: WorldCamera): boolean {
  'worklet';
  return (
    reportedCamera === null ||
    getDriftPx(reportedCamera, camera) > MAX_UNREPORTED_DRIFT_PX ||
    Math.abs(camera.zoom - reportedCamera.zoom) > MAX_UNREPORTED_ZOOM_CHANGE
  );
}

/** Moves `liveCamera` on the UI thread, and reports it to React just often enough to draw new frames. */
export function useCameraGestures(
  liveCamera: SharedValue<WorldCamera>,
  { width, height }: MapSize,
  { isPanEnabled, onGesture }: Pick<MapViewProps, 'isPanEnabled' | 'onGesture'>,
): ComposedGesture {
  const reportedCamera = useSharedValue<WorldCamera | null>(null);
  const hasPinched = useSharedValue(false);
  const reportCamera = (camera: WorldCamera, isSettled: boolean): void =>
    onGesture(convertToMapCamera(camera), isSettled);

  function updateCamera(camera: WorldCamera): void {
    'worklet';
    liveCamera.set(camera);
    if (!isReportDue(reportedCamera.get(), camera)) return;
    reportedCamera.set(camera);
    scheduleOnRN(reportCamera, camera, false);
  }

  function settleCamera(camera: WorldCamera): void {
    'worklet';
    reportedCamera.set(null);
    scheduleOnRN(reportCamera, camera, true);
  }

  const pan = usePanGesture({
    testID: 'map-pan',
    minPointers: isPanEnabled ? 1 : 2,
    minDistance: MIN_PAN_DISTANCE_PX,
    averageTouches: true,
    onBegin: () => {
      'worklet';
      hasPinched.set(false);
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      updateCamera(moveCamera(liveCamera.get(), { x: -changeX, y: -changeY }));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      const speed = Math.hypot(velocityX, velocityY);
      if (hasPinched.get() || speed < MIN_GLIDE_SPEED_PX_PER_S) return settleCamera(liveCamera.get());
      const glideTimeS = Math.min(GLIDE_TIME_S, MAX_GLIDE_DISTANCE_PX / speed);
      const camera = moveCamera(liveCamera.get(), { x: -velocityX * glideTimeS, y: -velocityY * glideTimeS });
      liveCamera.set(withTiming({ ...camera }, GLIDE_TIMING));
      settleCamera(camera);
    },
  });

  const pinch = usePinchGesture({
    testID: 'map-pinch',
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      hasPinched.set(true);
      const focalOffset = { x: focalX - width / 2, y: focalY - height / 2 };
      updateCamera(zoomCamera(liveCamera.get(), Math.log2(scaleChange), focalOffset));
    },
    onDeactivate: () => {
      'worklet';
      settleCamera(liveCamera.get());
    },
  });

  return useSimultaneousGestures(pan, pinch);
}
