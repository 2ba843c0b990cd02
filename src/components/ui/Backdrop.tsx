import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '@/constants/motion';
import { useAndroidBackButton } from '@/hooks/useBackNavigation';

/** Dims the screen behind a sheet or dialog. A tap on it or Android's back button dismisses. */
export function Backdrop({ onDismiss }: { onDismiss: () => void }): ReactNode {
  useAndroidBackButton(onDismiss);
  return (
    <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS.fast)} style={StyleSheet.absoluteFill}>
      <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} className="flex-1 bg-scrim/70" />
    </Animated.View>
  );
}
