import { AppState } from 'react-native';
import type { AppStateMonitor } from '@/ports/core';

/** iOS reports `inactive` while the app is still visible, such as behind a permission prompt. */
export const appStateMonitor: AppStateMonitor = {
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
    return () => subscription.remove();
  },
};
