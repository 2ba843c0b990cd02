import { MAX_ACCURACY_M } from '../recording/fixFilter';
import type { Fix } from '../recording/types';

/** An older fix says nothing about the present signal. */
const MAX_FIX_AGE_MS = 20_000;

export type GpsReadiness = 'searching' | 'weak' | 'ready';

/** Whether a run that started now would accept `latestFix`. */
export function getGpsReadiness(latestFix: Fix | null, now: number): GpsReadiness {
  if (!latestFix || now - latestFix.timestamp > MAX_FIX_AGE_MS) return 'searching';
  return latestFix.accuracyM > MAX_ACCURACY_M ? 'weak' : 'ready';
}
