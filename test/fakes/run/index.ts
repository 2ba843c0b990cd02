import type { Battery, BatteryState, KeepAwake, Pedometer, RunAdapters } from '@/ports/run';
import { FakeLocationSource } from './location';
import { FakeNotifications } from './notifications';
import { FakePermission } from './permission';

class FakeBattery implements Battery {
  state: BatteryState = { level: 0.8, isCharging: false };

  async getState() {
    return this.state;
  }
}

class FakeKeepAwake implements KeepAwake {
  isEnabled = false;

  async setEnabled(isEnabled: boolean) {
    this.isEnabled = isEnabled;
  }
}

class FakePedometer extends FakePermission implements Pedometer {
  stepCount: number | null = null;

  async getStepCount() {
    return this.stepCount;
  }
}

export function createRunFakes() {
  return {
    location: new FakeLocationSource(),
    notifications: new FakeNotifications(),
    battery: new FakeBattery(),
    keepAwake: new FakeKeepAwake(),
    pedometer: new FakePedometer(),
  } satisfies RunAdapters;
}
