import { PermissionStatus, type PermissionResponse } from 'expo';

export function createPermissionResponse({ granted = true, canAskAgain = true } = {}): PermissionResponse {
  const status = granted ? PermissionStatus.GRANTED : PermissionStatus.DENIED;
  return { status, granted, canAskAgain, expires: 'never' };
}
