import type { PermissionStatus } from '@/ports/core';
import { useAction } from '../useAction';
import { useLocalQuery } from '../useLocalQuery';
import { useServices } from '../useServices';

interface PermissionState {
  /** Undefined while loading. */
  status: PermissionStatus | undefined;
  /** Shows the system prompt while it can be shown; otherwise opens the system settings. */
  requestPermission: () => void;
}

export function usePermission(portName: 'pedometer' | 'notifications'): PermissionState {
  const { adapters, dataChanges } = useServices();
  const { data: status } = useLocalQuery({
    queryKey: ['permission', portName],
    queryFn: () => adapters[portName].getPermission(),
    topics: ['permissions'],
  });
  const request = useAction(async () => {
    if (status === 'undetermined') await adapters[portName].requestPermission();
    else await adapters.system.openSettings();
    dataChanges.notify('permissions');
  }, "Couldn't ask for that permission.");
  return { status, requestPermission: () => request.mutate() };
}
