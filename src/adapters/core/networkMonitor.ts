import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';
import type { NetworkMonitor, NetworkState } from '@/ports/core';

/** `isInternetReachable` depends on the disabled probe, so only `isConnected` is used. Unknown counts as online. */
function convertState(state: NetInfoState): NetworkState {
  return {
    isOnline: state.isConnected !== false,
    isMetered: state.type === NetInfoStateType.cellular || state.details?.isConnectionExpensive === true,
  };
}

export function createNetworkMonitor(): NetworkMonitor {
  // The default configuration sends a reachability probe to a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    getState: async () => convertState(await NetInfo.fetch()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(convertState(state))),
  };
}
