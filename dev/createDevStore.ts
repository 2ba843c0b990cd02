import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

const stores: StoreApi<object>[] = [];

/** Creates a store for simulated device state. It survives a reload, as the state of a phone would. */
export function createDevStore<State extends object>(name: string, initialState: State): StoreApi<State> {
  const store = createStore<State>()(persist(() => initialState, { name: `farstride.dev.${name}` }));
  stores.push(store);
  return store;
}

export function resetDevStores(): void {
  for (const store of stores) store.setState(store.getInitialState());
}
