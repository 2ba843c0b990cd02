import { FitBaseType, FitEncoder, type FitEncoderField } from 'fit-file-parser/encoder';
import { SESSION_NAMES, type Workout, type WorkoutStep, type WorkoutStepKind } from '../workout/types';

// Message and field numbers of the FIT profile.
const MESSAGE = { fileId: 0, workout: 26, workoutStep: 27 };
const FILE_ID = { type: 0, manufacturer: 1, product: 2, serialNumber: 3, timeCreated: 4 };
const WORKOUT = { sport: 4, stepCount: 6, name: 8 };
const STEP = {
  index: 254,
  name: 0,
  durationType: 1,
  duration: 2,
  targetType: 3,
  targetZone: 4,
  targetLow: 5,
  targetHigh: 6,
  intensity: 7,
};

const FILE_TYPE_WORKOUT = 5;
const MANUFACTURER_DEVELOPMENT = 255;
const SPORT_RUNNING = 1;
const DURATION_TYPE_MILLISECONDS = 0;
const TARGET_TYPE_HEART_RATE = 1;
const ZONE_CUSTOM = 0;
const INTENSITIES: Record<WorkoutStepKind, number> = { work: 0, warm_up: 2, cool_down: 3, recovery: 4 };

/** Target values up to 100 are percentages of the maximum heart rate; higher ones are bpm + 100. */
const BPM_OFFSET = 100;

const BYTE_SIZES = { Enum: 1, Uint16: 2, Uint32: 4, Uint32z: 4 };

function createField(number: number, type: keyof typeof BYTE_SIZES, value: number): FitEncoderField {
  return { number, size: BYTE_SIZES[type], baseType: FitBaseType[type], value };
}

function createStringField(number: number, text: string): FitEncoderField {
  const value = FitEncoder.string(text);
  return { number, size: value.byteLength, baseType: FitBaseType.String, value };
}

function createStepFields(step: WorkoutStep, index: number): FitEncoderField[] {
  return [
    createField(STEP.index, 'Uint16', index),
    createStringField(STEP.name, step.name),
    createField(STEP.durationType, 'Enum', DURATION_TYPE_MILLISECONDS),
    createField(STEP.duration, 'Uint32', Math.round(step.durationS * 1000)),
    createField(STEP.targetType, 'Enum', TARGET_TYPE_HEART_RATE),
    // The watch's own zones may differ from the app's, so the target is given in bpm.
    createField(STEP.targetZone, 'Uint32', ZONE_CUSTOM),
    createField(STEP.targetLow, 'Uint32', step.minBpm + BPM_OFFSET),
    createField(STEP.targetHigh, 'Uint32', step.maxBpm + BPM_OFFSET),
    createField(STEP.intensity, 'Enum', INTENSITIES[step.kind]),
  ];
}

/** Encodes a FIT workout file for Garmin. `createdAt` identifies it among the watch's workouts. */
export function encodeFitWorkout({ type, steps }: Workout, createdAt: number): Uint8Array {
  const fitTimestamp = FitEncoder.toFitTimestamp(new Date(createdAt));
  const encoder = new FitEncoder();
  encoder.writeMessage(MESSAGE.fileId, [
    createField(FILE_ID.type, 'Enum', FILE_TYPE_WORKOUT),
    createField(FILE_ID.manufacturer, 'Uint16', MANUFACTURER_DEVELOPMENT),
    createField(FILE_ID.product, 'Uint16', 0),
    createField(FILE_ID.serialNumber, 'Uint32z', fitTimestamp),
    createField(FILE_ID.timeCreated, 'Uint32', fitTimestamp),
  ]);
  encoder.writeMessage(MESSAGE.workout, [
    createField(WORKOUT.sport, 'Enum', SPORT_RUNNING),
    createField(WORKOUT.stepCount, 'Uint16', steps.length),
    createStringField(WORKOUT.name, SESSION_NAMES[type]),
  ]);
  steps.forEach((step, index) => encoder.writeMessage(MESSAGE.workoutStep, createStepFields(step, index)));
  return encoder.close();
}
