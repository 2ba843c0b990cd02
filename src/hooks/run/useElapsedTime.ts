import { useCallback, useSyncExternalStore } from 'react';
import { getElapsedS, type RunTimer } from '@/domain/run/timer';
import { useIsForeground } from '../useDeviceState';
import { useServices } from '../useServices';

/** Shorter than a second, so that timer drift never skips a displayed second. */
const POLL_INTERVAL_MS = 250;

/** Returns the whole seconds on `timer`. It renders once a second, and only in the foreground. */
export function useElapsedTime(timer: RunTimer): number {
  const { clock } = useServices().adapters;
  const isTicking = useIsForeground() && timer.runningSince !== null;
  const subscribe = useCallback(
    (onChange: () => void) => {
      const interval = isTicking ? setInterval(onChange, POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(interval);
    },
    [isTicking],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(getElapsedS(timer, clock.now())));
}
