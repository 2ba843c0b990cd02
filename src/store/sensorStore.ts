import { createStore, type StoreApi } from 'zustand/vanilla';
import type { HeartRateReading } from '@/domain/health/types';

/** `reconnecting` follows a failed attempt or a lost link. */
export type SensorStatus = 'idle' | 'connecting' | 'connected' | 'reconnecting';

export interface SensorState {
  status: SensorStatus;
  /** Null without skin contact and once the last reading is stale. */
  reading: HeartRateReading | null;
}

export function createSensorStore(): StoreApi<SensorState> {
  return createStore<SensorState>(() => ({ status: 'idle', reading: null }));
}
