import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import Svg, { Circle, Line } from 'react-native-svg';
import { MOTION_DURATION_MS } from '@/constants/motion';
import { usePalette } from '@/hooks/useTheme';
import { Icon, type IconName } from '../ui/Icon';

const SIZE = { width: 140, height: 88 };
const CENTER = { x: SIZE.width / 2, y: SIZE.height / 2 };
const RADIUS = 38;
const EDGE_HEIGHT = 5;
const INITIAL_SCALE = 0.4;
/** Three rays on each side, as angles from the horizontal. */
const RAY_ANGLES_RAD = [-0.5, 0, 0.5].flatMap((angleRad) => [angleRad, angleRad + Math.PI]);
const RAY_RADII = { inner: 50, outer: 63 };

/** A raised disc that springs in. `hasRays` marks a record. */
export function Medal({ icon, hasRays }: { icon: IconName; hasRays: boolean }): ReactNode {
  const palette = usePalette();
  const scale = useSharedValue(INITIAL_SCALE);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSpring(1, { duration: MOTION_DURATION_MS.slow, dampingRatio: 0.45 }));
  }, [scale]);

  return (
    <Animated.View aria-hidden style={[SIZE, animatedStyle]}>
      <Svg {...SIZE} style={StyleSheet.absoluteFill}>
        {hasRays &&
          RAY_ANGLES_RAD.map((angleRad) => (
            <Line
              key={angleRad}
              x1={CENTER.x + RAY_RADII.inner * Math.cos(angleRad)}
              y1={CENTER.y + RAY_RADII.inner * Math.sin(angleRad)}
              x2={CENTER.x + RAY_RADII.outer * Math.cos(angleRad)}
              y2={CENTER.y + RAY_RADII.outer * Math.sin(angleRad)}
              stroke={palette.accent}
              strokeWidth={4}
              strokeLinecap="round"
            />
          ))}
        <Circle cx={CENTER.x} cy={CENTER.y + EDGE_HEIGHT} r={RADIUS} fill={palette.accentEdge} />
        <Circle cx={CENTER.x} cy={CENTER.y} r={RADIUS} fill={palette.accentFill} />
      </Svg>
      <View className="flex-1 items-center justify-center">
        <Icon name={icon} size={36} tone="onFill" />
      </View>
    </Animated.View>
  );
}
