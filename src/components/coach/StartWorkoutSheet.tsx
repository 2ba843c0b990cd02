import type { ReactNode } from 'react';
import { getWorkoutDurationS } from '@/domain/coach/workouts';
import { SESSION_NAMES, type Workout } from '@/domain/workout/types';
import { useStartRun } from '@/hooks/run/useStartRun';
import { FillMyRunRow } from '../player/FillMyRunRow';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { SuggestedRoutes } from './SuggestedRoutes';

interface StartWorkoutSheetProps {
  workout: Workout;
  /** The workout's estimated distance. */
  distanceM: number;
  onClose: () => void;
}

export function StartWorkoutSheet({ workout, distanceM, onClose }: StartWorkoutSheetProps): ReactNode {
  const startRun = useStartRun();
  return (
    <Sheet title={`Start ${SESSION_NAMES[workout.type].toLowerCase()}`} onClose={onClose}>
      <SuggestedRoutes
        distanceM={distanceM}
        isDisabled={startRun.isPending}
        onSelect={(routeId) => startRun.mutate({ routeId, workout })}
      />
      <RowGroup>
        <FillMyRunRow durationS={getWorkoutDurationS(workout)} />
      </RowGroup>
      <Button
        label="Start a free run"
        icon="play"
        isLoading={startRun.isPending}
        onPress={() => startRun.mutate({ workout })}
      />
    </Sheet>
  );
}
