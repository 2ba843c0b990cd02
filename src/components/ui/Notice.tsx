import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StatusTone } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TINT_CLASSES } from './surfaces';
import { TextButton } from './TextButton';

interface NoticeProps {
  message: string;
  icon?: IconName;
  tone?: StatusTone;
  action?: { label: string; onPress: () => void };
}

/** An inline status line: offline, a warning, a hint. */
export function Notice({
  message,
  icon = 'information-circle',
  tone = 'info',
  action,
}: NoticeProps): ReactNode {
  return (
    <View
      role="status"
      className={`min-h-11 flex-row items-center gap-2.5 rounded-chip pl-3 pr-2 ${TINT_CLASSES[tone]}`}
    >
      <Icon name={icon} size={18} tone={tone} />
      <AppText variant="caption" className="flex-1 py-2.5">
        {message}
      </AppText>
      {action && <TextButton {...action} tone={tone} />}
    </View>
  );
}
