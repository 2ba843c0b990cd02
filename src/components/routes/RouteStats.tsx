import type { PropsWithChildren, ReactNode } from 'react';
import { Stat, StatCard } from '@/components/ui/Stat';
import type { RouteSummary } from '@/domain/routes/types';
import { useUnits } from '@/hooks/useSettings';
import { formatDistanceValue, formatElevationValue } from '@/utils/formatDistance';
import { SHORT_UNIT } from '@/utils/units';

interface RouteStatsProps {
  route: Pick<RouteSummary, 'distanceM' | 'elevationGainM'>;
}

/** Distance and elevation gain, followed by the `Stat`s in `children`. */
export function RouteStats({ route, children }: PropsWithChildren<RouteStatsProps>): ReactNode {
  const units = useUnits();
  const gain = route.elevationGainM === null ? '–' : formatElevationValue(route.elevationGainM, units);
  return (
    <StatCard>
      <Stat value={formatDistanceValue(route.distanceM, units)} label={units} />
      <Stat value={gain} label={`${SHORT_UNIT[units]} gain`} />
      {children}
    </StatCard>
  );
}
