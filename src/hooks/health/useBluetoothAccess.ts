import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { BluetoothAccess } from '@/ports/health';
import { useAction, type Action } from '../useAction';
import { useLocalQuery } from '../useLocalQuery';
import { useServices } from '../useServices';

/** Reloads when Bluetooth is switched on or off, and when the app returns from the system settings. */
export function useBluetoothAccess(): UseQueryResult<BluetoothAccess> {
  const { adapters, dataChanges } = useServices();
  const { heartRateSensor } = adapters;

  useEffect(
    () => heartRateSensor.subscribeToAccessChanges(() => dataChanges.notify('permissions')),
    [heartRateSensor, dataChanges],
  );

  return useLocalQuery({
    queryKey: ['bluetoothAccess'],
    queryFn: () => heartRateSensor.getAccess(),
    topics: ['permissions'],
    // Changes are observed only while the hook is mounted, so the value must not outlive it.
    gcTime: 0,
  });
}

/** Shows the prompt, dialog or settings page that can turn `access` into `granted`. */
export function useResolveBluetoothAccess(access: BluetoothAccess): Action {
  const { adapters, dataChanges } = useServices();
  return useAction(async () => {
    if (access === 'undetermined') await adapters.heartRateSensor.requestAccess();
    else if (access === 'powered_off') await adapters.heartRateSensor.requestPowerOn();
    else await adapters.system.openSettings();
    dataChanges.notify('permissions');
  }, "Couldn't open the Bluetooth settings.");
}
