import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import type { RouteSummary } from '@/domain/routes/types';
import { useDeleteRoute, useExportRoute, useRenameRoute } from '@/hooks/routes/useRouteActions';
import { useActiveRun } from '@/hooks/run/useActiveRun';
import { RouteNameSheet } from './RouteNameSheet';

interface RouteActionsProps {
  /** The route whose menu is open, if any. */
  route: RouteSummary | null;
  onClose: () => void;
  onDeleted?: () => void;
}

/** The menu of a route and the sheets that it leads to. It stays mounted, because they outlive the menu. */
export function RouteActions({ route, onClose, onDeleted }: RouteActionsProps): ReactNode {
  const [renamedRoute, setRenamedRoute] = useState<RouteSummary | null>(null);
  const activeRouteId = useActiveRun((run) => run?.route?.id);
  const exportRoute = useExportRoute();
  const deleteRoute = useDeleteRoute(onDeleted);

  if (renamedRoute) return <RenameSheet route={renamedRoute} onClose={() => setRenamedRoute(null)} />;
  if (!route) return null;

  const editAction: SheetAction = {
    label: 'Edit route',
    icon: 'git-branch',
    onPress: () => router.navigate(`/planner?routeId=${route.id}`),
  };
  const actions: SheetAction[] = [
    ...(route.source === 'planned' && route.id !== activeRouteId ? [editAction] : []),
    { label: 'Rename', icon: 'pencil', onPress: () => setRenamedRoute(route) },
    { label: 'Export GPX', icon: 'share-outline', onPress: () => exportRoute.mutate(route) },
    { label: 'Delete', icon: 'trash', tone: 'danger', onPress: () => deleteRoute.mutate(route) },
  ];
  return <ActionSheet title={route.name} actions={actions} onClose={onClose} />;
}

function RenameSheet({ route, onClose }: { route: RouteSummary; onClose: () => void }): ReactNode {
  const renameRoute = useRenameRoute(route.id);
  return (
    <RouteNameSheet
      title="Rename route"
      initialName={route.name}
      isSaving={renameRoute.isPending}
      onSave={(name) => renameRoute.mutate(name, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
