import { filterEvents, listTexts } from '@test/factories/courses';
import { createFixes } from '@test/factories/fixes';
import { SHORT_WORKOUT } from '@test/factories/runs';
import { replayFixes } from '@test/replayFixes';
import { getWorkoutProgress } from './workoutProgress';

const fixes = createFixes([[0, 0], { standS: 900 }]);

function replayWorkout(heartRateBpm: number | null) {
  return replayFixes(null, fixes, { workout: SHORT_WORKOUT, heartRateBpm });
}

it('gives the current step and its remaining time', () => {
  expect(getWorkoutProgress(SHORT_WORKOUT, 150)).toEqual({
    stepIndex: 1,
    step: SHORT_WORKOUT.steps[1],
    remainingS: 450,
  });
});

it('gives no step once the workout is complete', () => {
  expect(getWorkoutProgress(SHORT_WORKOUT, 690)).toBeNull();
});

it('announces each step and the end', () => {
  expect(replayWorkout(null).events).toMatchObject([
    { elapsedS: 0, text: 'Warm-up. 2 minutes in zone 2' },
    { elapsedS: 120, text: 'Tempo. 8 minutes in zone 4' },
    { elapsedS: 600, text: 'Cool-down. 1 minute 30 seconds in zone 2' },
    { elapsedS: 690, text: 'Workout complete' },
  ]);
});

describe('a heart rate outside the zone', () => {
  it('is prompted once it is sustained, then every 3 min', () => {
    const prompts = filterEvents(replayWorkout(185), 'heart_rate_high');

    expect(prompts.slice(0, 3).map(({ elapsedS }) => elapsedS)).toEqual([75, 255, 435]);
  });

  it('is too low only in a work step', () => {
    const prompts = filterEvents(replayWorkout(100), 'heart_rate_low');

    expect(new Set(listTexts(prompts))).toEqual(new Set(['Heart rate below zone 4. Pick up the pace']));
  });

  it('is not prompted when it lasts under 30 s', () => {
    const options = { workout: SHORT_WORKOUT, heartRateBpm: 120 };
    const { state } = replayFixes(null, fixes.slice(0, 60), options);

    const replay = replayFixes(null, fixes.slice(60, 89), {
      ...options,
      initialState: state,
      heartRateBpm: 185,
    });

    expect(replay.events).toEqual([]);
  });
});
