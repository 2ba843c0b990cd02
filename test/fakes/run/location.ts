import type { GpsMode } from '@/domain/profile/profile';
import type { Fix } from '@/domain/recording/types';
import type { LocationAccess, LocationSource } from '@/ports/run';
import { createEmitter } from '@/utils/emitter';

export class FakeLocationSource implements LocationSource {
  access: LocationAccess = 'granted';
  /** The runner's answer to the permission prompt. */
  requestResult: LocationAccess = 'granted';
  /** Makes `startTracking` reject, as Android does in the background. */
  isStartFailing = false;
  /** Null while not tracking. */
  trackingMode: GpsMode | null = null;
  private trackingListener: ((fix: Fix) => void) | null = null;
  private readonly positions = createEmitter<Fix>();
  readonly watchPosition = this.positions.subscribe;

  async getAccess() {
    return this.access;
  }

  async requestAccess() {
    if (this.access === 'undetermined') this.access = this.requestResult;
    return this.access;
  }

  async startTracking(mode: GpsMode, listener: (fix: Fix) => void) {
    if (this.isStartFailing || this.access !== 'granted') throw new Error('Location tracking was refused');
    this.trackingMode = mode;
    this.trackingListener = listener;
  }

  async stopTracking() {
    this.trackingMode = null;
    this.trackingListener = null;
  }

  emitFix(fix: Fix) {
    this.trackingListener?.(fix);
    this.positions.emit(fix);
  }
}
