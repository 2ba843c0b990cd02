import '@test/mocks/asyncStorage';
import { FakeAppStateMonitor } from '@test/fakes/core/deviceState';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';
import { createHealthSource } from './healthSource.android';

jest.mock('expo-linking');
jest.mock('react-native-health-connect');
const library = jest.mocked(HealthConnect);
const { SDK_AVAILABLE, SDK_UNAVAILABLE, SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED } =
  HealthConnect.SdkAvailabilityStatus;

const RECORD_TYPES = [
  'Vo2Max',
  'RestingHeartRate',
  'HeartRateVariabilityRmssd',
  'SleepSession',
  'HeartRate',
] as const;
const READ_PERMISSIONS = RECORD_TYPES.map((recordType) => ({ accessType: 'read', recordType }) as const);
const BACKGROUND_PERMISSION = { accessType: 'read', recordType: 'BackgroundAccessPermission' } as const;

const appState = new FakeAppStateMonitor();
const source = createHealthSource(appState);

beforeEach(() => {
  jest.clearAllMocks();
  library.getSdkStatus.mockResolvedValue(SDK_AVAILABLE);
  library.getGrantedPermissions.mockResolvedValue([]);
});

it('requests read access to the five record types, also in the background', async () => {
  await source.requestAccess();

  expect(library.requestPermission).toHaveBeenCalledWith([...READ_PERMISSIONS, BACKGROUND_PERMISSION]);
});

it.each([
  ['undetermined', 0],
  ['partial', 2],
  ['granted', 5],
])('reports %s with %d granted record types', async (expectedAccess, grantedCount) => {
  library.getGrantedPermissions.mockResolvedValue(READ_PERMISSIONS.slice(0, grantedCount));

  expect(await source.getAccess()).toBe(expectedAccess);
});

it('reports denied once the prompt has granted nothing', async () => {
  expect(await source.requestAccess()).toBe('denied');
});

it.each([
  ['unsupported', 26, SDK_UNAVAILABLE],
  ['not_installed', 33, SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED],
  ['update_required', 34, SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED],
])(
  'reports %s without a prompt when API level %d has no usable provider',
  async (expectedAccess, apiLevel, status) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    library.getSdkStatus.mockResolvedValue(status);

    expect(await source.requestAccess()).toBe(expectedAccess);
    expect(library.requestPermission).not.toHaveBeenCalled();
  },
);

it('opens the Play Store instead of the settings of a missing provider', async () => {
  library.getSdkStatus.mockResolvedValue(SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED);

  await source.openSettings();

  expect(openURL).toHaveBeenCalledWith('market://details?id=com.google.android.apps.healthdata');
  expect(library.openHealthConnectSettings).not.toHaveBeenCalled();
});

it.each([
  { isLocked: false, isForeground: true, allowsBackground: false },
  { isLocked: true, isForeground: false, allowsBackground: false },
  { isLocked: false, isForeground: false, allowsBackground: true },
])(
  'is locked only in the background without permission: %o',
  async ({ isLocked, isForeground, allowsBackground }) => {
    appState.setForeground(isForeground);
    library.getGrantedPermissions.mockResolvedValue(allowsBackground ? [BACKGROUND_PERMISSION] : []);

    expect(await source.isLocked()).toBe(isLocked);
  },
);
