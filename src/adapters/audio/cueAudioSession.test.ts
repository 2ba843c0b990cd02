import { emitStatus, getSilentPlayer, loadTrack } from '@test/mocks/expoAudio';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import type { AudioAdapters } from '@/ports/audio';
import { createAudioAdapters } from '.';

jest.mock('expo-speech', () => ({}));

let adapters: AudioAdapters;

function listRequestedModes() {
  return jest.mocked(setAudioModeAsync).mock.calls.map(([mode]) => mode.interruptionMode);
}

async function playCue() {
  await adapters.cueAudioSession.activate();
  await adapters.cueAudioSession.deactivate();
  await jest.runOnlyPendingTimersAsync();
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  adapters = createAudioAdapters();
});
afterEach(() => jest.useRealTimers());

it('sets no audio mode at launch', () => {
  expect(listRequestedModes()).toEqual([]);
});

it('ducks other apps, in the background and with the silent switch on', async () => {
  await adapters.cueAudioSession.activate();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    interruptionMode: 'duckOthers',
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  });
});

it('holds the session with a silent player', async () => {
  await adapters.cueAudioSession.activate();

  expect(createAudioPlayer).toHaveBeenCalledWith(expect.anything(), { keepAudioSessionActive: true });
  expect(getSilentPlayer().play).toHaveBeenCalled();
});

it('releases the silent player after the cue', async () => {
  await playCue();

  expect(getSilentPlayer().release).toHaveBeenCalled();
});

it('sets the mode once for cues without a podcast', async () => {
  await playCue();
  await playCue();

  expect(listRequestedModes()).toEqual(['duckOthers']);
});

it('sets the mode again after a failure', async () => {
  jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('Session is busy'));
  await expect(adapters.cueAudioSession.activate()).rejects.toThrow('Session is busy');

  await playCue();

  expect(listRequestedModes()).toEqual(['duckOthers', 'duckOthers']);
});

it('restores the mode of a paused podcast after the cue', async () => {
  await loadTrack(adapters.audioPlayer);

  await playCue();

  expect(listRequestedModes()).toEqual(['doNotMix', 'duckOthers', 'doNotMix']);
});

it("keeps the podcast's mode for a cue between two tracks", async () => {
  await loadTrack(adapters.audioPlayer);
  emitStatus({ didJustFinish: true });

  await playCue();

  expect(listRequestedModes()).toEqual(['doNotMix']);
});
