import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { usePlayHaptic } from '@/hooks/useServices';
import { Card, type CardOptions } from './Card';

/** The bottom edge shrinks by as much as the margin grows, so the layout does not move. */
const PRESSED_STYLE = { marginTop: 4, borderBottomWidth: 2 };

export interface PressableCardProps
  extends CardOptions, Omit<PressableProps, 'children' | 'onPress' | 'className'> {
  onPress: () => void;
  /** Size and position within the parent. `className` lays out the children. */
  containerClassName?: string;
  children: ReactNode;
}

/** A card that sinks when pressed. It must not contain another control. */
export function PressableCard({
  variant,
  radius,
  isPadded,
  className = '',
  containerClassName = '',
  onPress,
  children,
  ...props
}: PressableCardProps): ReactNode {
  const playHaptic = usePlayHaptic();
  return (
    <Pressable
      role="button"
      className={`${containerClassName} ${props.disabled ? 'opacity-50' : ''}`}
      onPress={() => {
        playHaptic('tap');
        onPress();
      }}
      {...props}
    >
      {({ pressed }) => (
        <Card
          variant={variant}
          radius={radius}
          isPadded={isPadded}
          className={`grow ${className}`}
          style={pressed ? PRESSED_STYLE : undefined}
        >
          {children}
        </Card>
      )}
    </Pressable>
  );
}
