import { createAudioPlayer } from 'expo-audio';
import type { AudioPlayer } from '@/ports/audio';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({
    isLoaded: true,
    addListener: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
    replace: jest.fn(),
    seekTo: jest.fn(async () => {}),
    setPlaybackRate: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    clearLockScreenControls: jest.fn(),
  })),
}));

export const TRACK = {
  uri: 'file:///episode.mp3',
  title: 'Episode',
  artist: 'Show',
  artworkUri: 'file:///art.jpg',
};

function findNativePlayer(hasSource: boolean) {
  const { calls, results } = jest.mocked(createAudioPlayer).mock;
  return results[calls.findLastIndex(([source]) => (source !== null) === hasSource)].value;
}

export const getPodcastPlayer = () => findNativePlayer(false);

export const getSilentPlayer = () => findNativePlayer(true);

export function emitStatus(status: object) {
  const [, listener] = getPodcastPlayer().addListener.mock.calls[0];
  listener({ isLoaded: true, currentTime: 0, duration: 600, playbackRate: 1, ...status });
}

export async function loadTrack(audioPlayer: AudioPlayer, startPositionS = 0) {
  const loading = audioPlayer.load(TRACK, startPositionS);
  emitStatus({});
  await loading;
}
