import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StatusTone } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { TINT_CLASSES } from './surfaces';

interface IconTileProps {
  icon: IconName;
  tone?: StatusTone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 36 }: IconTileProps): ReactNode {
  return (
    <View
      className={`items-center justify-center ${TINT_CLASSES[tone]}`}
      style={{ width: size, height: size, borderRadius: Math.min(24, size * 0.28) }}
    >
      <Icon name={icon} size={size / 2} tone={tone} />
    </View>
  );
}
