import type { FakeWatchLink } from '@test/fakes/health/watchLink';
import type { BluetoothAccess } from '@/ports/health';
import { createDevStore } from '../createDevStore';

export type HealthProfile = 'recovered' | 'tired' | 'no_data' | 'denied';

interface HealthState {
  profile: HealthProfile;
  hasRequestedAccess: boolean;
  storeState: 'available' | 'locked' | 'partial' | 'not_installed' | 'update_required';
  watchOutcome: FakeWatchLink['outcome'];
  bluetoothAccess: BluetoothAccess;
  sensorState: 'worn' | 'no_contact' | 'out_of_range';
  heartRateBpm: number;
}

export const healthStore = createDevStore<HealthState>('health', {
  profile: 'recovered',
  hasRequestedAccess: false,
  storeState: 'available',
  watchOutcome: 'handed_over',
  bluetoothAccess: 'undetermined',
  sensorState: 'worn',
  heartRateBpm: 140,
});
