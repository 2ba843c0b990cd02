import { useLayoutEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '@/constants/motion';
import { wrapDegrees } from '@/domain/geo/coordinate';
import { wrapWorldDelta } from '@/domain/geo/projection';
import type { MapCamera } from '@/domain/map/types';
import { convertToWorldCamera, getScreenOffset, type WorldCamera } from '@/domain/map/worldCamera';

/** Only the surroundings of the destination are drawn, so a longer move jumps instead of animating. */
const MAX_ANIMATED_DISTANCE_PX = 240;
const MAX_ANIMATED_ZOOM_CHANGE = 2;

/** Expresses `to` so that animating from `from` takes the shorter way round the globe and the compass. */
function unwrapCamera(from: WorldCamera, to: WorldCamera): WorldCamera {
  return {
    ...to,
    x: from.x + wrapWorldDelta(to.x - from.x),
    headingDeg: from.headingDeg + wrapDegrees(to.headingDeg - from.headingDeg),
  };
}

function isNearby(from: WorldCamera, to: WorldCamera): boolean {
  const { x, y } = getScreenOffset(to, from);
  return (
    Math.hypot(x, y) <= MAX_ANIMATED_DISTANCE_PX && Math.abs(to.zoom - from.zoom) <= MAX_ANIMATED_ZOOM_CHANGE
  );
}

/** Returns the camera on the UI thread. Gestures write to it, and it moves to each other new `camera`. */
export function useLiveCamera(camera: MapCamera, isFromGesture: boolean): SharedValue<WorldCamera> {
  const liveCamera = useSharedValue(convertToWorldCamera(camera));

  useLayoutEffect(() => {
    if (isFromGesture) return;
    const from = liveCamera.get();
    const to = unwrapCamera(from, convertToWorldCamera(camera));
    liveCamera.set(isNearby(from, to) ? withTiming({ ...to }, { duration: MOTION_DURATION_MS.slow }) : to);
  }, [camera, isFromGesture, liveCamera]);

  return liveCamera;
}
