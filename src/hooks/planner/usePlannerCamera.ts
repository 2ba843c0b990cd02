import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Coordinate } from '@/domain/geo/coordinate';
import type { MapLocation } from '@/domain/map/types';
import { requestConfirmation } from '@/store/dialogStore';
import { showToast } from '@/store/toastStore';
import { useCurrentPosition } from '../run/useCurrentPosition';
import { LOCATION_ACCESS_TEXTS, useLocationAccess } from '../run/useLocationAccess';
import { usePreference } from '../useSettings';

/** Shows about 2 km across a phone: enough to see both a loop and its paths. */
export const PLANNING_ZOOM = 14;
/** Greenwich Park, for a first visit without a position. */
const DEFAULT_LOCATION: MapLocation = { lat: 51.4769, lon: 0, zoom: PLANNING_ZOOM };

interface PlannerCameraOptions {
  /** The start of the route being edited. Without one, the first fix moves the camera. */
  routeStart: Coordinate | undefined;
  centerOn: (position: Coordinate) => void;
}

interface PlannerCamera {
  initialLocation: MapLocation;
  center: Coordinate;
  position: Coordinate | null;
  handleCameraChange: (location: MapLocation) => void;
  /** Centers on the runner's position, after asking for access if necessary. */
  locateRunner: () => Promise<void>;
  /** Keeps a late first fix from moving the map once the runner has started to work. */
  cancelLocating: () => void;
}

export function usePlannerCamera({ routeStart, centerOn }: PlannerCameraOptions): PlannerCamera {
  const [savedLocation, saveLocation] = usePreference('plannerCamera');
  const [initialLocation] = useState(savedLocation ?? DEFAULT_LOCATION);
  const [center, setCenter] = useState(routeStart ?? initialLocation);
  const isLocating = useRef(!routeStart);
  const position = useCurrentPosition();
  const { access, fixAccess } = useLocationAccess();

  const centerOnFix = useEffectEvent(centerOn);
  useEffect(() => {
    if (!position || !isLocating.current) return;
    isLocating.current = false;
    centerOnFix(position);
  }, [position]);

  async function locateRunner(): Promise<void> {
    if (position) return centerOn(position);
    isLocating.current = true;
    if (!access || access === 'granted') return showToast('Waiting for GPS', 'info');

    const { title, actionLabel } = LOCATION_ACCESS_TEXTS[access];
    const message = 'Farstride needs your position to centre the map on you. It never leaves this phone.';
    if (await requestConfirmation({ title, message, confirmLabel: actionLabel })) fixAccess();
  }

  function cancelLocating(): void {
    isLocating.current = false;
  }

  function handleCameraChange(location: MapLocation): void {
    cancelLocating();
    setCenter(location);
    saveLocation(location);
  }

  return { initialLocation, center, position, handleCameraChange, locateRunner, cancelLocating };
}
