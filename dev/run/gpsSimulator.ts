import type { Fix } from '@/domain/recording/types';
import type { LocationSource } from '@/ports/run';
import { createEmitter } from '@/utils/emitter';
import { clamp } from '@/utils/math';
import { advanceClock, simulatedClock } from '../core/device';
import { createDevStore } from '../createDevStore';
import { appendLog } from '../panel/logStore';
import { permissionStore, requestPermission } from './permissions';
import { getRunnerPosition, moveRunner } from './runner';

const FIX_INTERVAL_MS = 1000;
/** At higher time scales, one timer callback delivers several fixes. */
const MIN_TIMER_INTERVAL_MS = 250;
/** Keeps a clock jump or a throttled browser tab from moving the runner far in one fix. */
const MAX_STEP_MS = 3000;

interface GpsControls {
  /** Simulated seconds per real second, while a run is active. */
  timeScale: number;
  /** Null delivers no fixes. */
  accuracyM: number | null;
}

export const gpsControlStore = createDevStore<GpsControls>('gps', { timeScale: 1, accuracyM: 5 });

const foregroundFixes = createEmitter<Fix>();
let trackingListener: ((fix: Fix) => void) | null = null;
let lastFixTime = simulatedClock.now();

function emitFix(): void {
  lastFixTime = simulatedClock.now();
  const { accuracyM } = gpsControlStore.getState();
  if (accuracyM === null || permissionStore.getState().location !== 'granted') return;
  const fix = { ...getRunnerPosition(), accuracyM, timestamp: lastFixTime };
  trackingListener?.(fix);
  foregroundFixes.emit(fix);
}

/** Advances the clock to the time of the next fix, unless real time has already passed it. */
function advanceToNextFix(): void {
  const elapsedMs = Math.max(0, simulatedClock.now() - lastFixTime);
  if (elapsedMs < FIX_INTERVAL_MS) advanceClock(FIX_INTERVAL_MS - elapsedMs);
  moveRunner(clamp(elapsedMs, FIX_INTERVAL_MS, MAX_STEP_MS) / 1000);
  emitFix();
}

/**
 * Delivers fixes for the life of the page. The runner moves only while `isRunActive` returns true.
 * Above real time it awaits `waitForWrites`, or trace writes would queue up faster than the browser stores them.
 */
export function startGpsSimulator(isRunActive: () => boolean, waitForWrites: () => Promise<unknown>): void {
  async function deliverFixes(): Promise<void> {
    const timeScale = isRunActive() ? gpsControlStore.getState().timeScale : 1;
    const fixCount = Math.ceil((MIN_TIMER_INTERVAL_MS * timeScale) / FIX_INTERVAL_MS);
    for (let index = 0; index < fixCount; index++) {
      if (isRunActive()) advanceToNextFix();
      else emitFix();
    }
    if (timeScale > 1) await waitForWrites();
    setTimeout(deliverFixes, (fixCount * FIX_INTERVAL_MS) / timeScale);
  }
  void deliverFixes();
}

export const simulatedLocation: LocationSource = {
  getAccess: async () => permissionStore.getState().location,
  requestAccess: () => requestPermission('location'),
  async startTracking(mode, listener) {
    trackingListener = listener;
    appendLog('deviceEvents', `GPS tracking: ${mode}`);
  },
  async stopTracking() {
    if (trackingListener) appendLog('deviceEvents', 'GPS tracking: off');
    trackingListener = null;
  },
  watchPosition: foregroundFixes.subscribe,
};
