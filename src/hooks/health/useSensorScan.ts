import { useEffect, useState } from 'react';
import type { SensorDevice } from '@/ports/health';
import { logError } from '@/utils/errors';
import { useServices } from '../useServices';

/** A scan drains the battery, so it ends by itself. */
export const SCAN_DURATION_MS = 15_000;

interface SensorScan {
  status: 'scanning' | 'finished' | 'failed';
  /** In the order of discovery, so that no row moves under the runner's finger. */
  devices: SensorDevice[];
  restartScan: () => void;
}

/** Starts a scan when the component mounts. */
export function useSensorScan(): SensorScan {
  const { heartRateSensor } = useServices().adapters;
  const [status, setStatus] = useState<SensorScan['status']>('scanning');
  const [devices, setDevices] = useState<SensorDevice[]>([]);

  useEffect(() => {
    if (status !== 'scanning') return;

    function addDevice(device: SensorDevice): void {
      setDevices((known) => (known.some(({ id }) => id === device.id) ? known : [...known, device]));
    }

    heartRateSensor.startScan(addDevice).catch(() => setStatus('failed'));
    const timer = setTimeout(() => setStatus('finished'), SCAN_DURATION_MS);
    return () => {
      clearTimeout(timer);
      heartRateSensor.stopScan().catch((error: unknown) => logError('stopScan', error));
    };
  }, [heartRateSensor, status]);

  return {
    status,
    devices,
    restartScan() {
      setDevices([]);
      setStatus('scanning');
    },
  };
}
