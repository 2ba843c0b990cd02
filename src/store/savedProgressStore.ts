import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PlaybackProgress } from '@/domain/podcasts/types';

/** The progress saved since launch, by episode id. Rows read it, so that a save reloads no list. */
export type SavedProgressState = Record<string, Partial<PlaybackProgress> | undefined>;

export function createSavedProgressStore(): StoreApi<SavedProgressState> {
  return createStore<SavedProgressState>(() => ({}));
}
