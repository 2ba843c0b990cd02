import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { getWorldSizePx, type Point } from '@/domain/geo/projection';
import type { MapFrame } from '@/domain/map/frame';
import { getScreenOffset, type WorldCamera } from '@/domain/map/worldCamera';

/** Native transforms have single precision, so an anchor stays near the frame in position and in zoom. */
const ANCHOR_SPACING_PX = 8192;
const ANCHOR_ZOOM_STEP = 8;

interface Anchor extends Point {
  zoom: number;
}

interface FrameLayerProps {
  frame: MapFrame;
  liveCamera: SharedValue<WorldCamera>;
}

function getAnchor(frame: MapFrame): Anchor {
  const zoom = Math.round(frame.zoom / ANCHOR_ZOOM_STEP) * ANCHOR_ZOOM_STEP;
  const spacing = Math.min(1 / 8, ANCHOR_SPACING_PX / getWorldSizePx(zoom));
  return { x: Math.round(frame.x / spacing) * spacing, y: Math.round(frame.y / spacing) * spacing, zoom };
}

function AnchoredView({
  anchor: { x, y, zoom },
  liveCamera,
  children,
}: PropsWithChildren<{ anchor: Anchor; liveCamera: SharedValue<WorldCamera> }>): ReactNode {
  const style = useAnimatedStyle(() => {
    const camera = liveCamera.get();
    const offset = getScreenOffset(camera, { x, y });
    return {
      transform: [
        { translateX: offset.x },
        { translateY: offset.y },
        { rotate: `${-camera.headingDeg}deg` },
        { scale: 2 ** (camera.zoom - zoom) },
      ],
    };
  });
  return (
    <Animated.View
      aria-hidden
      style={[{ position: 'absolute', left: '50%', top: '50%', pointerEvents: 'none' }, style]}
    >
      {children}
    </Animated.View>
  );
}

/**
 * Places the drawing of `frame` under the live camera. The UI thread moves a fixed anchor, and React places
 * the frame relative to it. A new frame and its position thus arrive in one commit, without a flicker.
 */
export function FrameLayer({ frame, liveCamera, children }: PropsWithChildren<FrameLayerProps>): ReactNode {
  const anchor = getAnchor(frame);
  const offset = getScreenOffset({ ...anchor, headingDeg: 0 }, frame);
  const { width, height } = frame;
  const transform = [
    { translateX: offset.x },
    { translateY: offset.y },
    { scale: 2 ** (anchor.zoom - frame.zoom) },
  ];
  return (
    <AnchoredView key={`${anchor.x} ${anchor.y} ${anchor.zoom}`} anchor={anchor} liveCamera={liveCamera}>
      <View style={{ position: 'absolute', left: -width / 2, top: -height / 2, width, height, transform }}>
        {children}
      </View>
    </AnchoredView>
  );
}
