import type { ReactNode } from 'react';
import { getCadenceSpm } from '@/domain/history/runFigures';
import type { Run } from '@/domain/recording/types';
import { useUnits } from '@/hooks/useSettings';
import { formatInteger } from '@/utils/formatCount';
import { formatDistanceValue, formatElevationValue } from '@/utils/formatDistance';
import { formatTimer } from '@/utils/formatDuration';
import { SHORT_UNIT } from '@/utils/units';
import { Stat, StatCard } from '../ui/Stat';
import { formatAveragePace } from './runTexts';

export function MainRunStats({ run }: { run: Run }): ReactNode {
  const units = useUnits();
  return (
    <StatCard>
      <Stat value={formatDistanceValue(run.distanceM, units, 2)} label={units} />
      <Stat value={formatTimer(run.movingTimeS)} label="moving" />
      <Stat value={formatAveragePace(run, units)} label={`/${units}`} />
      {run.avgHr !== null && <Stat value={String(run.avgHr)} label="bpm" />}
    </StatCard>
  );
}

/** Elapsed time includes pauses. Climb, steps and cadence appear where the phone measured them. */
export function DetailRunStats({ run }: { run: Run }): ReactNode {
  const units = useUnits();
  const cadenceSpm = getCadenceSpm(run);
  return (
    <StatCard>
      {run.endedAt !== null && (
        <Stat value={formatTimer((run.endedAt - run.startedAt) / 1000)} label="elapsed" />
      )}
      {run.elevationGainM !== null && (
        <Stat value={formatElevationValue(run.elevationGainM, units)} label={`${SHORT_UNIT[units]} gain`} />
      )}
      {run.stepCount !== null && <Stat value={formatInteger(run.stepCount)} label="steps" />}
      {cadenceSpm !== null && <Stat value={String(cadenceSpm)} label="spm" />}
    </StatCard>
  );
}
