import { PbfWriter } from 'pbf';
import { SESSION_NAMES, type Workout, type WorkoutStep } from '../workout/types';

// Apple publishes no schema for WorkoutKit's Protocol Buffers file. These are its field numbers.
const FILE = { id: 9, workout: 11, version: 1000, formatRevision: 1002 };
const WORKOUT = { activity: 1, location: 2, name: 3, warmUp: 4, block: 5, coolDown: 6 };
const BLOCK = { interval: 1, iterationCount: 2 };
const INTERVAL = { purpose: 1, step: 2 };
const STEP = { goal: 1, alert: 2, name: 3 };
const GOAL = { type: 1, time: 2 };
const TIME = { unit: 1, value: 2 };
const ALERT = { metric: 1, targetType: 2, heartRateTarget: 7 };
const HEART_RATE_TARGET = { range: 2 };
const RANGE = { lowerBound: 1, upperBound: 2 };
const BOUND = { bpm: 1 };

const FILE_VERSION = 1;
const FILE_FORMAT_REVISION = 5;
const ACTIVITY_RUNNING = 37;
const LOCATION_OUTDOOR = 3;
const PURPOSE_WORK = 1;
const PURPOSE_RECOVERY = 2;
const GOAL_TYPE_TIME = 1;
const UNIT_SECONDS = 1;
const METRIC_HEART_RATE = 5;
const TARGET_TYPE_RANGE = 2;

function writeTime(durationS: number, writer: PbfWriter): void {
  writer.writeVarintField(TIME.unit, UNIT_SECONDS);
  writer.writeDoubleField(TIME.value, durationS);
}

function writeGoal(durationS: number, writer: PbfWriter): void {
  writer.writeVarintField(GOAL.type, GOAL_TYPE_TIME);
  writer.writeMessage(GOAL.time, writeTime, durationS);
}

function writeBound(bpm: number, writer: PbfWriter): void {
  writer.writeDoubleField(BOUND.bpm, bpm);
}

function writeRange(step: WorkoutStep, writer: PbfWriter): void {
  writer.writeMessage(RANGE.lowerBound, writeBound, step.minBpm);
  writer.writeMessage(RANGE.upperBound, writeBound, step.maxBpm);
}

function writeHeartRateTarget(step: WorkoutStep, writer: PbfWriter): void {
  writer.writeMessage(HEART_RATE_TARGET.range, writeRange, step);
}

function writeAlert(step: WorkoutStep, writer: PbfWriter): void {
  writer.writeVarintField(ALERT.metric, METRIC_HEART_RATE);
  writer.writeVarintField(ALERT.targetType, TARGET_TYPE_RANGE);
  writer.writeMessage(ALERT.heartRateTarget, writeHeartRateTarget, step);
}

function writeStep(step: WorkoutStep, writer: PbfWriter): void {
  writer.writeMessage(STEP.goal, writeGoal, step.durationS);
  writer.writeMessage(STEP.alert, writeAlert, step);
  writer.writeStringField(STEP.name, step.name);
}

function writeInterval(step: WorkoutStep, writer: PbfWriter): void {
  writer.writeVarintField(INTERVAL.purpose, step.kind === 'recovery' ? PURPOSE_RECOVERY : PURPOSE_WORK);
  writer.writeMessage(INTERVAL.step, writeStep, step);
}

/** The steps already include their repetitions, so the block runs once. */
function writeBlock(steps: WorkoutStep[], writer: PbfWriter): void {
  for (const step of steps) writer.writeMessage(BLOCK.interval, writeInterval, step);
  writer.writeVarintField(BLOCK.iterationCount, 1);
}

function writeWorkout({ type, steps }: Workout, writer: PbfWriter): void {
  const warmUp = steps.find(({ kind }) => kind === 'warm_up');
  const coolDown = steps.find(({ kind }) => kind === 'cool_down');
  const mainSteps = steps.filter((step) => step !== warmUp && step !== coolDown);

  writer.writeVarintField(WORKOUT.activity, ACTIVITY_RUNNING);
  writer.writeVarintField(WORKOUT.location, LOCATION_OUTDOOR);
  writer.writeStringField(WORKOUT.name, SESSION_NAMES[type]);
  if (warmUp) writer.writeMessage(WORKOUT.warmUp, writeStep, warmUp);
  writer.writeMessage(WORKOUT.block, writeBlock, mainSteps);
  if (coolDown) writer.writeMessage(WORKOUT.coolDown, writeStep, coolDown);
}

/** Encodes a `.workout` file for Apple Watch. */
export function encodeAppleWorkout(workout: Workout, uuid: string): Uint8Array {
  const writer = new PbfWriter();
  writer.writeStringField(FILE.id, uuid.toUpperCase());
  writer.writeMessage(FILE.workout, writeWorkout, workout);
  writer.writeVarintField(FILE.version, FILE_VERSION);
  writer.writeVarintField(FILE.formatRevision, FILE_FORMAT_REVISION);
  return writer.finish();
}
