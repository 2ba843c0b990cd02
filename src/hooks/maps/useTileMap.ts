import { useEffect, useState } from 'react';
import type { MapView } from '@/ports/maps';
import { useIsOnline } from '../useDeviceState';
import { useServices } from '../useServices';
import { usePreference } from '../useSettings';

export const TILE_LOAD_TIMEOUT_MS = 8000;

interface LoadAttempt {
  index: number;
  isOnline: boolean;
  status: 'loading' | 'shown' | 'timedOut';
}

export interface TileMapState {
  /** Null while the tile map must not be mounted. */
  Component: MapView | null;
  /** Changes when the tile map has to load again. */
  attemptIndex: number;
  isOnline: boolean;
  /** Until this is true, the SVG map covers the tile map. */
  isShown: boolean;
  markLoaded: () => void;
  /** Undefined when the build has no tile map. */
  toggleMapStyle: (() => void) | undefined;
}

/** Chooses between Google's tiles and the SVG map. Each change of connectivity starts a new attempt. */
export function useTileMap(): TileMapState {
  const { mapView } = useServices().adapters;
  const isOnline = useIsOnline();
  const [mapStyle, setMapStyle] = usePreference('mapStyle');
  const [attempt, setAttempt] = useState<LoadAttempt>({ index: 0, isOnline, status: 'loading' });
  if (attempt.isOnline !== isOnline) setAttempt({ index: attempt.index + 1, isOnline, status: 'loading' });

  const isMounted = mapView !== null && mapStyle === 'tiles' && attempt.status !== 'timedOut';
  const isShown = isMounted && attempt.status === 'shown';

  useEffect(() => {
    if (!isMounted || attempt.status !== 'loading') return;
    const timer = setTimeout(() => setAttempt({ ...attempt, status: 'timedOut' }), TILE_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isMounted, attempt]);

  function markLoaded(): void {
    if (attempt.status !== 'shown') setAttempt({ ...attempt, status: 'shown' });
  }

  function toggleMapStyle(): void {
    setMapStyle(isShown ? 'offline' : 'tiles');
    // The runner asked for the tiles, so whatever Google has cached is shown without waiting.
    markLoaded();
  }

  return {
    Component: isMounted ? mapView.Component : null,
    attemptIndex: attempt.index,
    isOnline,
    isShown,
    markLoaded,
    toggleMapStyle: mapView ? toggleMapStyle : undefined,
  };
}
