import type { PermissionStatus } from '@/ports/core';
import type { LocationAccess } from '@/ports/run';
import { createDevStore } from '../createDevStore';

interface Permissions {
  location: LocationAccess;
  motion: PermissionStatus;
  notifications: PermissionStatus;
}

interface PermissionState extends Permissions {
  /** What the simulated runner answers to a system prompt. */
  promptAnswer: 'granted' | 'denied';
}

export const permissionStore = createDevStore<PermissionState>('permissions', {
  location: 'undetermined',
  motion: 'undetermined',
  notifications: 'undetermined',
  promptAnswer: 'granted',
});

/** As on a phone, a request shows a prompt only for an undetermined permission or disabled services. */
export async function requestPermission<Name extends keyof Permissions>(
  name: Name,
): Promise<Permissions[Name]> {
  const state = permissionStore.getState();
  if (state[name] === 'undetermined') permissionStore.setState({ [name]: state.promptAnswer });
  if (state[name] === 'services_disabled' && state.promptAnswer === 'granted') {
    permissionStore.setState({ location: 'granted' });
  }
  return permissionStore.getState()[name];
}
