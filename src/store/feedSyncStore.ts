import { createStore, type StoreApi } from 'zustand/vanilla';

export type FeedSyncStatus = { type: 'syncing' } | { type: 'unavailable'; reason: string };

/** By feed id. A feed that is idle and whose last refresh succeeded has no status. */
export type FeedSyncStore = StoreApi<Record<string, FeedSyncStatus | undefined>>;

export function createFeedSyncStore(): FeedSyncStore {
  return createStore(() => ({}));
}
