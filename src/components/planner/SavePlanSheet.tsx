import type { ReactNode } from 'react';
import { RouteNameSheet } from '@/components/routes/RouteNameSheet';
import type { RouteSummary } from '@/domain/routes/types';
import type { PlanEditor } from '@/hooks/planner/usePlanEditor';
import { useSavePlan } from '@/hooks/planner/useSavePlan';

interface SavePlanSheetProps {
  editor: PlanEditor;
  /** The route being edited, or null for a new one. */
  route: RouteSummary | null;
  onSaved: () => void;
  onClose: () => void;
}

export function SavePlanSheet({ editor, route, onSaved, onClose }: SavePlanSheetProps): ReactNode {
  const savePlan = useSavePlan(route?.id ?? null);
  return (
    <RouteNameSheet
      title={route ? 'Save changes' : 'Name your route'}
      initialName={route?.name}
      // A pending segment would be saved as a straight line, so saving waits for the snapper.
      isSaving={savePlan.isPending || savePlan.isSuccess || editor.isSnapping}
      onSave={(name) => savePlan.mutate({ plan: editor.plan, name }, { onSuccess: onSaved })}
      onClose={onClose}
    />
  );
}
