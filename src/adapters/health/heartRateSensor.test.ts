import '@test/mocks/asyncStorage';
import { bleNativeModule } from '@test/mocks/bleNativeModule';
import { PermissionsAndroid } from 'react-native';
import { TimeoutError } from '@/utils/async';
import { recordPrompt } from '../shared/promptHistory';
import { createHeartRateSensor } from './heartRateSensor';

const DEVICE_ID = 'sensor-1';
const listener = { onHeartRate: jest.fn(), onDisconnect: jest.fn() };
const sensor = createHeartRateSensor();

beforeEach(async () => {
  await sensor.disconnect(DEVICE_ID);
  jest.clearAllMocks();
  bleNativeModule.state = 'on';
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  await recordPrompt('bluetooth');
});

afterEach(() => jest.useRealTimers());

describe('startScan', () => {
  it('scans only for the heart rate service', async () => {
    await sensor.startScan(jest.fn());

    expect(bleNativeModule.scan.mock.calls[0][0]).toMatchObject({ serviceUUIDs: ['180D'] });
  });

  it.each([
    ['Polar H10', 'Polar H10'],
    [null, 'Heart-rate sensor'],
  ])('reports a device named %s as %s', async (name, expectedName) => {
    const onDiscover = jest.fn();
    await sensor.startScan(onDiscover);

    bleNativeModule.onDiscoverPeripheral.emit({ id: DEVICE_ID, name, advertising: {} });

    expect(onDiscover).toHaveBeenCalledWith({ id: DEVICE_ID, name: expectedName });
  });

  it('rejects while Bluetooth is off', async () => {
    bleNativeModule.state = 'off';

    await expect(sensor.startScan(jest.fn())).rejects.toThrow('powered_off');
  });

  it('does not scan when it is stopped during the access check', async () => {
    await Promise.all([sensor.startScan(jest.fn()), sensor.stopScan()]);

    expect(bleNativeModule.scan).not.toHaveBeenCalled();
  });
});

describe('connect', () => {
  it('enables notifications of the heart rate measurement', async () => {
    await sensor.connect(DEVICE_ID, listener);

    expect(bleNativeModule.startNotification).toHaveBeenCalledWith(
      DEVICE_ID,
      '180D',
      '2A37',
      expect.any(Function),
    );
  });

  it('reports only the measurements of the connected device', async () => {
    await sensor.connect(DEVICE_ID, listener);

    bleNativeModule.onDidUpdateValueForCharacteristic.emit({ peripheral: 'sensor-2', value: [0, 90] });
    bleNativeModule.onDidUpdateValueForCharacteristic.emit({ peripheral: DEVICE_ID, value: [0, 152] });

    expect(listener.onHeartRate.mock.calls).toEqual([[152]]);
  });

  it('reports a lost link once', async () => {
    await sensor.connect(DEVICE_ID, listener);

    bleNativeModule.onDisconnectPeripheral.emit({ peripheral: DEVICE_ID });
    bleNativeModule.onDisconnectPeripheral.emit({ peripheral: DEVICE_ID });

    expect(listener.onDisconnect).toHaveBeenCalledTimes(1);
  });

  it('reports no lost link after disconnect', async () => {
    await sensor.connect(DEVICE_ID, listener);
    await sensor.disconnect(DEVICE_ID);

    bleNativeModule.onDisconnectPeripheral.emit({ peripheral: DEVICE_ID });

    expect(listener.onDisconnect).not.toHaveBeenCalled();
  });

  it('cancels an attempt that gets no answer', async () => {
    jest.useFakeTimers();
    bleNativeModule.connect.mockImplementationOnce(() => {});

    const failure = sensor.connect(DEVICE_ID, listener).catch((error: unknown) => error);
    await jest.runAllTimersAsync();

    expect(await failure).toBeInstanceOf(TimeoutError);
    expect(bleNativeModule.disconnect).toHaveBeenCalledTimes(1);
  });

  it('does not connect when it is cancelled during the access check', async () => {
    await Promise.all([sensor.connect(DEVICE_ID, listener), sensor.disconnect(DEVICE_ID)]);

    expect(bleNativeModule.connect).not.toHaveBeenCalled();
  });
});

it('treats a device that the library has not seen as disconnected', async () => {
  bleNativeModule.disconnect.mockImplementationOnce((_id, _force, callback) =>
    callback('Peripheral not found'),
  );

  await expect(sensor.disconnect(DEVICE_ID)).resolves.toBeUndefined();
});
