import { use, useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import type { HapticEvent } from '@/ports/core';
import { ServicesContext } from '@/providers/ServicesProvider';
import type { Services } from '@/services';

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called below ServicesProvider');
  return services;
}

/**
 * Selects from a service's store. Changes cause no render while the app is in the background.
 * `selector` must return a stable value: wrap it in zustand's `useShallow` when it builds an object.
 */
export function useServiceStore<State, Selection>(
  store: StoreApi<State>,
  selector: (state: State) => Selection,
): Selection {
  const { appState } = useServices().adapters;
  const subscribe = useCallback(
    (onChange: () => void) => {
      const notifyInForeground = (): void => {
        if (appState.isForeground()) onChange();
      };
      const unsubscribeFromStore = store.subscribe(notifyInForeground);
      const unsubscribeFromAppState = appState.subscribe(notifyInForeground);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromAppState();
      };
    },
    [store, appState],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}

/** Also usable on the launch error screen, where no services exist and it does nothing. */
export function usePlayHaptic(): (event: HapticEvent) => void {
  const services = use(ServicesContext);
  return useCallback((event) => services?.playHaptic(event), [services]);
}
