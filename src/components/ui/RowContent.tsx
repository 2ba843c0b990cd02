import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StatusTone } from '@/constants/theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export const ROW_CLASSES = 'flex-row items-center gap-3 px-4 py-3';

export interface RowContentProps {
  label: string;
  description?: string;
  icon?: IconName;
  tone?: StatusTone;
}

/** The icon and text at the start of a row in a `RowGroup`. */
export function RowContent({ label, description, icon, tone }: RowContentProps): ReactNode {
  return (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1 gap-0.5">
        <AppText variant="label">{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" tone="secondary">
            {description}
          </AppText>
        )}
      </View>
    </>
  );
}
