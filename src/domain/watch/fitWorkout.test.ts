import { INTERVAL_WORKOUT } from '@test/factories/watchWorkouts';
import FitParser from 'fit-file-parser';
import { encodeFitWorkout } from './fitWorkout';

const CREATED_AT = Date.UTC(2027, 2, 10, 7);

/** Without `force`, the decoder rejects a file with an invalid header or checksum. */
async function decodeMessages() {
  const bytes = encodeFitWorkout(INTERVAL_WORKOUT, CREATED_AT);
  const { messages } = await new FitParser({ force: false }).parseAsync(new Uint8Array(bytes).buffer);
  return messages;
}

it('identifies the file as a workout', async () => {
  expect(await decodeMessages()).toMatchObject({
    file_id: [{ type: 'workout', time_created: new Date(CREATED_AT) }],
  });
});

it('describes a named running workout', async () => {
  expect(await decodeMessages()).toMatchObject({
    workout: [{ sport: 'running', wkt_name: 'Intervals', num_valid_steps: 4 }],
  });
});

it('writes the steps in order with their intensity', async () => {
  expect((await decodeMessages())?.workout_step).toMatchObject([
    { message_index: { value: 0 }, wkt_step_name: 'Warm-up', intensity: 'warmup' },
    { message_index: { value: 1 }, wkt_step_name: 'Interval 1 of 1', intensity: 'active' },
    { message_index: { value: 2 }, wkt_step_name: 'Recovery', intensity: 'recovery' },
    { message_index: { value: 3 }, wkt_step_name: 'Cool-down', intensity: 'cooldown' },
  ]);
});

it('writes a duration in milliseconds', async () => {
  expect((await decodeMessages())?.workout_step?.[1]).toMatchObject({
    duration_type: 'time',
    duration_value: 120_000,
  });
});

it('writes a heart rate target as a custom range of bpm + 100', async () => {
  expect((await decodeMessages())?.workout_step?.[1]).toMatchObject({
    target_type: 'heart_rate',
    target_value: 0,
    custom_target_value_low: 265,
    custom_target_value_high: 283,
  });
});
