import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { navigateBack } from '@/hooks/useBackNavigation';
import { FlatIconButton } from './IconButton';

/** The top bar of a stack screen: the back button, then the actions passed as `children`. */
export function BackBar({
  onBack = navigateBack,
  children,
}: PropsWithChildren<{ onBack?: () => void }>): ReactNode {
  return (
    <View className="flex-row items-center gap-1 px-2 pt-1">
      <FlatIconButton icon="arrow-back" label="Back" tone="accent" iconSize={24} onPress={onBack} />
      <View className="flex-1 flex-row items-center justify-end gap-1">{children}</View>
    </View>
  );
}
