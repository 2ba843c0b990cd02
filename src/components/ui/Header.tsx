import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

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
