import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Coordinate } from '@/domain/geo/coordinate';
import type { Guidance, RouteProgress } from '@/domain/navigation/types';
import type { LiveTrace } from '@/domain/recording/liveTrace';
import type { Run } from '@/domain/recording/types';
import type { Route } from '@/domain/routes/types';
import type { RunTimer } from '@/domain/run/timer';
import type { Workout } from '@/domain/workout/types';

/** `unavailable` means that tracking could not start, for example after the permission was revoked. */
export type GpsStatus = 'searching' | 'good' | 'weak' | 'lost' | 'unavailable';

/** The run that is active, paused or waiting on its summary. */
export interface RunSnapshot {
  id: string;
  status: 'active' | 'paused' | 'ended';
  startedAt: number;
  /** In the direction of the run. The reference changes only with Reverse. */
  route: Route | null;
  isReversed: boolean;
  workout: Workout | null;
  timer: RunTimer;
  distanceM: number;
  movingTimeS: number;
  /** Smoothed; null while standing, paused or without a signal. */
  speedMps: number | null;
  heartRateBpm: number | null;
  position: Coordinate | null;
  headingDeg: number | null;
  gpsStatus: GpsStatus;
  guidance: Guidance;
  /** Null in a free run. */
  progress: RouteProgress | null;
  /** Null in a free run and after arrival. */
  estimatedFinishAt: number | null;
  liveTrace: LiveTrace;
  isMuted: boolean;
  /** The battery level from 0 to 1 while its warning is shown. */
  lowBatteryLevel: number | null;
  /** True from a failed write until a retry succeeds. */
  hasWriteFailed: boolean;
  /** The run as Save will store it; null until it has ended. */
  summary: Run | null;
}

export interface ActiveRunState {
  run: RunSnapshot | null;
}

export function createActiveRunStore(): StoreApi<ActiveRunState> {
  return createStore<ActiveRunState>(() => ({ run: null }));
}
