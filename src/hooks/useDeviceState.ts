import { useEffect, useState, useSyncExternalStore } from 'react';
import { useServices, useServiceStore } from './useServices';

export function useIsOnline(): boolean {
  return useServiceStore(useServices().networkStore, (state) => state.isOnline);
}

export function useIsForeground(): boolean {
  const { appState } = useServices().adapters;
  return useSyncExternalStore(appState.subscribe, appState.isForeground);
}

/** Returns the clock's time, refreshed every `intervalMs` in the foreground and on returning to it. */
export function useNow(intervalMs = 60_000): number {
  const { clock, appState } = useServices().adapters;
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    const refreshTime = (): void => {
      if (appState.isForeground()) setNow(clock.now());
    };
    const timer = setInterval(refreshTime, intervalMs);
    const unsubscribe = appState.subscribe(refreshTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, appState, intervalMs]);

  return now;
}
