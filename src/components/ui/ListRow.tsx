import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableArea } from './PressableArea';
import { ROW_CLASSES, RowContent, type RowContentProps } from './RowContent';

interface ListRowProps extends RowContentProps {
  /** A short status at the end of the row. */
  value?: string;
  valueTone?: Tone;
  onPress?: () => void;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
}

export function ListRow({
  value,
  valueTone = 'secondary',
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} tone="secondary" />,
  ...contentProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      <RowContent {...contentProps} />
      {value !== undefined && (
        <AppText variant="caption" tone={valueTone} numberOfLines={2} className="max-w-[40%] text-right">
          {value}
        </AppText>
      )}
      {trailing}
    </>
  );
  const accessibleName = [contentProps.label, value, contentProps.description].filter(Boolean).join(', ');
  return onPress ? (
    <PressableArea aria-label={accessibleName} onPress={onPress} className={ROW_CLASSES}>
      {content}
    </PressableArea>
  ) : (
    <View className={ROW_CLASSES}>{content}</View>
  );
}
