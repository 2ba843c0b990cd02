import type { PermissionStatus } from '@/ports/core';

export class FakePermission {
  permission: PermissionStatus = 'undetermined';
  /** The runner's answer to the permission prompt. */
  requestResult: PermissionStatus = 'granted';

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') this.permission = this.requestResult;
    return this.permission;
  }
}
