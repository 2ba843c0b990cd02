import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Adapters } from '@/ports';
import { logError } from '@/utils/errors';
import { openServices, type Services } from './index';

export type LaunchState =
  { status: 'opening' } | { status: 'ready'; services: Services } | { status: 'failed'; error: unknown };

export interface Launcher {
  store: StoreApi<LaunchState>;
  retryLaunch: () => void;
}

/** Opens the services outside React, so that background tasks run without a mounted screen. */
export function launchServices(adapters: Adapters): Launcher {
  const store = createStore<LaunchState>(() => ({ status: 'opening' }));

  function attemptLaunch(): void {
    store.setState({ status: 'opening' }, true);
    openServices(adapters).then(
      (services) => store.setState({ status: 'ready', services }, true),
      (error: unknown) => {
        logError('openServices', error);
        store.setState({ status: 'failed', error }, true);
      },
    );
  }

  attemptLaunch();
  return {
    store,
    retryLaunch() {
      if (store.getState().status === 'failed') attemptLaunch();
    },
  };
}
