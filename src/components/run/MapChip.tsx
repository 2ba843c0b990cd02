import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

export function MapChip({ icon, tone, label }: { icon: IconName; tone?: Tone; label: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5 rounded-chip border-2 border-edge bg-surface px-2.5 py-1">
      <Icon name={icon} size={16} tone={tone} />
      <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </View>
  );
}
