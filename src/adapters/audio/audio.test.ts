import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as ExpoSpeech from 'expo-speech';
import type { AudioPlayerEvent } from '@/ports/audio';
import { createAudioAdapters } from '.';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({
    isLoaded: true,
    addListener: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    replace: jest.fn(),
    seekTo: jest.fn(async () => {}),
    setPlaybackRate: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    clearLockScreenControls: jest.fn(),
  })),
}));

const TRACK = { uri: 'file:///episode.mp3', title: 'Episode', artist: 'Show', artworkUri: 'file:///art.jpg' };

function getNativePlayer(index = 0) {
  return jest.mocked(createAudioPlayer).mock.results[index].value;
}

function emitStatus(status: object) {
  getNativePlayer().addListener.mock.calls[0][1]({
    isLoaded: true,
    currentTime: 0,
    duration: 600,
    ...status,
  });
}

async function loadTrack(startPositionS = 120) {
  const { audioPlayer } = createAudioAdapters();
  const events: AudioPlayerEvent[] = [];
  audioPlayer.subscribe((event) => events.push(event));
  const loading = audioPlayer.load(TRACK, startPositionS);
  emitStatus({});
  await loading;
  return { audioPlayer, events };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

describe('podcast player', () => {
  it('seeks to the start position with zero tolerance', async () => {
    await loadTrack(120);

    expect(getNativePlayer().seekTo).toHaveBeenCalledWith(120, 0, 0);
  });

  it('does not report the position 0 of a loading track', async () => {
    const { events } = await loadTrack(120);

    expect(events).toEqual([]);
  });

  it('shows the track on the lock screen with 30 s skips', async () => {
    await loadTrack();

    expect(getNativePlayer().setActiveForLockScreen).toHaveBeenCalledWith(
      true,
      { title: 'Episode', artist: 'Show', artworkUrl: 'file:///art.jpg' },
      expect.objectContaining({ seekForwardIntervalSeconds: 30, seekBackwardIntervalSeconds: 30 }),
    );
  });

  it('rejects load when the native player reports an error', async () => {
    const loading = createAudioAdapters().audioPlayer.load(TRACK, 0);

    emitStatus({ isLoaded: false, error: 'Source error' });

    await expect(loading).rejects.toThrow('Source error');
  });

  it('reports a stalled iOS stream as playing', async () => {
    const { events } = await loadTrack();

    emitStatus({ playing: false, isBuffering: true, timeControlStatus: 'waitingToPlayAtSpecifiedRate' });

    expect(events).toMatchObject([{ isPlaying: true, isBuffering: true }]);
  });

  it('keeps the audio session active after a track has finished', async () => {
    await loadTrack();

    emitStatus({ didJustFinish: true });

    expect(getNativePlayer(1).play).toHaveBeenCalled();
  });
});

describe('cue audio session', () => {
  it('ducks other apps, in the background and with the silent switch on', async () => {
    await createAudioAdapters().cueAudioSession.activate();

    expect(setAudioModeAsync).toHaveBeenLastCalledWith({
      interruptionMode: 'duckOthers',
      playsInSilentMode: true,
      shouldPlayInBackground: true,
    });
  });

  it('releases the session by pausing the silent clip', async () => {
    const { cueAudioSession } = createAudioAdapters();
    await cueAudioSession.activate();

    await cueAudioSession.deactivate();

    expect(getNativePlayer().pause).toHaveBeenCalled();
  });
});

describe('speech', () => {
  it('requests English by its bare subtag', () => {
    void createAudioAdapters().speech.speak('Turn left');

    expect(ExpoSpeech.speak).toHaveBeenCalledWith('Turn left', expect.objectContaining({ language: 'en' }));
  });

  it('rejects on an engine error', async () => {
    jest
      .mocked(ExpoSpeech.speak)
      .mockImplementationOnce((_, options) => options?.onError?.(new Error('no voice')));

    await expect(createAudioAdapters().speech.speak('Turn left')).rejects.toThrow('no voice');
  });
});
