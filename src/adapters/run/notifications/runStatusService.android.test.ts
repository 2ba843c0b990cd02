import { notifeeNativeModule } from '@test/mocks/notifeeNativeModule';
import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import { FakeAppStateMonitor } from '@test/fakes/core/deviceState';
import { flushPromises } from '@test/waitUntil';
import { PermissionsAndroid } from 'react-native';
import { createRunStatusService } from './runStatusService';

const STATUS = { title: '80 m', body: 'Turn left', isPaused: false };
const { displayNotification, stopForegroundService } = notifeeNativeModule;

function createService({ hasLocationPermission = true } = {}) {
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(hasLocationPermission);
  const registerService = jest.spyOn(notifee, 'registerForegroundService');
  const appState = new FakeAppStateMonitor();
  return {
    appState,
    service: createRunStatusService(appState),
    runHeadlessTask: registerService.mock.calls[0][0],
  };
}

beforeEach(() => jest.clearAllMocks());

it('shows the status in an ongoing location service that alerts once', async () => {
  await createService().service.showRunStatus(STATUS);

  expect(displayNotification.mock.calls[0][0].android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
    ongoing: true,
    onlyAlertOnce: true,
  });
});

it.each([
  ['pause', false],
  ['resume', true],
])('offers %s and bookmark when isPaused is %s', async (id, isPaused) => {
  await createService().service.showRunStatus({ ...STATUS, isPaused });

  expect(displayNotification.mock.calls[0][0].android.actions).toMatchObject([
    { pressAction: { id } },
    { pressAction: { id: 'bookmark' } },
  ]);
});

it('shows a status without a body', async () => {
  await createService().service.showRunStatus({ ...STATUS, body: '' });

  expect(displayNotification).toHaveBeenCalledTimes(1);
});

it('does not start the service from the background', async () => {
  const { service, appState } = createService();
  appState.setForeground(false);

  await service.showRunStatus(STATUS);

  expect(displayNotification).not.toHaveBeenCalled();
});

it('does not start the service without location permission', async () => {
  await createService({ hasLocationPermission: false }).service.showRunStatus(STATUS);

  expect(displayNotification).not.toHaveBeenCalled();
});

it('updates a running service from the background', async () => {
  const { service, appState } = createService();
  await service.showRunStatus(STATUS);
  appState.setForeground(false);

  await service.showRunStatus({ ...STATUS, title: '20 m' });

  expect(displayNotification.mock.lastCall[0].title).toBe('20 m');
});

it('runs the headless task until the status is hidden', async () => {
  const { service, runHeadlessTask } = createService();
  await service.showRunStatus(STATUS);
  const stopCountAtTaskEnd = runHeadlessTask({}).then(() => stopForegroundService.mock.calls.length);
  await flushPromises();

  await service.hideRunStatus();

  expect(await stopCountAtTaskEnd).toBe(1);
});
