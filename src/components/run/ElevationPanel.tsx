import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ClimbAhead, RouteProgress } from '@/domain/navigation/types';
import type { Route } from '@/domain/routes/types';
import { useUnits } from '@/hooks/useSettings';
import { formatDistanceAhead, formatElevation } from '@/utils/formatDistance';
import type { Units } from '@/utils/units';
import { ElevationChart } from '../routes/ElevationChart';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

interface ClimbFigureProps {
  label: string;
  value: string;
}

function describeClimb(climb: ClimbAhead | null, units: Units): ClimbFigureProps {
  if (!climb) return { label: 'Next climb', value: 'None ahead' };
  return {
    label: climb.distanceM > 0 ? `Climb in ${formatDistanceAhead(climb.distanceM, units)}` : 'This climb',
    value: `${formatElevation(climb.gainM, units)} over ${formatDistanceAhead(climb.lengthM, units)}`,
  };
}

function ClimbFigure({ label, value, className }: ClimbFigureProps & { className: string }): ReactNode {
  return (
    <View accessible className={className}>
      <AppText variant="caption" tone="secondary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
      <AppText variant="cardTitle" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.2}>
        {value}
      </AppText>
    </View>
  );
}

export function ElevationPanel({ route, progress }: { route: Route; progress: RouteProgress }): ReactNode {
  const units = useUnits();
  return (
    <Card isPadded={false} className="flex-1 gap-2 overflow-hidden px-4 py-2.5">
      <ElevationChart points={route.points} positionM={progress.progressM} />
      <View className="flex-row gap-3">
        <ClimbFigure {...describeClimb(progress.nextClimb, units)} className="flex-1" />
        <ClimbFigure
          label="Climb left"
          value={formatElevation(progress.remainingClimbM ?? 0, units)}
          className="items-end"
        />
      </View>
    </Card>
  );
}
