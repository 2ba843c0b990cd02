import { requestConfirmation } from '@/store/dialogStore';
import { useAction, type Action } from '../useAction';
import { useServices } from '../useServices';

/** Asks for confirmation, then deletes everything. Without a profile, the app returns to onboarding. */
export function useDeleteAllData(): Action {
  const { data } = useServices();
  return useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete all data?',
      message:
        "This removes your routes, runs, bookmarks, coach history, stored health data, podcasts, downloads, offline maps and settings from this phone. It can't be undone.",
      confirmLabel: 'Delete all',
      isDestructive: true,
    });
    if (isConfirmed) await data.deleteAllData();
  }, "Couldn't delete everything. Try again.");
}
