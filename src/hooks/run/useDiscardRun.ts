import { router } from 'expo-router';
import { requestConfirmation } from '@/store/dialogStore';
import { showToast } from '@/store/toastStore';
import { formatCount } from '@/utils/formatCount';
import { useAction, type Action } from '../useAction';
import { useServices } from '../useServices';

function describeLoss(bookmarkCount: number): string {
  return bookmarkCount === 0
    ? "It won't be saved, and this can't be undone."
    : `This also removes ${formatCount(bookmarkCount, 'bookmark')} that you added on the way. It can't be undone.`;
}

/** Asks for confirmation, discards the ended run and returns to the Run tab. */
export function useDiscardRun(runId: string): Action {
  const { run, routes } = useServices();
  return useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this run?',
      message: describeLoss((await routes.listRunBookmarks(runId)).length),
      confirmLabel: 'Discard run',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await run.discardRun();
    router.dismissTo('/run');
    showToast('Run discarded', 'info');
  }, "Couldn't discard the run.");
}
