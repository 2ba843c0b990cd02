import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Episode } from '@/domain/podcasts/types';

export type PlaybackFailure = 'offline' | 'unplayable';

export interface PlayerState {
  episode: Episode | null;
  upNext: Episode[];
  /** Also true while a requested episode is still loading. */
  isPlaying: boolean;
  isBuffering: boolean;
  positionS: number;
  durationS: number | null;
  failure: PlaybackFailure | null;
}

export const INITIAL_PLAYER_STATE: PlayerState = {
  episode: null,
  upNext: [],
  isPlaying: false,
  isBuffering: false,
  positionS: 0,
  durationS: null,
  failure: null,
};

export function createPlayerStore(): StoreApi<PlayerState> {
  return createStore(() => INITIAL_PLAYER_STATE);
}
