import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

/** A titled part of a screen. Its top margin and the screen's gap add up to the section spacing of 24. */
export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View className="mt-3 gap-2.5">
      <AppText role="heading" variant="overline" tone="secondary" className="px-1">
        {title}
      </AppText>
      {children}
    </View>
  );
}
