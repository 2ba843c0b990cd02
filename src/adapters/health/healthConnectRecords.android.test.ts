import * as HealthConnect from 'react-native-health-connect';
import { readHeartRates, readMeasurements, readSleep } from './healthConnectRecords.android';

jest.mock('react-native-health-connect');
const readRecords = HealthConnect.readRecords as jest.Mock;

const RANGE = { startTime: Date.UTC(2027, 2, 9), endTime: Date.UTC(2027, 2, 10) };
const metadata = { dataOrigin: 'com.example.watch' };

function formatInstant(timestamp: number) {
  return new Date(timestamp).toISOString();
}

function mockSleepSession(stageTypes: number[]) {
  const stages = stageTypes.map((stage) => ({
    stage,
    startTime: formatInstant(stage),
    endTime: formatInstant(stage + 1),
  }));
  readRecords.mockResolvedValue({
    records: [{ startTime: formatInstant(0), endTime: formatInstant(8), stages, metadata }],
  });
}

beforeEach(() => readRecords.mockReset());

it.each([
  ['vo2max', 'Vo2Max', 'vo2MillilitersPerMinuteKilogram', 'vo2max'],
  ['resting_hr', 'RestingHeartRate', 'beatsPerMinute', 'resting_hr'],
  ['hrv', 'HeartRateVariabilityRmssd', 'heartRateVariabilityMillis', 'hrv_rmssd'],
] as const)('reads %s from %s.%s', async (metric, recordType, field, kind) => {
  readRecords.mockResolvedValue({ records: [{ [field]: 48, time: formatInstant(5000), metadata }] });

  const measurements = await readMeasurements(metric, RANGE);

  expect(measurements).toEqual([{ kind, value: 48, timestamp: 5000, source: 'com.example.watch' }]);
  expect(readRecords).toHaveBeenCalledWith(recordType, {
    timeRangeFilter: {
      operator: 'between',
      startTime: '2027-03-09T00:00:00.000Z',
      endTime: '2027-03-10T00:00:00.000Z',
    },
  });
});

it('reads the heart rate series of every page', async () => {
  const records = [{ samples: [{ time: formatInstant(5000), beatsPerMinute: 150 }] }];
  readRecords.mockResolvedValueOnce({ records, pageToken: 'second' });
  readRecords.mockResolvedValueOnce({ records, pageToken: null });

  const readings = await readHeartRates(RANGE);

  expect(readings).toEqual(Array(2).fill({ timestamp: 5000, bpm: 150 }));
  expect(readRecords.mock.lastCall[1].pageToken).toBe('second');
});

it('counts only the stages sleeping (2), light (4), deep (5) and REM (6) as sleep', async () => {
  mockSleepSession([0, 1, 2, 3, 4, 5, 6, 7]);

  const intervals = await readSleep(RANGE);

  expect(intervals.map(({ startTime }) => startTime)).toEqual([2, 4, 5, 6]);
});

it.each([
  ['no stages', []],
  ['only unknown stages', [0]],
])('counts a whole session with %s as sleep', async (_title, stageTypes) => {
  mockSleepSession(stageTypes);

  expect(await readSleep(RANGE)).toEqual([{ startTime: 0, endTime: 8, source: 'com.example.watch' }]);
});

it('returns no records of a type that is not granted', async () => {
  readRecords.mockRejectedValue(Object.assign(new Error('Missing permission'), { code: 'PERMISSION_ERROR' }));

  expect(await readSleep(RANGE)).toEqual([]);
});

it('rejects on any other error', async () => {
  readRecords.mockRejectedValue(Object.assign(new Error('Binder died'), { code: 'UNDERLYING_ERROR' }));

  await expect(readSleep(RANGE)).rejects.toThrow('Binder died');
});
