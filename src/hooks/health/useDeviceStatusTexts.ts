import type { WatchKind } from '@/ports/health';
import { useServices } from '../useServices';
import { usePreference } from '../useSettings';

const NOT_PAIRED_TEXT = 'Not paired';

export const WATCH_NAMES: Record<WatchKind, string> = {
  apple: 'Apple Watch',
  garmin: 'Garmin',
  other: 'Other watch',
};

/** Returns null also for a watch that this phone does not support, as after a restore from another phone. */
export function useSelectedWatch(): WatchKind | null {
  const { supportedWatches } = useServices().adapters.watchLink;
  const [watch] = usePreference('watch');
  return watch && supportedWatches.includes(watch) ? watch : null;
}

/** The values of the Settings rows that open `/heart-rate-sensor` and `/watch`. */
export function useDeviceStatusTexts(): { sensorStatusText: string; watchStatusText: string } {
  const [sensor] = usePreference('heartRateSensor');
  const watch = useSelectedWatch();
  return {
    sensorStatusText: sensor?.name ?? NOT_PAIRED_TEXT,
    watchStatusText: watch ? WATCH_NAMES[watch] : NOT_PAIRED_TEXT,
  };
}
