import { getDistanceM } from '../geo/coordinate';
import type { GpsMode } from '../profile/profile';
import type { Fix } from './types';

export const MAX_ACCURACY_M = 50;
const SAVER_INTERVAL_S = 5;
const SAVER_DISTANCE_M = 10;
/** A fix further from the previous one than a sprint plus the GPS error allows is a jump. */
const MAX_SPEED_MPS = 8;
const JUMP_TOLERANCE_M = 12;
/** A position that persists this long after a jump is real. */
const MAX_SPIKE_MS = 10_000;
const MAX_CLOCK_ERROR_MS = 10_000;

export interface FixFilterState {
  /** Earlier fixes are stale, duplicate or out of order. */
  minTimestamp: number;
  acceptedFix: Fix | null;
  spike: { startedAt: number; latestFix: Fix } | null;
}

type FixVerdict =
  | { type: 'ignored' | 'inaccurate' }
  | { type: 'accepted' | 'spike'; filter: FixFilterState }
  /** The position jumped at `jumpedAt` and stayed there. */
  | { type: 'relocated'; filter: FixFilterState; jumpedAt: number };

export function createFixFilter(now: number): FixFilterState {
  return { minTimestamp: now, acceptedFix: null, spike: null };
}

/** After the phone's clock is set back, the filter would drop each new fix as out of order. */
export function hasClockMovedBack({ minTimestamp }: FixFilterState, fix: Fix, now: number): boolean {
  return minTimestamp - Math.max(now, fix.timestamp) > MAX_CLOCK_ERROR_MS;
}

/** Receivers report 0,0 or a negative accuracy when they have no position. NaN fails each comparison. */
function hasPosition({ lat, lon, accuracyM }: Fix): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0) && accuracyM >= 0;
}

function isSaverSampleDue(previousFix: Fix, fix: Fix): boolean {
  // Rounded, because a native interval of 5 s varies by milliseconds.
  const elapsedS = Math.round((fix.timestamp - previousFix.timestamp) / 1000);
  return elapsedS >= SAVER_INTERVAL_S || getDistanceM(previousFix, fix) >= SAVER_DISTANCE_M;
}

function isJump(previousFix: Fix, fix: Fix): boolean {
  const elapsedS = (fix.timestamp - previousFix.timestamp) / 1000;
  return getDistanceM(previousFix, fix) > MAX_SPEED_MPS * elapsedS + JUMP_TOLERANCE_M;
}

/** A spike starts with a jump away from the accepted fix and lasts until the position jumps back. */
function isSpike({ acceptedFix, spike }: FixFilterState, fix: Fix): boolean {
  if (acceptedFix === null) return false;
  return isJump(acceptedFix, fix) || (spike !== null && !isJump(spike.latestFix, fix));
}

export function filterFix(state: FixFilterState, fix: Fix, gpsMode: GpsMode): FixVerdict {
  const { acceptedFix, spike } = state;
  const isNew = fix.timestamp >= state.minTimestamp;
  if (!isNew || !hasPosition(fix)) return { type: 'ignored' };
  if (gpsMode === 'saver' && acceptedFix && !isSaverSampleDue(acceptedFix, fix)) return { type: 'ignored' };
  if (fix.accuracyM > MAX_ACCURACY_M) return { type: 'inaccurate' };

  const minTimestamp = fix.timestamp + 1;
  const filter = { minTimestamp, acceptedFix: fix, spike: null };
  if (!isSpike(state, fix)) return { type: 'accepted', filter };

  const startedAt = spike?.startedAt ?? fix.timestamp;
  if (fix.timestamp - startedAt >= MAX_SPIKE_MS) return { type: 'relocated', filter, jumpedAt: startedAt };
  return { type: 'spike', filter: { minTimestamp, acceptedFix, spike: { startedAt, latestFix: fix } } };
}
