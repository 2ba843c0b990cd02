import { useEffect, useEffectEvent, useReducer } from 'react';
import { getElapsedS, type RunTimer } from '@/domain/run/timer';
import { useIsForeground } from '../useDeviceState';
import { useServices } from '../useServices';

/** Shorter than a second, so that timer drift never skips a displayed second. */
const POLL_INTERVAL_MS = 250;

/** Returns the whole seconds on `timer`. It renders once a second, and only in the foreground. */
export function useElapsedTime(timer: RunTimer): number {
  const { clock } = useServices().adapters;
  const isTicking = useIsForeground() && timer.runningSince !== null;
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const readElapsedS = (): number => Math.floor(getElapsedS(timer, clock.now()));
  const elapsedS = readElapsedS();

  const pollClock = useEffectEvent(() => {
    if (readElapsedS() !== elapsedS) requestRender();
  });

  useEffect(() => {
    if (!isTicking) return;
    const interval = setInterval(() => pollClock(), POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isTicking]);

  return elapsedS;
}
