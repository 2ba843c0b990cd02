import type { PropsWithChildren, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { GestureDetector, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';

/**
 * The `activeOffsetX` and `failOffsetY` of a slider's pan gesture, so that a vertical drag scrolls instead.
 * It is below Android's touch slop of 8, beyond which a scroll view takes the touch.
 */
export const SLIDER_DEAD_ZONE_PX: [min: number, max: number] = [-6, 6];
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderAreaProps extends Pick<ViewProps, 'className' | 'onLayout'> {
  label: string;
  /** An integer from 0 to `maxValue`. */
  value: number;
  maxValue: number;
  valueText?: string;
  gesture: PanGesture | ComposedGesture;
  /** Called when a screen reader adjusts the value. */
  onStep: (direction: 1 | -1) => void;
}

/** The touch target of a horizontal drag, which screen readers operate as a slider. */
export function SliderArea({
  label,
  value,
  maxValue,
  valueText,
  gesture,
  onStep,
  ...props
}: PropsWithChildren<SliderAreaProps>): ReactNode {
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        // `role="slider"` sets no trait on iOS, so VoiceOver could not adjust the value.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={maxValue}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1)}
        {...props}
      />
    </GestureDetector>
  );
}
