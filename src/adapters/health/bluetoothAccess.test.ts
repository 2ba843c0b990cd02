import '@test/mocks/asyncStorage';
import { bleNativeModule } from '@test/mocks/bleNativeModule';
import { flushPromises } from '@test/waitUntil';
import { PermissionsAndroid, Platform } from 'react-native';
import { createBluetoothAccess } from './bluetoothAccess';

beforeEach(() => {
  jest.clearAllMocks();
  bleNativeModule.state = 'on';
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it('does not start the manager, which shows the prompt, before access is requested', async () => {
    expect(await createBluetoothAccess().getAccess()).toBe('undetermined');
    expect(bleNativeModule.start).not.toHaveBeenCalled();
  });

  it("starts the manager once, without the system's power alert", async () => {
    const access = createBluetoothAccess();

    await access.requestAccess();
    await access.getAccess();

    expect(bleNativeModule.start.mock.calls).toEqual([[{ showAlert: false }, expect.any(Function)]]);
  });

  it.each([
    ['on', 'granted'],
    ['off', 'powered_off'],
    ['unauthorized', 'denied'],
    ['unsupported', 'unsupported'],
  ])('maps the state %s to %s', async (state, expectedAccess) => {
    bleNativeModule.state = state;

    expect(await createBluetoothAccess().requestAccess()).toBe(expectedAccess);
  });

  it('waits for the answer to the prompt', async () => {
    bleNativeModule.state = 'unknown';
    const pendingAccess = createBluetoothAccess().requestAccess();
    await flushPromises();

    bleNativeModule.onDidUpdateState.emit({ state: 'on' });

    expect(await pendingAccess).toBe('granted');
  });

  it('does not report reading an unchanged state as a change', async () => {
    const access = createBluetoothAccess();
    const listener = jest.fn();
    access.subscribeToAccessChanges(listener);

    await access.requestAccess();
    await access.getAccess();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('on Android', () => {
  const requestMultiple = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(jest.fn());
  const checkPermission = jest.spyOn(PermissionsAndroid, 'check');

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    checkPermission.mockResolvedValue(true);
  });

  it.each([
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  ])('requests the permissions of API level %d', async (apiLevel, expectedPermissions) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

    await createBluetoothAccess().requestAccess();

    expect(requestMultiple).toHaveBeenCalledWith(expectedPermissions);
  });

  it('reports denied after a refused request', async () => {
    checkPermission.mockResolvedValue(false);

    expect(await createBluetoothAccess().requestAccess()).toBe('denied');
  });

  it('does not reject when the runner declines to switch Bluetooth on', async () => {
    bleNativeModule.enableBluetooth.mockImplementationOnce((callback) => callback('User refused to enable'));

    await createBluetoothAccess().requestPowerOn();

    expect(bleNativeModule.enableBluetooth).toHaveBeenCalledTimes(1);
  });

  it('reports unsupported when the manager cannot start', async () => {
    bleNativeModule.start.mockImplementationOnce((_options, callback) => callback('No bluetooth support'));

    expect(await createBluetoothAccess().getAccess()).toBe('unsupported');
  });
});
