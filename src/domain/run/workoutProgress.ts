import type { Workout, WorkoutStep } from '../workout/types';

/** The heart rate needs this long to follow a change of effort. */
const SETTLING_TIME_S = 45;
const SUSTAINED_DEVIATION_S = 30;
const MIN_PROMPT_INTERVAL_S = 180;

interface WorkoutProgress {
  stepIndex: number;
  step: WorkoutStep;
  remainingS: number;
}

/** Times are seconds on the run's timer, so a pause stops them. */
export interface WorkoutState {
  /** Equals the number of steps once the end of the workout has been announced. */
  announcedStepIndex: number | null;
  outsideZoneSinceS: number | null;
  nextPromptS: number;
}

export type WorkoutEvent =
  | { type: 'workout_step' | 'heart_rate_high' | 'heart_rate_low'; step: WorkoutStep }
  | { type: 'workout_complete' };

export const INITIAL_WORKOUT_STATE: WorkoutState = {
  announcedStepIndex: null,
  outsideZoneSinceS: null,
  nextPromptS: 0,
};

/** Returns null once the workout is complete. */
export function getWorkoutProgress({ steps }: Workout, elapsedS: number): WorkoutProgress | null {
  let stepEndS = 0;
  for (let stepIndex = 0; stepIndex < steps.length; stepIndex++) {
    stepEndS += steps[stepIndex].durationS;
    if (elapsedS < stepEndS) return { stepIndex, step: steps[stepIndex], remainingS: stepEndS - elapsedS };
  }
  return null;
}

/** A low heart rate matters only in a work step: a warm-up or recovery cannot be too easy. */
function classifyHeartRate(
  { step, remainingS }: WorkoutProgress,
  bpm: number | null,
): 'heart_rate_high' | 'heart_rate_low' | null {
  if (bpm === null || step.durationS - remainingS < SETTLING_TIME_S) return null;
  if (bpm > step.maxBpm) return 'heart_rate_high';
  return bpm < step.minBpm && step.kind === 'work' ? 'heart_rate_low' : null;
}

export function advanceWorkout(
  state: WorkoutState,
  workout: Workout,
  elapsedS: number,
  heartRateBpm: number | null,
): { state: WorkoutState; event?: WorkoutEvent } {
  const progress = getWorkoutProgress(workout, elapsedS);
  const stepIndex = progress?.stepIndex ?? workout.steps.length;
  if (state.announcedStepIndex === null || stepIndex > state.announcedStepIndex) {
    return {
      state: { ...state, announcedStepIndex: stepIndex, outsideZoneSinceS: null },
      event: progress ? { type: 'workout_step', step: progress.step } : { type: 'workout_complete' },
    };
  }
  if (progress === null) return { state };

  const type = classifyHeartRate(progress, heartRateBpm);
  if (type === null) {
    return { state: state.outsideZoneSinceS === null ? state : { ...state, outsideZoneSinceS: null } };
  }
  if (state.outsideZoneSinceS === null) return { state: { ...state, outsideZoneSinceS: elapsedS } };
  if (elapsedS - state.outsideZoneSinceS < SUSTAINED_DEVIATION_S || elapsedS < state.nextPromptS)
    return { state };
  return {
    state: { ...state, nextPromptS: elapsedS + MIN_PROMPT_INTERVAL_S },
    event: { type, step: progress.step },
  };
}
