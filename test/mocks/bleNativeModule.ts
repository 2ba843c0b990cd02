// Import this module before react-native-ble-manager. It replaces only the native side.
import { NativeModules } from 'react-native';
import { createEmitter } from '@/utils/emitter';

function createNativeEvent() {
  const { subscribe, emit } = createEmitter<object>();
  return Object.assign((listener: (event: object) => void) => ({ remove: subscribe(listener) }), { emit });
}

/** A native method reports success by calling its last argument without an error. */
function createNativeMethod(): jest.Mock {
  return jest.fn((...args) => args.at(-1)());
}

export const bleNativeModule = {
  state: 'on',
  start: createNativeMethod(),
  enableBluetooth: createNativeMethod(),
  scan: createNativeMethod(),
  stopScan: createNativeMethod(),
  connect: createNativeMethod(),
  disconnect: createNativeMethod(),
  retrieveServices: createNativeMethod(),
  startNotification: createNativeMethod(),
  onDidUpdateState: createNativeEvent(),
  onDiscoverPeripheral: createNativeEvent(),
  onDidUpdateValueForCharacteristic: createNativeEvent(),
  onDisconnectPeripheral: createNativeEvent(),

  /** Like both native implementations, it also emits the state as an event. */
  checkState(callback: (state: string) => void) {
    this.onDidUpdateState.emit({ state: this.state });
    callback(this.state);
  },
};

NativeModules.BleManager = bleNativeModule;
