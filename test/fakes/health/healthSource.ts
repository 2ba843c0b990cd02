import type {
  DailyValue,
  HealthSampleKind,
  HeartRateReading,
  Measurement,
  SleepInterval,
  TimeRange,
} from '@/domain/health/types';
import type { HealthAccess, HealthMetric, HealthSource } from '@/ports/health';
import { getDayStart } from '@/utils/dayKey';

/** Every daily value is reported as measured, or as a sleep that ended, at this time after midnight. */
const MEASUREMENT_TIME_MS = 6 * 3_600_000;

/** Returns fixed daily values. Setting `access` or `accessAfterRequest` to `denied` makes it refuse. */
export class FakeHealthSource implements HealthSource {
  readonly storeName = 'Apple Health';
  access: HealthAccess = 'undetermined';
  accessAfterRequest: HealthAccess = 'granted';
  /** A value is readable from the start of its date. */
  samples: DailyValue[] = [];
  heartRates: HeartRateReading[] = [];
  isPhoneLocked = false;
  /** Every read rejects with it. */
  readError: Error | null = null;
  openSettingsCount = 0;

  /** Grants access and replaces the samples. */
  connectWithSamples(samples: DailyValue[]) {
    this.access = 'granted';
    this.samples = samples;
  }

  async getAccess() {
    return this.access;
  }

  async requestAccess(): Promise<HealthAccess> {
    if (this.access === 'undetermined') this.access = this.accessAfterRequest;
    return this.access;
  }

  async openSettings() {
    this.openSettingsCount++;
  }

  async isLocked() {
    return this.isPhoneLocked;
  }

  async readMeasurements(metric: HealthMetric, range: TimeRange): Promise<Measurement[]> {
    return this.findMeasurements(metric === 'hrv' ? ['hrv_sdnn', 'hrv_rmssd'] : [metric], range);
  }

  async readSleep(range: TimeRange): Promise<SleepInterval[]> {
    return this.findMeasurements(['sleep_minutes'], range).map(({ timestamp, value, source }) => ({
      startTime: timestamp - value * 60_000,
      endTime: timestamp,
      source,
    }));
  }

  async readHeartRates(_range: TimeRange) {
    if (this.readError) throw this.readError;
    return this.heartRates;
  }

  protected listSamples() {
    return this.samples;
  }

  private findMeasurements(kinds: HealthSampleKind[], { startTime, endTime }: TimeRange): Measurement[] {
    if (this.readError) throw this.readError;
    return this.listSamples()
      .filter(({ kind }) => kinds.includes(kind))
      .filter(({ date }) => getDayStart(date) >= startTime && getDayStart(date) <= endTime)
      .map(({ kind, value, date, source }) => ({
        kind,
        value,
        source,
        timestamp: getDayStart(date) + MEASUREMENT_TIME_MS,
      }));
  }
}
