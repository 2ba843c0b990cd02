import { useIsOnline } from '../useDeviceState';

/** Search and snapping run on the phone, but the product offers them only online. This is the one such check. */
export function useOnlineFeatures(): { canSearch: boolean; canSnap: boolean } {
  const isOnline = useIsOnline();
  return { canSearch: isOnline, canSnap: isOnline };
}
