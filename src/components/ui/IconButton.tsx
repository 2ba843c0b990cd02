import type { ReactNode } from 'react';
import type { Tone } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { PressableArea } from './PressableArea';
import { PressableCard } from './PressableCard';
import { SURFACES, type SurfaceVariant } from './surfaces';

const SIZE_CLASSES = { medium: 'h-12 w-12', large: 'h-14 w-14', hero: 'h-20 w-20' };

interface FlatIconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  iconSize?: number;
  isDisabled?: boolean;
}

interface IconButtonProps extends FlatIconButtonProps {
  variant?: SurfaceVariant;
  size?: keyof typeof SIZE_CLASSES;
}

/** A raised square button. `large` matches the height of `Button`. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  size = 'medium',
  tone = SURFACES[variant].contentTone,
  iconSize = 21,
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <PressableCard
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      variant={variant}
      isPadded={false}
      containerClassName={SIZE_CLASSES[size]}
      className="items-center justify-center"
    >
      <Icon name={icon} size={iconSize} tone={tone} />
    </PressableCard>
  );
}

/** An icon without a surface, for use inside cards and bars. */
export function FlatIconButton({
  icon,
  label,
  onPress,
  tone,
  iconSize = 22,
  isDisabled,
}: FlatIconButtonProps): ReactNode {
  return (
    <PressableArea
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className="items-center justify-center"
    >
      <Icon name={icon} size={iconSize} tone={tone} />
    </PressableArea>
  );
}
