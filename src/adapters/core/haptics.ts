import * as ExpoHaptics from 'expo-haptics';
import { Platform, Vibration } from 'react-native';
import type { GuidanceHapticEvent, HapticEvent, Haptics, TouchHapticEvent } from '@/ports/core';
import { logError } from '@/utils/errors';

const TOUCH_FEEDBACK: Record<TouchHapticEvent, () => Promise<void>> = {
  tap: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  selection: () => ExpoHaptics.selectionAsync(),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  error: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error),
};

/** Alternating pause and vibration durations, in milliseconds. */
const ANDROID_PATTERNS: Record<GuidanceHapticEvent, number[]> = {
  turn_left: [0, 200, 150, 200],
  turn_right: [0, 200, 150, 200, 150, 200],
  off_route: [0, 800, 250, 800, 250, 800, 250, 800],
  on_route: [0, 100, 600, 500],
  notice: [0, 400],
};

/** iOS vibrates for a fixed 400 ms, so each value is the delay before the next vibration starts. */
const IOS_PATTERNS: Record<GuidanceHapticEvent, number[]> = {
  turn_left: [0, 550],
  turn_right: [0, 550, 550],
  off_route: [0, 900, 900, 900],
  on_route: [0, 1400],
  notice: [0],
};

function isTouchEvent(event: HapticEvent): event is TouchHapticEvent {
  return event in TOUCH_FEEDBACK;
}

/** Guidance uses the vibration motor: touch feedback is too weak for a pocket and silent in the background. */
export const haptics: Haptics = {
  play(event) {
    if (isTouchEvent(event)) TOUCH_FEEDBACK[event]().catch((error) => logError('playHaptic', error));
    else Vibration.vibrate((Platform.OS === 'ios' ? IOS_PATTERNS : ANDROID_PATTERNS)[event]);
  },
};
