import { useEffect } from 'react';
import type { SensorStatus } from '@/store/sensorStore';
import { useIsForeground } from '../useDeviceState';
import { useServices, useServiceStore } from '../useServices';

/** Keeps the paired sensor connected while the component is mounted and the app is in the foreground. */
export function useLiveSensor(): { status: SensorStatus; bpm: number | null } {
  const { sensor } = useServices().health;
  const isForeground = useIsForeground();

  useEffect(() => (isForeground ? sensor.acquireConnection() : undefined), [sensor, isForeground]);

  return {
    status: useServiceStore(sensor.store, (state) => state.status),
    bpm: useServiceStore(sensor.store, (state) => state.reading?.bpm ?? null),
  };
}
