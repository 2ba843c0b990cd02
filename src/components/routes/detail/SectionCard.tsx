import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';

/** A card is split into a top, rows and a bottom here, so that a list can virtualize its rows. */
const SIDE_CLASSES = 'border-x-2 border-edge bg-surface';

/** `children` follow the title. */
export function SectionCardTop({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View
      className={`mt-3 min-h-12 flex-row items-center justify-between rounded-t-card border-t-2 pl-4 pr-3 ${SIDE_CLASSES}`}
    >
      <AppText role="heading" variant="overline" tone="secondary">
        {title}
      </AppText>
      {children}
    </View>
  );
}

export function SectionCardRow({ children }: PropsWithChildren): ReactNode {
  return <View className={SIDE_CLASSES}>{children}</View>;
}

export function SectionCardBottom(): ReactNode {
  return <View className={`h-[18px] rounded-b-card border-b-6 ${SIDE_CLASSES}`} />;
}
