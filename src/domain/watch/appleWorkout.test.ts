import { INTERVAL_WORKOUT, SINGLE_STEP_WORKOUT } from '@test/factories/watchWorkouts';
import { PbfReader } from 'pbf';
import { encodeAppleWorkout } from './appleWorkout';

const UUID = '0f8fad5b-d9cb-469f-a165-70867728950e';

/** Returns a reader positioned at each value of the field that `path` reaches through nested messages. */
function findFields(message: Uint8Array, [fieldNumber, ...nestedPath]: number[]): PbfReader[] {
  const readers: PbfReader[] = [];
  new PbfReader(message).readFields((tag, _result, { pos }) => {
    if (tag === fieldNumber) readers.push(new PbfReader(message.subarray(pos)));
  }, null);
  return nestedPath.length === 0
    ? readers
    : readers.flatMap((reader) => findFields(reader.readBytes(), nestedPath));
}

function readIntegers(message: Uint8Array, ...paths: number[][]) {
  return paths.flatMap((path) => findFields(message, path)).map((reader) => reader.readVarint());
}

function decodeSteps(file: Uint8Array, path: number[]) {
  return findFields(file, path).map((reader) => {
    const step = reader.readBytes();
    return {
      name: findFields(step, [3])[0].readString(),
      durationS: findFields(step, [1, 2, 2])[0].readDouble(),
      minBpm: findFields(step, [2, 7, 2, 1, 1])[0].readDouble(),
      maxBpm: findFields(step, [2, 7, 2, 2, 1])[0].readDouble(),
    };
  });
}

const file = encodeAppleWorkout(INTERVAL_WORKOUT, UUID);

it('identifies the file by an uppercase UUID', () => {
  expect(findFields(file, [9])[0].readString()).toBe('0F8FAD5B-D9CB-469F-A165-70867728950E');
});

it('writes the format version', () => {
  expect(readIntegers(file, [1000], [1002])).toEqual([1, 5]);
});

it('describes a named outdoor run', () => {
  expect(readIntegers(file, [11, 1], [11, 2])).toEqual([37, 3]);
  expect(findFields(file, [11, 3])[0].readString()).toBe('Intervals');
});

it('writes the warm-up and the cool-down to their own fields', () => {
  expect(decodeSteps(file, [11, 4])).toEqual([{ name: 'Warm-up', durationS: 600, minBpm: 110, maxBpm: 128 }]);
  expect(decodeSteps(file, [11, 6])).toEqual([
    { name: 'Cool-down', durationS: 390, minBpm: 110, maxBpm: 128 },
  ]);
});

it('writes the other steps to a block that runs once', () => {
  expect(decodeSteps(file, [11, 5, 1, 2])).toEqual([
    { name: 'Interval 1 of 1', durationS: 120, minBpm: 165, maxBpm: 183 },
    { name: 'Recovery', durationS: 90, minBpm: 92, maxBpm: 110 },
  ]);
  expect(readIntegers(file, [11, 5, 2])).toEqual([1]);
});

it('marks each block step as work or recovery', () => {
  expect(readIntegers(file, [11, 5, 1, 1])).toEqual([1, 2]);
});

it('declares a goal as a time in seconds', () => {
  expect(readIntegers(file, [11, 4, 1, 1], [11, 4, 1, 2, 1])).toEqual([1, 1]);
});

it('declares an alert as a heart rate range', () => {
  expect(readIntegers(file, [11, 4, 2, 1], [11, 4, 2, 2])).toEqual([5, 2]);
});

it('omits the warm-up and the cool-down of a workout without them', () => {
  const easyFile = encodeAppleWorkout(SINGLE_STEP_WORKOUT, UUID);

  expect([decodeSteps(easyFile, [11, 4]), decodeSteps(easyFile, [11, 6])]).toEqual([[], []]);
});
