import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { usePalette } from '@/hooks/useTheme';

/**
 * A stack without native headers: each screen draws its own. It measures its own safe area, so a banner
 * above it takes over the top inset.
 */
export function ThemedStack({ children }: PropsWithChildren): ReactNode {
  const backgroundColor = usePalette().background;
  return (
    <SafeAreaProvider>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }}>{children}</Stack>
    </SafeAreaProvider>
  );
}
