import { FakeHealthSource } from '@test/fakes/health/healthSource';
import type { DailyValue, HeartRateReading, TimeRange } from '@/domain/health/types';
import type { HealthAccess } from '@/ports/health';
import { getDayKey } from '@/utils/dayKey';
import { simulatedClock } from '../core/device';
import { appendLog } from '../panel/logStore';
import { healthStore } from './healthStore';
import { generateProfileSamples } from './profileSamples';
import { getSimulatedBpm } from './simulatedSensor';

const HEART_RATE_INTERVAL_MS = 5000;

/** The fake health store, driven by the dev panel and the simulated clock. */
export class SimulatedHealthSource extends FakeHealthSource {
  override async getAccess(): Promise<HealthAccess> {
    const { profile, hasRequestedAccess, storeState } = healthStore.getState();
    if (storeState === 'not_installed' || storeState === 'update_required') return storeState;
    if (!hasRequestedAccess) return 'undetermined';
    if (profile === 'denied') return 'denied';
    return storeState === 'partial' ? 'partial' : 'granted';
  }

  override async requestAccess(): Promise<HealthAccess> {
    healthStore.setState({ hasRequestedAccess: true });
    return this.getAccess();
  }

  override async openSettings(): Promise<void> {
    appendLog('deviceEvents', `Opened ${this.storeName}`);
  }

  override async isLocked(): Promise<boolean> {
    return healthStore.getState().storeState === 'locked';
  }

  override async readHeartRates({ startTime, endTime }: TimeRange): Promise<HeartRateReading[]> {
    if (healthStore.getState().profile === 'no_data') return [];
    const readings: HeartRateReading[] = [];
    for (let timestamp = startTime; timestamp <= endTime; timestamp += HEART_RATE_INTERVAL_MS) {
      readings.push({ timestamp, bpm: getSimulatedBpm(timestamp) });
    }
    return readings;
  }

  protected override listSamples(): DailyValue[] {
    const { profile, storeState } = healthStore.getState();
    const samples = generateProfileSamples(profile, getDayKey(simulatedClock.now()));
    return storeState === 'partial' ? samples.filter(({ kind }) => kind !== 'hrv_sdnn') : samples;
  }
}
