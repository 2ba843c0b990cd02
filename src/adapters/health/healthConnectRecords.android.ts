import { readRecords, SleepStageType, type RecordResult, type RecordType } from 'react-native-health-connect';
import type { HeartRateReading, Measurement, SleepInterval, TimeRange } from '@/domain/health/types';
import type { HealthMetric } from '@/ports/health';

const ASLEEP_STAGES: number[] = [
  SleepStageType.SLEEPING,
  SleepStageType.LIGHT,
  SleepStageType.DEEP,
  SleepStageType.REM,
];

interface RecordWithOrigin {
  metadata?: { dataOrigin?: string };
}

/** Returns the package name of the app that wrote `record`. */
function getSource(record: RecordWithOrigin): string {
  return record.metadata?.dataOrigin ?? '';
}

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'PERMISSION_ERROR';
}

/** Returns no records when `recordType` is not granted. */
async function readAllPages<Type extends RecordType>(
  recordType: Type,
  range: TimeRange,
): Promise<RecordResult<Type>[]> {
  const timeRangeFilter = {
    operator: 'between',
    startTime: new Date(range.startTime).toISOString(),
    endTime: new Date(range.endTime).toISOString(),
  } as const;
  const records: RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  try {
    do {
      const page = await readRecords(recordType, { timeRangeFilter, pageToken });
      records.push(...page.records);
      pageToken = page.pageToken;
    } while (pageToken);
    return records;
  } catch (error) {
    if (isPermissionError(error)) return [];
    throw error;
  }
}

function createMeasurement(
  kind: Measurement['kind'],
  value: number,
  record: RecordWithOrigin & { time: string },
): Measurement {
  return { kind, value, timestamp: Date.parse(record.time), source: getSource(record) };
}

export async function readMeasurements(metric: HealthMetric, range: TimeRange): Promise<Measurement[]> {
  switch (metric) {
    case 'vo2max':
      return (await readAllPages('Vo2Max', range)).map((record) =>
        createMeasurement('vo2max', record.vo2MillilitersPerMinuteKilogram, record),
      );
    case 'resting_hr':
      return (await readAllPages('RestingHeartRate', range)).map((record) =>
        createMeasurement('resting_hr', record.beatsPerMinute, record),
      );
    case 'hrv':
      return (await readAllPages('HeartRateVariabilityRmssd', range)).map((record) =>
        createMeasurement('hrv_rmssd', record.heartRateVariabilityMillis, record),
      );
  }
}

/** A session without any known stage counts as asleep throughout. */
function listAsleepIntervals(session: RecordResult<'SleepSession'>): SleepInterval[] {
  const stages = (session.stages ?? []).filter(({ stage }) => stage !== SleepStageType.UNKNOWN);
  const periods = stages.length > 0 ? stages.filter(({ stage }) => ASLEEP_STAGES.includes(stage)) : [session];
  return periods.map(({ startTime, endTime }) => ({
    startTime: Date.parse(startTime),
    endTime: Date.parse(endTime),
    source: getSource(session),
  }));
}

export async function readSleep(range: TimeRange): Promise<SleepInterval[]> {
  return (await readAllPages('SleepSession', range)).flatMap(listAsleepIntervals);
}

export async function readHeartRates(range: TimeRange): Promise<HeartRateReading[]> {
  const samples = (await readAllPages('HeartRate', range)).flatMap((record) => record.samples);
  return samples.map(({ time, beatsPerMinute }) => ({ timestamp: Date.parse(time), bpm: beatsPerMinute }));
}
