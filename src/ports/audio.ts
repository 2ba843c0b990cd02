import type { Unsubscribe } from '@/utils/emitter';

export interface Speech {
  /** Resolves when the utterance has finished or was stopped. It may never settle on a faulty engine. */
  speak(text: string): Promise<void>;
  stop(): Promise<void>;
}

/** The platform's audio session, for cues that are spoken while no podcast plays. */
export interface CueAudioSession {
  /** Makes speech audible with the silent switch on and lowers other apps' audio. */
  activate(): Promise<void>;
  /** Restores other apps' audio. */
  deactivate(): Promise<void>;
}

export interface AudioTrack {
  uri: string;
  title: string;
  artist: string;
  artworkUri: string | null;
}

export interface PlaybackStatus {
  isPlaying: boolean;
  isBuffering: boolean;
  positionS: number;
  /** Null until the player knows it. */
  durationS: number | null;
}

export type AudioPlayerEvent =
  ({ type: 'status' } & PlaybackStatus) | { type: 'finished' } | { type: 'failed' };

export interface AudioPlayer {
  /**
   * Replaces the track, paused at `startPositionS`, and shows it on the lock screen. No event is emitted
   * until it resolves. It rejects when the track cannot be loaded or a later `load` or `unload` replaces it.
   */
  load(track: AudioTrack, startPositionS: number): Promise<void>;
  unload(): void;
  play(): Promise<void>;
  pause(): void;
  seekTo(positionS: number): Promise<void>;
  getPositionS(): number;
  setRate(rate: number): void;
  setVolume(volume: number): void;
  /** Also reports changes made by lock-screen controls, calls and unplugged headphones. */
  subscribe(listener: (event: AudioPlayerEvent) => void): Unsubscribe;
}

export interface AudioAdapters {
  speech: Speech;
  cueAudioSession: CueAudioSession;
  audioPlayer: AudioPlayer;
}
