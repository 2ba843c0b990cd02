import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactNode } from 'react';
import type { Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';

/** An Ionicons name. Turn arrows and 30 s skips exist only in MaterialIcons: `{ material: 'turn-left' }`. */
export type IconName = keyof typeof Ionicons.glyphMap | { material: keyof typeof MaterialIcons.glyphMap };

export const ICON_FONTS = { ...Ionicons.font, ...MaterialIcons.font };

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, tone = 'primary' }: IconProps): ReactNode {
  const color = usePalette()[tone];
  return typeof name === 'string' ? (
    <Ionicons aria-hidden name={name} size={size} color={color} />
  ) : (
    <MaterialIcons aria-hidden name={name.material} size={size} color={color} />
  );
}
