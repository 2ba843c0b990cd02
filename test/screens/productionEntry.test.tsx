import '../mocks/asyncStorage';
import '../mocks/bleNativeModule';
import '../mocks/notifeeNativeModule';
import { act, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { flushPromises } from '../waitUntil';

// Metro provides these two.
jest.mock('@/global.css', () => ({}));
jest.mock('@/routeContext', () => ({ routeContext: jest.requireActual('../renderApp').testRouteContext }));

// jest-expo has no native side for these.
jest.mock('@/adapters/core/sqliteConnection', () => {
  const { FakeSqlConnection } = jest.requireActual('../fakes/core/sqlConnection');
  return { openSqliteConnection: async () => new FakeSqlConnection() };
});
jest.mock('@kingstinct/react-native-healthkit', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-audio', () => ({
  setAudioModeAsync: async () => {},
  createAudioPlayer: () => ({ addListener: jest.fn() }),
}));
jest.mock('expo-background-task', () => ({ registerTaskAsync: async () => {} }));
jest.mock('expo-location/next', () => ({ Location: { stopBackgroundSession: jest.fn() } }));
jest.mock('expo-sensors', () => ({}));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));
jest.mock('react-native-maps', () => ({}));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});

// An import statement would be hoisted above the spies.
jest.requireActual('../../index');

it('boots the production entry to onboarding without a logged failure', async () => {
  const [, getApp] = registerComponent.mock.calls.findLast(([appKey]) => appKey === 'main')!;

  await render(createElement(getApp()));
  await act(flushPromises);

  expect(await screen.findByText('Welcome to Farstride')).toBeVisible();
  expect(warn).not.toHaveBeenCalledWith(expect.stringContaining('failed with'));
});
