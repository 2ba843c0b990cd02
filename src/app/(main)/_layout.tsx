import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { ThemedStack } from '@/components/root/ThemedStack';
import { RunBanner } from '@/components/run/RunBanner';
import { useOpenRestoredRun } from '@/hooks/run/useRunNavigation';

/** Keeps the tabs below a screen that a deep link opens. */
export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout(): ReactNode {
  useOpenRestoredRun();
  return (
    <>
      <RunBanner />
      <ThemedStack>
        <Stack.Screen name="(tabs)" />
        {/* A swipe back would compete with panning the map. */}
        <Stack.Screen name="active-run" options={{ animation: 'slide_from_bottom', gestureEnabled: false }} />
        <Stack.Screen name="run-summary" options={{ animation: 'fade', gestureEnabled: false }} />
      </ThemedStack>
    </>
  );
}
