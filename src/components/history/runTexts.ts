import { getAverageSpeedMps } from '@/domain/history/runFigures';
import type { Run } from '@/domain/recording/types';
import { formatPace } from '@/utils/formatDuration';
import type { Units } from '@/utils/units';

export function getRunTitle(run: Pick<Run, 'routeName'>): string {
  return run.routeName ?? 'Free run';
}

export function formatAveragePace(run: Pick<Run, 'distanceM' | 'movingTimeS'>, units: Units): string {
  return formatPace(getAverageSpeedMps(run), units);
}
