import type { PermissionResponse } from 'expo';
import type { PermissionStatus } from '@/ports/core';

/** After a first refusal Android reports `denied` but still shows the prompt, so `canAskAgain` decides. */
export function convertPermission({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
