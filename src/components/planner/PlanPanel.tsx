import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Switch } from '@/components/ui/Switch';
import { endsAtStart, type Plan } from '@/domain/planner/plan';
import { closeLoop } from '@/domain/planner/planEdits';
import { useOnlineFeatures } from '@/hooks/planner/useOnlineFeatures';
import type { PlanEditor } from '@/hooks/planner/usePlanEditor';
import { useRecentSpeed } from '@/hooks/run/useRecentSpeed';
import { usePreference, useUnits } from '@/hooks/useSettings';
import { formatCount } from '@/utils/formatCount';
import { formatDistance } from '@/utils/formatDistance';
import { formatDuration, formatPace } from '@/utils/formatDuration';
import { ErrorText } from '../ui/ErrorText';

interface PlanPanelProps {
  editor: PlanEditor;
  onOpenTools: () => void;
  onSave: () => void;
}

export function PlanPanel({ editor, onOpenTools, onSave }: PlanPanelProps): ReactNode {
  const { plan, distanceM } = editor;
  const units = useUnits();
  const [refusedPlan, setRefusedPlan] = useState<Plan | null>(null);
  const hasLine = distanceM > 0;

  function handleSave(): void {
    if (hasLine) onSave();
    else setRefusedPlan(plan);
  }

  return (
    <>
      <View>
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <AppText variant="overline" tone="secondary" numberOfLines={1}>
              {formatCount(editor.waypoints.length, 'waypoint')}
            </AppText>
            <AppText
              testID="plan-distance"
              variant="numberLarge"
              aria-live="polite"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {formatDistance(distanceM, units)}
            </AppText>
          </View>
          <SnapSwitch />
        </View>
        {plan === refusedPlan ? (
          <ErrorText message="Add at least 2 points to save a route" />
        ) : (
          <PlanStatus editor={editor} />
        )}
      </View>
      <View className="flex-row gap-2">
        <IconButton
          icon="arrow-undo"
          label="Undo"
          size="large"
          isDisabled={!editor.hasEdits}
          onPress={editor.undoEdit}
        />
        <IconButton
          icon="repeat"
          label="Close loop"
          size="large"
          isDisabled={!hasLine || endsAtStart(plan)}
          onPress={() => editor.commitPlan(closeLoop(plan))}
        />
        <IconButton icon="ellipsis-horizontal" label="Route tools" size="large" onPress={onOpenTools} />
        <Button label="Save" icon="checkmark" className="flex-1" onPress={handleSave} />
      </View>
    </>
  );
}

function SnapSwitch(): ReactNode {
  const [snapToPaths, setSnapToPaths] = usePreference('snapToPaths');
  const { canSnap } = useOnlineFeatures();
  return (
    <Switch
      label="Snap to paths"
      value={snapToPaths && canSnap}
      onChange={setSnapToPaths}
      isDisabled={!canSnap}
    >
      <AppText variant="label" maxFontSizeMultiplier={1.2} className="text-right">
        {canSnap ? 'Snap to\npaths' : 'No snap\noffline'}
      </AppText>
    </Switch>
  );
}

function PlanStatus({ editor: { waypoints, distanceM, isSnapping } }: { editor: PlanEditor }): ReactNode {
  const units = useUnits();
  const speedMps = useRecentSpeed();

  function describeStatus(): string {
    if (waypoints.length === 0) return 'Tap the map to set your start';
    if (waypoints.length === 1) return 'Tap again to add the next point';
    if (isSnapping) return 'Finding paths…';
    return `About ${formatDuration(distanceM / speedMps)} at ${formatPace(speedMps, units)} /${units}`;
  }

  return (
    <AppText variant="caption" tone={waypoints.length < 2 ? 'accent' : 'secondary'}>
      {describeStatus()}
    </AppText>
  );
}
