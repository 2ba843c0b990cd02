import type { AudioPlayer, AudioPlayerEvent, AudioTrack } from '@/ports/audio';
import { createEmitter } from '@/utils/emitter';

export class FakeAudioPlayer implements AudioPlayer {
  track: AudioTrack | null = null;
  isPlaying = false;
  positionS = 0;
  durationS = 1800;
  rate = 1;
  volume = 1;
  readonly failingUris = new Set<string>();
  private readonly events = createEmitter<AudioPlayerEvent>();
  readonly subscribe = this.events.subscribe;

  async load(track: AudioTrack, startPositionS: number) {
    this.unload();
    if (this.failingUris.has(track.uri)) throw new Error('Track failed to load');
    this.track = track;
    this.positionS = startPositionS;
  }

  unload() {
    this.track = null;
    this.isPlaying = false;
    this.positionS = 0;
  }

  async play() {
    this.isPlaying = true;
    this.emitStatus();
  }

  pause() {
    this.isPlaying = false;
    this.emitStatus();
  }

  async seekTo(positionS: number) {
    this.positionS = positionS;
    this.emitStatus();
  }

  getPositionS() {
    return this.positionS;
  }

  setRate(rate: number) {
    this.rate = rate;
  }

  setVolume(volume: number) {
    this.volume = volume;
  }

  /** Plays `elapsedS` seconds of audio, with one status event per second. */
  advancePlayback(elapsedS: number) {
    for (let second = 0; second < elapsedS && this.isPlaying; second++) {
      this.positionS = Math.min(this.durationS, this.positionS + this.rate);
      this.emitStatus();
      if (this.positionS === this.durationS) this.endPlayback('finished');
    }
  }

  stallPlayback() {
    this.emitStatus({ isBuffering: true });
  }

  endPlayback(type: 'finished' | 'failed') {
    this.isPlaying = false;
    this.events.emit({ type });
  }

  private emitStatus({ isBuffering = false } = {}) {
    const { track, isPlaying, positionS, durationS } = this;
    if (track) this.events.emit({ type: 'status', isPlaying, isBuffering, positionS, durationS });
  }
}
