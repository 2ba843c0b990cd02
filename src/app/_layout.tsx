import { Stack, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { ThemedStack } from '@/components/root/ThemedStack';
import { ErrorState } from '@/components/ui/ErrorState';
import { ScrollScreen } from '@/components/ui/Screen';
import { useProfile } from '@/hooks/useSettings';

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <ScrollScreen>
      <ErrorState
        title="Something went wrong"
        error={error}
        fallbackMessage="Your data is safe, and a run in progress keeps recording."
        onRetry={retry}
      />
    </ScrollScreen>
  );
}

export default function RootLayout(): ReactNode {
  const isOnboarded = useProfile() !== null;
  return (
    <ThemedStack>
      <Stack.Protected guard={isOnboarded} redirectTo="/onboarding">
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarded} redirectTo="/">
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </ThemedStack>
  );
}
