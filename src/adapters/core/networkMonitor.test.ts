import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createNetworkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

function readNetworkState(state: object) {
  jest.mocked(NetInfo.fetch).mockResolvedValueOnce(state as NetInfoState);
  return createNetworkMonitor().getState();
}

it('disables the reachability probe', () => {
  createNetworkMonitor();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it('is online although the disabled probe leaves isInternetReachable false', async () => {
  const state = await readNetworkState({ type: 'wifi', isConnected: true, isInternetReachable: false });

  expect(state.isOnline).toBe(true);
});

it('treats an expensive Wi-Fi hotspot as metered', async () => {
  const state = await readNetworkState({
    type: 'wifi',
    isConnected: true,
    details: { isConnectionExpensive: true },
  });

  expect(state.isMetered).toBe(true);
});
