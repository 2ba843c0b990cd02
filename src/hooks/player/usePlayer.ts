import type { RunFill } from '@/domain/player/fillRun';
import type { PlayerState } from '@/store/playerStore';
import { useAction, useCommandRunner, type Action } from '../useAction';
import { useServices, useServiceStore } from '../useServices';

export function usePlayerState<Selection>(selector: (state: PlayerState) => Selection): Selection {
  return useServiceStore(useServices().audio.player.store, selector);
}

interface PlayerActions {
  playEpisode: (episodeId: string) => void;
  togglePlayback: () => void;
  seekTo: (positionS: number) => void;
  skipBy: (offsetS: number) => void;
  enqueueEpisode: (episodeId: string) => void;
  dequeueEpisode: (episodeId: string) => void;
  moveEpisode: (episodeId: string, upNextIndex: number) => void;
  clearQueue: () => void;
}

export function usePlayerActions(): PlayerActions {
  const { player } = useServices().audio;
  const runCommand = useCommandRunner("The player couldn't do that. Try again.");
  return {
    playEpisode: (episodeId) => runCommand(() => player.playEpisode(episodeId)),
    togglePlayback: () => runCommand(() => player.togglePlayback()),
    seekTo: (positionS) => runCommand(() => player.seekTo(positionS)),
    skipBy: (offsetS) => runCommand(() => player.skipBy(offsetS)),
    enqueueEpisode: (episodeId) => runCommand(() => player.enqueueEpisode(episodeId)),
    dequeueEpisode: (episodeId) => runCommand(() => player.dequeueEpisode(episodeId)),
    moveEpisode: (episodeId, upNextIndex) => runCommand(() => player.moveEpisode(episodeId, upNextIndex)),
    clearQueue: () => runCommand(() => player.clearQueue()),
  };
}

/** The input is the run's estimated duration in seconds. */
export function useFillRun(): Action<number, RunFill> {
  return useAction(useServices().audio.player.fillRun, "Couldn't queue your episodes.");
}
