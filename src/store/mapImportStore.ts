import { createStore, type StoreApi } from 'zustand/vanilla';

export type MapImportState =
  | { status: 'idle' }
  | { status: 'importing'; name: string; fraction: number }
  | { status: 'failed'; message: string };

export function createMapImportStore(): StoreApi<MapImportState> {
  return createStore<MapImportState>(() => ({ status: 'idle' }));
}
