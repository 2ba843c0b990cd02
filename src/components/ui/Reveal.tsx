import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '@/constants/motion';

interface RevealProps {
  /** Vertical offset that the content starts from. */
  offsetY?: number;
  delayMs?: number;
  style?: ViewStyle;
}

/** Fades and slides `children` in when mounted. */
export function Reveal({
  offsetY = 16,
  delayMs = 0,
  style,
  children,
}: PropsWithChildren<RevealProps>): ReactNode {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));

  useEffect(() => {
    const timing = { duration: MOTION_DURATION_MS.normal, easing: Easing.out(Easing.cubic) };
    progress.set(withDelay(delayMs, withTiming(1, timing)));
  }, [progress, delayMs]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
