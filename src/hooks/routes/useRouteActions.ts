import type { RouteSummary } from '@/domain/routes/types';
import { requestConfirmation } from '@/store/dialogStore';
import { showToast } from '@/store/toastStore';
import { useAction, type Action } from '../useAction';
import { useServices } from '../useServices';

export function useRenameRoute(id: string): Action<string> {
  const { routes } = useServices();
  return useAction((name: string) => routes.renameRoute(id, name), "Couldn't rename the route.");
}

export function useExportRoute(): Action<RouteSummary> {
  return useAction<RouteSummary>(useServices().routes.exportRoute, "Couldn't export the route.");
}

/** Asks for confirmation, then deletes the route. */
export function useDeleteRoute(onDeleted?: () => void): Action<RouteSummary> {
  const { routes } = useServices();
  return useAction(async ({ id, name }: RouteSummary) => {
    await routes.assertRouteDeletable(id);
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message: 'The route and its imported bookmarks are removed. Your runs on it and their bookmarks stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await routes.deleteRoute(id);
    onDeleted?.();
    showToast('Route deleted');
  }, "Couldn't delete the route.");
}
