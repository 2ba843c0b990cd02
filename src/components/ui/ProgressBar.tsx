import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StatusTone } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';
import { clamp } from '@/utils/math';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: StatusTone;
}

export function ProgressBar({ label, fraction, tone = 'accent' }: ProgressBarProps): ReactNode {
  const backgroundColor = usePalette()[tone];
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1 overflow-hidden rounded-full bg-edge"
    >
      <View className="h-1 rounded-full" style={{ width: `${percent}%`, backgroundColor }} />
    </View>
  );
}
