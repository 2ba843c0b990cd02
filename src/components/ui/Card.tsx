import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { SURFACES, type SurfaceVariant } from './surfaces';

const RADIUS_CLASSES = { chip: 'rounded-chip', card: 'rounded-card', dialog: 'rounded-dialog' };

export interface CardOptions {
  variant?: SurfaceVariant;
  radius?: keyof typeof RADIUS_CLASSES;
  /** False leaves the padding to `className` or to the children. */
  isPadded?: boolean;
  className?: string;
}

export function Card({
  variant = 'neutral',
  radius = 'card',
  isPadded = true,
  className = '',
  ...props
}: CardOptions & ViewProps): ReactNode {
  const shape = `border-b-6 ${RADIUS_CLASSES[radius]} ${isPadded ? 'p-4' : ''}`;
  return <View className={`${shape} ${SURFACES[variant].className} ${className}`} {...props} />;
}
