import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import type { Fix } from '@/domain/recording/types';
import { useIsForeground } from '../useDeviceState';
import { useServices } from '../useServices';
import { useLocationAccess } from './useLocationAccess';

/**
 * Returns the latest fix, or null before the first. To save battery, the GPS runs only while the screen
 * is focused and the app is in the foreground. It never prompts for permission.
 */
export function useCurrentPosition(): Fix | null {
  const { location } = useServices().adapters;
  const { access } = useLocationAccess();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [fix, setFix] = useState<Fix | null>(null);
  const isWatching = isFocused && isForeground && access === 'granted';

  useEffect(() => (isWatching ? location.watchPosition(setFix) : undefined), [location, isWatching]);

  return fix;
}
