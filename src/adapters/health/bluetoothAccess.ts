import { openSettings } from 'expo-linking';
import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import BleManager, { BleState } from 'react-native-ble-manager';
import type { BluetoothAccess, HeartRateSensor } from '@/ports/health';
import { getUngrantedStatus, hasShownPrompt, recordPrompt } from '../shared/promptHistory';

/** Before Android 12, scanning needs the location permission instead of the Bluetooth ones. */
const BLUETOOTH_PERMISSIONS_API_LEVEL = 31;

const ACCESS_BY_STATE: Partial<Record<BleState, BluetoothAccess>> = {
  [BleState.On]: 'granted',
  [BleState.Unauthorized]: 'denied',
  [BleState.Unsupported]: 'unsupported',
};

function listAndroidPermissions(): Permission[] {
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } = PermissionsAndroid.PERMISSIONS;
  return Number(Platform.Version) >= BLUETOOTH_PERMISSIONS_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

/** On iOS, starting the manager shows the permission prompt, so it must wait for `requestAccess`. */
async function canStartManager(): Promise<boolean> {
  if (Platform.OS === 'ios') return hasShownPrompt('bluetooth');
  const grants = await Promise.all(listAndroidPermissions().map((name) => PermissionsAndroid.check(name)));
  return grants.every(Boolean);
}

/** iOS reports `unknown` until the manager has started and the runner has answered the prompt. */
function waitForKnownState(): Promise<BleState> {
  return new Promise((resolve) => {
    function handleState(state: BleState): void {
      if (state === BleState.Unknown) return;
      subscription.remove();
      resolve(state);
    }
    const subscription = BleManager.onDidUpdateState(({ state }) => handleState(state));
    void BleManager.checkState().then(handleState);
  });
}

export function createBluetoothAccess(): Pick<
  HeartRateSensor,
  'getAccess' | 'requestAccess' | 'requestPowerOn' | 'subscribeToAccessChanges'
> {
  let managerStart: Promise<void> | undefined;

  async function getAccess(): Promise<BluetoothAccess> {
    if (!(await canStartManager())) return getUngrantedStatus('bluetooth');
    // `start` must run once. It rejects on a phone without a Bluetooth adapter.
    managerStart ??= BleManager.start({ showAlert: false });
    const state = await managerStart.then(waitForKnownState, () => BleState.Unsupported);
    return ACCESS_BY_STATE[state] ?? 'powered_off';
  }

  return {
    getAccess,

    async requestAccess() {
      if (Platform.OS === 'android') await PermissionsAndroid.requestMultiple(listAndroidPermissions());
      await recordPrompt('bluetooth');
      return getAccess();
    },

    async requestPowerOn() {
      // The library rejects when the runner declines the dialog, which is not a failure.
      if (Platform.OS === 'android') await BleManager.enableBluetooth().catch(() => {});
      else await openSettings();
    },

    subscribeToAccessChanges(listener) {
      // `checkState` emits the unchanged state too, which would make a listener that reads it loop.
      let previousState: BleState | undefined;
      const subscription = BleManager.onDidUpdateState(({ state }) => {
        if (state === previousState) return;
        previousState = state;
        listener();
      });
      return () => subscription.remove();
    },
  };
}
