import { requestConfirmation } from '@/store/dialogStore';
import { useAction } from '../useAction';
import { useServices } from '../useServices';

type RunControl =
  'pauseRun' | 'resumeRun' | 'confirmEndRun' | 'reverseRun' | 'retryTracking' | 'enableSaverMode';

function useCommand(performCommand: () => Promise<void>, failureMessage: string): () => void {
  const { mutate } = useAction(performCommand, failureMessage);
  return () => mutate();
}

/** The commands of the Run screen. Each shows its failure as a toast. */
export function useRunControls(): Record<RunControl, () => void> {
  const { run } = useServices();

  async function confirmEndRun(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'End this run?',
      message: 'Recording and guidance stop. You can then save or discard the run.',
      confirmLabel: 'End run',
      cancelLabel: 'Keep going',
      isDestructive: true,
    });
    if (isConfirmed) await run.endRun();
  }

  return {
    pauseRun: useCommand(run.pauseRun, "Couldn't pause the run."),
    resumeRun: useCommand(run.resumeRun, "Couldn't resume the run."),
    confirmEndRun: useCommand(confirmEndRun, "Couldn't end the run."),
    reverseRun: useCommand(run.reverseRun, "Couldn't reverse the route."),
    retryTracking: useCommand(run.retryTracking, "Couldn't start the GPS."),
    enableSaverMode: useCommand(run.enableSaverMode, "Couldn't switch to battery saver."),
  };
}
