import type { ReactNode } from 'react';
import type { Tip } from '@/domain/coach/types';
import { getWorkoutDurationS } from '@/domain/coach/workouts';
import { SESSION_NAMES, type Workout } from '@/domain/workout/types';
import { useStartRun } from '@/hooks/run/useStartRun';
import { FillMyRunRow } from '../player/FillMyRunRow';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { SuggestedRoutes } from './SuggestedRoutes';

interface StartWorkoutSheetProps {
  workout: Workout;
  /** The workout's estimated distance. */
  distanceM: number;
  /** Advice on how to pace the workout. */
  tips: readonly Tip[];
  onClose: () => void;
}

export function StartWorkoutSheet({ workout, distanceM, tips, onClose }: StartWorkoutSheetProps): ReactNode {
  const startRun = useStartRun();
  return (
    <Sheet title={`Start ${SESSION_NAMES[workout.type].toLowerCase()}`} onClose={onClose}>
      <AppText tone="secondary" className="px-1 pb-2">
        {tips.map((tip) => tip.text).join(' ')}
      </AppText>
      <SuggestedRoutes
        distanceM={distanceM}
        isDisabled={startRun.isPending}
        onSelect={(routeId) => startRun.mutate({ routeId, workout })}
      />
      <RowGroup>
        <FillMyRunRow durationS={getWorkoutDurationS(workout)} />
      </RowGroup>
      <Button
        label="Start free run"
        icon="play"
        isLoading={startRun.isPending}
        onPress={() => startRun.mutate({ workout })}
      />
    </Sheet>
  );
}
