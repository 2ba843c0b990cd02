import { listHealthSamples } from '@/database/repositories/healthSamples';
import type { HealthSample, HeartRateReading } from '@/domain/health/types';
import type { Workout } from '@/domain/workout/types';
import type { HealthAccess, WatchSendResult } from '@/ports/health';
import { withTimeout } from '@/utils/async';
import type { DayKey } from '@/utils/dayKey';
import { logError } from '@/utils/errors';
import type { CoreServices, Lifecycle } from '../core';
import { isHealthConnected } from './healthAccess';
import { createSampleSync, HEALTH_READ_TIMEOUT_MS, type SyncResult } from './sampleSync';
import { createSensorService, type SensorService } from './sensorService';

export interface HealthServices extends Lifecycle {
  getAccess: () => Promise<HealthAccess>;
  /** Shows the permission prompt, then syncs what was granted. */
  requestAccess: () => Promise<HealthAccess>;
  /** Copies the recent days of the health store to the database and notifies `health`. It never rejects. */
  syncSamples: () => Promise<SyncResult>;
  /** Returns the stored samples from `firstDate` to `lastDate` inclusive, oldest first. */
  listSamples: (firstDate: DayKey, lastDate: DayKey) => Promise<HealthSample[]>;
  /** Returns the health store's readings, oldest first; none when it cannot be read. It never rejects. */
  readHeartRates: (startTime: number, endTime: number) => Promise<HeartRateReading[]>;
  sensor: SensorService;
  /** Sends `workout` to the watch that is selected in Settings. */
  sendWorkout: (workout: Workout) => Promise<WatchSendResult>;
}

export function createHealthServices(core: CoreServices): HealthServices {
  const { database, dataChanges, settings } = core;
  const { healthSource, watchLink } = core.adapters;
  const { syncSamples, waitForIdle } = createSampleSync(core);
  const sensor = createSensorService(core);

  async function readHeartRates(startTime: number, endTime: number): Promise<HeartRateReading[]> {
    if (!isHealthConnected(await healthSource.getAccess()) || (await healthSource.isLocked())) return [];
    const readings = await healthSource.readHeartRates({ startTime, endTime });
    // A record that holds a series can extend beyond the requested range.
    return readings
      .filter(({ timestamp }) => timestamp >= startTime && timestamp <= endTime)
      .sort((first, second) => first.timestamp - second.timestamp);
  }

  return {
    getAccess: () => withTimeout(healthSource.getAccess(), HEALTH_READ_TIMEOUT_MS),
    async requestAccess() {
      const access = await healthSource.requestAccess();
      await syncSamples();
      dataChanges.notify('permissions');
      return access;
    },
    syncSamples,
    listSamples: (firstDate, lastDate) => listHealthSamples(database.queries, firstDate, lastDate),
    readHeartRates: (startTime, endTime) =>
      withTimeout(readHeartRates(startTime, endTime), HEALTH_READ_TIMEOUT_MS).catch((error: unknown) => {
        logError('readHeartRates', error);
        return [];
      }),
    sensor,
    sendWorkout: (workout) => watchLink.sendWorkout(workout, settings.getPreferences().watch),
    start: sensor.start,
    async stop() {
      await sensor.stop();
      await waitForIdle();
    },
  };
}
