import { Mutex } from 'async-mutex';
import { deleteHealthSamples, replaceHealthSamples } from '@/database/repositories/healthSamples';
import { summarizeMeasurements } from '@/domain/health/dailySamples';
import { summarizeSleep } from '@/domain/health/sleep';
import type { HealthSample, HealthSampleKind, TimeRange } from '@/domain/health/types';
import type { HealthMetric } from '@/ports/health';
import { withTimeout } from '@/utils/async';
import { addDaysToKey, getDayKey, getDayStart } from '@/utils/dayKey';
import { logError } from '@/utils/errors';
import type { CoreServices } from '../core';
import { isHealthConnected } from './healthAccess';

export const HEALTH_READ_TIMEOUT_MS = 5000;

/** A 28-day trend and the two weeks before it that its first baselines need. */
const HISTORY_DAY_COUNT = 42;
const VO2_MAX_HISTORY_DAY_COUNT = 90;

interface DataType {
  metric: HealthMetric | 'sleep';
  kinds: HealthSampleKind[];
  dayCount: number;
}

const DATA_TYPES: DataType[] = [
  { metric: 'vo2max', kinds: ['vo2max'], dayCount: VO2_MAX_HISTORY_DAY_COUNT },
  { metric: 'resting_hr', kinds: ['resting_hr'], dayCount: HISTORY_DAY_COUNT },
  { metric: 'hrv', kinds: ['hrv_sdnn', 'hrv_rmssd'], dayCount: HISTORY_DAY_COUNT },
  { metric: 'sleep', kinds: ['sleep_minutes'], dayCount: HISTORY_DAY_COUNT },
];

/** After `locked` and `failed`, the data types that could not be read keep their stored samples. */
export type SyncResult = 'synced' | 'not_connected' | 'locked' | 'failed';

interface SampleSync {
  syncSamples: () => Promise<SyncResult>;
  waitForIdle: () => Promise<void>;
}

export function createSampleSync({ adapters, database, dataChanges }: CoreServices): SampleSync {
  const { healthSource, clock } = adapters;
  const mutex = new Mutex();

  async function readSamples(metric: DataType['metric'], range: TimeRange): Promise<HealthSample[]> {
    return metric === 'sleep'
      ? summarizeSleep(await healthSource.readSleep(range))
      : summarizeMeasurements(await healthSource.readMeasurements(metric, range));
  }

  async function syncDataType({ metric, kinds, dayCount }: DataType): Promise<void> {
    const now = clock.now();
    const firstDate = addDaysToKey(getDayKey(now), -dayCount);
    // The night that ends on `firstDate` starts on the day before.
    const range = { startTime: getDayStart(addDaysToKey(firstDate, -1)), endTime: now };
    const samples = await withTimeout(readSamples(metric, range), HEALTH_READ_TIMEOUT_MS);
    const samplesInRange = samples.filter(({ date }) => date >= firstDate);
    await database.runTransaction((queries) =>
      replaceHealthSamples(queries, { kinds, firstDate }, samplesInRange),
    );
  }

  async function syncAllDataTypes(): Promise<SyncResult> {
    const access = await withTimeout(healthSource.getAccess(), HEALTH_READ_TIMEOUT_MS);
    if (access === 'denied') {
      // Withdrawing the permission also withdraws the app's copy.
      await deleteHealthSamples(database.queries);
      dataChanges.notify('health');
    }
    if (!isHealthConnected(access)) return 'not_connected';
    if (await withTimeout(healthSource.isLocked(), HEALTH_READ_TIMEOUT_MS)) return 'locked';

    const results = await Promise.allSettled(DATA_TYPES.map(syncDataType));
    dataChanges.notify('health');
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
    return 'synced';
  }

  return {
    syncSamples: () =>
      mutex.runExclusive(syncAllDataTypes).catch((error: unknown) => {
        logError('syncSamples', error);
        return 'failed';
      }),
    waitForIdle: () => mutex.waitForUnlock(),
  };
}
