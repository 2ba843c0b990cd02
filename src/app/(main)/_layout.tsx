import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { ThemedStack } from '@/components/root/ThemedStack';

/** Keeps the tabs below a screen that a deep link opens. */
export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout(): ReactNode {
  return (
    <ThemedStack>
      <Stack.Screen name="(tabs)" />
    </ThemedStack>
  );
}
