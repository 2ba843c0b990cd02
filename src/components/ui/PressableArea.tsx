import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { usePlayHaptic } from '@/hooks/useServices';

interface PressableAreaProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
  className?: string;
}

/** A flat control of at least 44 × 44 that dims when pressed. */
export function PressableArea({ onPress, className = '', ...props }: PressableAreaProps): ReactNode {
  const playHaptic = usePlayHaptic();
  return (
    <Pressable
      role="button"
      className={`min-h-11 min-w-11 active:opacity-60 ${props.disabled ? 'opacity-50' : ''} ${className}`}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      {...props}
    />
  );
}
