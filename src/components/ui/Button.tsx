import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableCard } from './PressableCard';
import { Spinner } from './Spinner';
import { SURFACES, type SurfaceVariant } from './surfaces';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** `accent` marks the one main action of a screen. */
  variant?: SurfaceVariant;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Size and position within the parent. */
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'accent',
  isDisabled = false,
  isLoading = false,
  className = '',
}: ButtonProps): ReactNode {
  const tone = SURFACES[variant].contentTone;
  return (
    <PressableCard
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      variant={variant}
      isPadded={false}
      containerClassName={`h-14 ${className}`}
      className="flex-row items-center justify-center gap-1.5 px-2.5"
    >
      {isLoading ? <Spinner tone={tone} /> : icon && <Icon name={icon} tone={tone} />}
      <AppText variant="button" tone={tone} numberOfLines={1} adjustsFontSizeToFit className="shrink">
        {label}
      </AppText>
    </PressableCard>
  );
}
