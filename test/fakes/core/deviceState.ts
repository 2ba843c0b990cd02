import type { AppStateMonitor, NetworkMonitor, NetworkState } from '@/ports/core';
import { createEmitter } from '@/utils/emitter';

export class FakeNetworkMonitor implements NetworkMonitor {
  private state: NetworkState = { isOnline: true, isMetered: false };
  private readonly changes = createEmitter<NetworkState>();
  readonly subscribe = this.changes.subscribe;

  async getState() {
    return this.state;
  }

  setState(changes: Partial<NetworkState>) {
    this.state = { ...this.state, ...changes };
    this.changes.emit(this.state);
  }
}

export class FakeAppStateMonitor implements AppStateMonitor {
  private isActive = true;
  private readonly changes = createEmitter<boolean>();
  readonly subscribe = this.changes.subscribe;
  readonly isForeground = () => this.isActive;

  setForeground(isForeground: boolean) {
    this.isActive = isForeground;
    this.changes.emit(isForeground);
  }
}
