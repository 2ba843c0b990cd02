import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';

export function Spinner({ tone = 'accent' }: { tone?: Tone }): ReactNode {
  return <ActivityIndicator aria-label="Loading" color={usePalette()[tone]} />;
}
