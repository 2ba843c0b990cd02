import { useCallback, useSyncExternalStore } from 'react';
import { getDayKey, type DayKey } from '@/utils/dayKey';
import { useIsForeground } from '../useDeviceState';
import { useServices } from '../useServices';

/** No event reports a change of the clock or the time zone, so the date is polled. */
const POLL_INTERVAL_MS = 1000;

/** Returns today's key. Every render reads it from the clock, so no render sees an earlier day. */
export function useTodayKey(): DayKey {
  const { clock } = useServices().adapters;
  const isForeground = useIsForeground();

  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      // Polls are aligned to whole seconds, so that one falls on midnight.
      const pollDate = (): void => {
        timer = setTimeout(pollDate, POLL_INTERVAL_MS - (clock.now() % POLL_INTERVAL_MS));
        onChange();
      };
      if (isForeground) pollDate();
      return () => clearTimeout(timer);
    },
    [clock, isForeground],
  );
  return useSyncExternalStore(subscribe, () => getDayKey(clock.now()));
}
