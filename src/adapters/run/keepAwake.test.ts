import { FakeAppStateMonitor } from '@test/fakes/core/deviceState';
import { flushPromises } from '@test/waitUntil';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createKeepAwake } from './keepAwake';

jest.mock('expo-keep-awake');

beforeEach(() => jest.resetAllMocks());

it('holds its tag while enabled', async () => {
  await createKeepAwake(new FakeAppStateMonitor()).setEnabled(true);

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('farstride.run');
});

it('releases its tag when disabled', async () => {
  await createKeepAwake(new FakeAppStateMonitor()).setEnabled(false);

  expect(deactivateKeepAwake).toHaveBeenCalledWith('farstride.run');
  expect(activateKeepAwakeAsync).not.toHaveBeenCalled();
});

it('applies the setting again on each return to the foreground', async () => {
  const appState = new FakeAppStateMonitor();
  await createKeepAwake(appState).setEnabled(true);

  appState.setForeground(true);
  await flushPromises();

  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(2);
});

it('logs a missing activity instead of rejecting', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest
    .mocked(deactivateKeepAwake)
    .mockRejectedValue(new Error('The current activity is no longer available'));

  await createKeepAwake(new FakeAppStateMonitor()).setEnabled(true);

  expect(warn).toHaveBeenCalledTimes(1);
});
