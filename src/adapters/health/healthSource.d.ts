import type { AppStateMonitor } from '@/ports/core';
import type { HealthSource } from '@/ports/health';

/** Implemented per platform: HealthKit on iOS, Health Connect on Android. */
export function createHealthSource(appState: AppStateMonitor): HealthSource;
