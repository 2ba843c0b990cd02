import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { navigateBack } from '@/hooks/useBackNavigation';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { FlatIconButton } from './IconButton';

/** A longer title is set in the smaller heading size. */
const MAX_LARGE_TITLE_LENGTH = 28;

interface HeaderProps {
  overline: string;
  title: string;
  trailing?: ReactNode;
}

export function Header({ overline, title, trailing }: HeaderProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2 pl-1 pt-3">
      <View className="flex-1 gap-1">
        <AppText variant="overline" tone="accent">
          {overline}
        </AppText>
        <AppText role="heading" variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}>
          {title}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

interface BackBarProps {
  onBack?: () => void;
  icon?: IconName;
}

/** The top bar of a stack screen: the back button, then the actions passed as `children`. */
export function BackBar({
  onBack = navigateBack,
  icon = 'arrow-back',
  children,
}: PropsWithChildren<BackBarProps>): ReactNode {
  return (
    <View className="flex-row items-center gap-1 px-2 pt-1">
      <FlatIconButton icon={icon} label="Back" tone="accent" iconSize={24} onPress={onBack} />
      <View className="flex-1 flex-row items-center justify-end gap-1">{children}</View>
    </View>
  );
}
