import type { Run } from '@/domain/recording/types';
import { formatPace } from '@/utils/formatDuration';
import type { Units } from '@/utils/units';

export function getRunTitle(run: Pick<Run, 'routeName'>): string {
  return run.routeName ?? 'Free run';
}

export function formatAveragePace(
  { distanceM, movingTimeS }: Pick<Run, 'distanceM' | 'movingTimeS'>,
  units: Units,
): string {
  return formatPace(movingTimeS > 0 ? distanceM / movingTimeS : null, units);
}
