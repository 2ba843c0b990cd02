import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScrollScreen } from '../ui/Screen';

/** Shown when a link opens a run screen after the run was saved or discarded. */
export function NoRunScreen(): ReactNode {
  return (
    <ScrollScreen>
      <EmptyState icon="navigate" title="No run in progress" message="Your saved runs are on the Run tab.">
        <Button label="Go to Run" onPress={() => router.dismissTo('/run')} />
      </EmptyState>
    </ScrollScreen>
  );
}
