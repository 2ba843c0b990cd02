import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { usePalette } from '@/hooks/useTheme';

/** A dashed line across a chart, `y` pixels from its top. */
export function Baseline({ y, width }: { y: number; width: number }): ReactNode {
  return (
    <Path d={`M0 ${y}H${width}`} stroke={usePalette().secondary} strokeWidth={1.5} strokeDasharray="4 5" />
  );
}
