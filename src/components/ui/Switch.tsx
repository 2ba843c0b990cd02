import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '@/constants/motion';
import { PressableArea } from './PressableArea';
import { ROW_CLASSES, RowContent, type RowContentProps } from './RowContent';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  label: string;
  /** Read by screen readers after the label and the state. */
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** A switch whose visible label, passed as `children`, is part of the touch target. */
export function Switch({
  label,
  description,
  value,
  onChange,
  isDisabled,
  className = 'flex-row items-center gap-2',
  children,
}: PropsWithChildren<SwitchProps & { className?: string }>): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS.fast }) }],
  }));
  const trackColors = value ? 'border-accent-edge bg-accent-fill' : 'border-control bg-background';
  return (
    <PressableArea
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className={className}
    >
      {children}
      <View className={`w-12 rounded-full border-2 p-0.5 ${trackColors}`}>
        <Animated.View style={[{ width: 20 }, thumbStyle]}>
          <View className={`h-5 w-5 rounded-full ${value ? 'bg-on-fill' : 'bg-control'}`} />
        </Animated.View>
      </View>
    </PressableArea>
  );
}

export function SwitchRow({ icon, tone, ...switchProps }: SwitchProps & RowContentProps): ReactNode {
  return (
    <Switch {...switchProps} className={ROW_CLASSES}>
      <RowContent label={switchProps.label} description={switchProps.description} icon={icon} tone={tone} />
    </Switch>
  );
}
