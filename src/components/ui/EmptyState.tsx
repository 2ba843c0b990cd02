import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { StatusTone } from '@/constants/theme';
import { AppText } from './AppText';
import { ContourIllustration } from './ContourIllustration';
import type { IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: StatusTone;
}

/** Explains why there is no content. `children` are the buttons that resolve it. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  return (
    <View className="grow justify-center gap-5 py-6">
      <ContourIllustration icon={icon} tone={tone} />
      <View className="gap-2 px-4">
        <AppText role="heading" variant="heading" className="text-center">
          {title}
        </AppText>
        <AppText tone="secondary" className="text-center">
          {message}
        </AppText>
      </View>
      {children && <View className="gap-2">{children}</View>}
    </View>
  );
}
