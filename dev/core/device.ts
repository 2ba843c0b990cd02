import type { AppStateMonitor, Clock, NetworkMonitor, NetworkState } from '@/ports/core';
import { createDevStore } from '../createDevStore';

interface DeviceState {
  network: 'wifi' | 'mobile' | 'offline';
  storage: 'working' | 'slow' | 'failing';
  isForeground: boolean;
  clockOffsetMs: number;
}

export const deviceStore = createDevStore<DeviceState>('device', {
  network: 'wifi',
  storage: 'working',
  isForeground: true,
  clockOffsetMs: 0,
});

export const simulatedClock: Clock = { now: () => Date.now() + deviceStore.getState().clockOffsetMs };

export function advanceClock(durationMs: number): void {
  deviceStore.setState(({ clockOffsetMs }) => ({ clockOffsetMs: clockOffsetMs + durationMs }));
}

function getNetworkState(): NetworkState {
  const { network } = deviceStore.getState();
  return { isOnline: network !== 'offline', isMetered: network === 'mobile' };
}

export const simulatedNetwork: NetworkMonitor = {
  getState: async () => getNetworkState(),
  subscribe: (listener) =>
    deviceStore.subscribe((state, previousState) => {
      if (state.network !== previousState.network) listener(getNetworkState());
    }),
};

export const simulatedAppState: AppStateMonitor = {
  isForeground: () => deviceStore.getState().isForeground,
  subscribe: (listener) =>
    deviceStore.subscribe((state, previousState) => {
      if (state.isForeground !== previousState.isForeground) listener(state.isForeground);
    }),
};
