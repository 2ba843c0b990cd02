import { useLayoutEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MARKER_SIZE } from '@/constants/mapStyles';
import { projectCoordinate, unprojectPoint, type Point } from '@/domain/geo/projection';
import { getMarkerLabel } from '@/domain/map/markers';
import type { MapMarker } from '@/domain/map/types';
import { getScreenOffset, moveCamera, type WorldCamera } from '@/domain/map/worldCamera';
import type { MapViewProps } from '@/ports/maps';

const MIN_DRAG_DISTANCE_PX = 5;

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    marginLeft: -MARKER_SIZE / 2,
    marginTop: -MARKER_SIZE / 2,
  },
  decorative: { pointerEvents: 'none' },
});

interface MarkerProps extends PropsWithChildren, Pick<MapViewProps, 'onMarkerPress' | 'onMarkerDragEnd'> {
  marker: MapMarker;
  liveCamera: SharedValue<WorldCamera>;
}

function DecorativeMarker({ marker, liveCamera, children }: MarkerProps): ReactNode {
  const { x, y } = projectCoordinate(marker);
  const headingDeg = marker.kind === 'position' ? marker.headingDeg : null;
  const style = useAnimatedStyle(() => {
    const camera = liveCamera.get();
    const offset = getScreenOffset(camera, { x, y });
    const rotationDeg = headingDeg === null ? 0 : headingDeg - camera.headingDeg;
    return {
      transform: [{ translateX: offset.x }, { translateY: offset.y }, { rotate: `${rotationDeg}deg` }],
    };
  });
  return (
    <Animated.View testID={`map-marker-${marker.kind}`} style={[styles.marker, styles.decorative, style]}>
      {children}
    </Animated.View>
  );
}

function InteractiveMarker({
  marker,
  liveCamera,
  label,
  onMarkerPress,
  onMarkerDragEnd,
  children,
}: MarkerProps & { label: string }): ReactNode {
  const { x, y } = projectCoordinate(marker);
  const point = useSharedValue<Point>({ x, y });
  const isDragging = useSharedValue(false);
  const lastTouch = useSharedValue<Point>({ x: 0, y: 0 });
  // Each drop resets `point`, because the screen may leave the marker where it was.
  const [dropCount, setDropCount] = useState(0);
  useLayoutEffect(() => point.set({ x, y }), [point, x, y, dropCount]);

  const reportPress = (): void => onMarkerPress?.(marker.id);

  function reportDragEnd(endPoint: Point): void {
    onMarkerDragEnd?.(marker.id, unprojectPoint(endPoint));
    setDropCount((count) => count + 1);
  }

  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: MIN_DRAG_DISTANCE_PX * 2,
    onActivate: reportPress,
  });
  // Window coordinates are used because the marker moves with the finger, and they include the first pixels.
  const drag = usePanGesture({
    enabled: marker.kind === 'waypoint' && onMarkerDragEnd !== undefined,
    minDistance: MIN_DRAG_DISTANCE_PX,
    maxPointers: 1,
    onBegin: ({ absoluteX, absoluteY }) => {
      'worklet';
      lastTouch.set({ x: absoluteX, y: absoluteY });
    },
    onUpdate: ({ absoluteX, absoluteY }) => {
      'worklet';
      const change = { x: absoluteX - lastTouch.get().x, y: absoluteY - lastTouch.get().y };
      const moved = moveCamera({ ...liveCamera.get(), ...point.get() }, change);
      point.set({ x: moved.x, y: moved.y });
      lastTouch.set({ x: absoluteX, y: absoluteY });
      isDragging.set(true);
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      isDragging.set(false);
      if (canceled) point.set({ x, y });
      else scheduleOnRN(reportDragEnd, point.get());
    },
  });
  const gesture = useCompetingGestures(drag, tap);

  const style = useAnimatedStyle(() => {
    const offset = getScreenOffset(liveCamera.get(), point.get());
    return {
      transform: [{ translateX: offset.x }, { translateY: offset.y }, { scale: isDragging.get() ? 1.3 : 1 }],
    };
  });

  return (
    <Animated.View testID={`map-marker-${marker.kind}`} style={[styles.marker, style]}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="button"
          aria-label={label}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={reportPress}
        >
          {children}
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

/** Keeps a marker upright and unscaled at its position under the live camera. */
export function SvgMapMarker(props: MarkerProps): ReactNode {
  const label = getMarkerLabel(props.marker);
  const isInteractive = label !== null && (props.onMarkerPress ?? props.onMarkerDragEnd) !== undefined;
  return isInteractive ? <InteractiveMarker {...props} label={label} /> : <DecorativeMarker {...props} />;
}
