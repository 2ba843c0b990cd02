import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { RestoreStatus } from '@/components/data/RestoreStatus';
import { BackBar } from '@/components/ui/BackBar';
import { Button } from '@/components/ui/Button';
import { ScrollScreen } from '@/components/ui/Screen';
import { useRestore } from '@/hooks/data/useRestore';

/** Outside `(main)`, because onboarding also links to it on a new phone. */
export default function RestoreScreen(): ReactNode {
  const { state, chooseFile, confirmRestore } = useRestore();
  const canGoBack = state.step !== 'restoring' && state.step !== 'restored';
  const footer = state.step === 'reviewing' && (
    <Button
      label="Restore this export"
      icon="arrow-undo"
      onPress={() => confirmRestore(state.openedExport)}
    />
  );

  return (
    <ScrollScreen topBar={canGoBack && <BackBar />} footer={footer}>
      <Stack.Screen options={{ gestureEnabled: canGoBack }} />
      <RestoreStatus state={state} onChooseFile={chooseFile} />
    </ScrollScreen>
  );
}
