import { createAudioFakes } from '@test/fakes/audio';
import { flushPromises } from '@test/waitUntil';
import { createCueSpeaker } from './cueSpeaker';
import { createDuckablePlayer, DUCKED_VOLUME } from './duckablePlayer';

const TRACK = { uri: 'file:///episode.mp3', title: 'Episode', artist: 'Show', artworkUri: null };

function createSpeaker() {
  const fakes = createAudioFakes();
  fakes.speech.behavior = 'manual';
  const player = createDuckablePlayer(fakes.audioPlayer);
  const speaker = createCueSpeaker(fakes, player);
  return {
    ...fakes,
    player,
    speaker,
    async startCue(text = 'Turn left') {
      void speaker.speakCue(text);
      await flushPromises();
    },
    async finishCue() {
      fakes.speech.finishUtterance();
      await flushPromises();
    },
  };
}

async function createSpeakerOverPodcast(positionS = 100) {
  const setup = createSpeaker();
  await setup.player.load(TRACK, positionS);
  await setup.player.play();
  return setup;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});
afterEach(() => jest.useRealTimers());

describe('without a podcast', () => {
  it("lowers other apps' audio during a cue", async () => {
    const { startCue, cueAudioSession } = createSpeaker();

    await startCue();

    expect(cueAudioSession.isActive).toBe(true);
  });

  it("restores other apps' audio after a speech error", async () => {
    const { speaker, speech, cueAudioSession } = createSpeaker();
    speech.behavior = 'failing';

    await speaker.speakCue('Turn left');

    expect(cueAudioSession.isActive).toBe(false);
  });

  it('speaks when the audio session cannot be activated', async () => {
    const { startCue, speech, cueAudioSession } = createSpeaker();
    jest.spyOn(cueAudioSession, 'activate').mockRejectedValue(new Error('session is busy'));

    await startCue();

    expect(speech.spokenTexts).toEqual(['Turn left']);
  });

  it('interrupts a cue with the next one', async () => {
    const { startCue, speech } = createSpeaker();
    await startCue('Turn left');

    await startCue('Off route');

    expect(speech.spokenTexts).toEqual(['Turn left', 'Off route']);
  });

  it('ends the cue on stopCue', async () => {
    const { startCue, speaker, cueAudioSession } = createSpeaker();
    await startCue();

    await speaker.stopCue();

    expect(cueAudioSession.isActive).toBe(false);
  });
});

describe('over a podcast', () => {
  it('keeps the podcast playing at low volume', async () => {
    const { startCue, audioPlayer } = await createSpeakerOverPodcast();

    await startCue();

    expect(audioPlayer).toMatchObject({ isPlaying: true, volume: DUCKED_VOLUME });
  });

  it('replays what the cue covered, at full volume', async () => {
    const { startCue, finishCue, audioPlayer } = await createSpeakerOverPodcast();
    audioPlayer.setRate(2);
    await startCue();
    audioPlayer.advancePlayback(4);

    await finishCue();

    expect(audioPlayer).toMatchObject({ positionS: 100, volume: 1, isPlaying: true });
  });

  it('restores the volume when the speech engine never reports the end', async () => {
    const { startCue, audioPlayer } = await createSpeakerOverPodcast();
    await startCue();

    await jest.advanceTimersByTimeAsync(10_000);

    expect(audioPlayer.volume).toBe(1);
  });

  it('restores the volume when seeking back never completes', async () => {
    const { startCue, finishCue, audioPlayer } = await createSpeakerOverPodcast();
    await startCue();
    audioPlayer.advancePlayback(2);
    jest.spyOn(audioPlayer, 'seekTo').mockReturnValue(new Promise(() => {}));

    await finishCue();
    await jest.advanceTimersByTimeAsync(3000);

    expect(audioPlayer.volume).toBe(1);
  });

  it('stays paused when the runner pauses during the cue', async () => {
    const { startCue, finishCue, player, audioPlayer } = await createSpeakerOverPodcast();
    await startCue();
    audioPlayer.advancePlayback(2);

    player.pause();
    await finishCue();

    expect(audioPlayer).toMatchObject({ isPlaying: false, positionS: 100 });
  });

  it('resumes at the position that the runner chose during the cue', async () => {
    const { startCue, finishCue, player, audioPlayer } = await createSpeakerOverPodcast();
    await startCue();

    await player.seekTo(500);
    audioPlayer.advancePlayback(2);
    await finishCue();

    expect(audioPlayer.positionS).toBe(500);
  });

  it('keeps a skip made on the lock screen during the cue', async () => {
    const { startCue, finishCue, audioPlayer } = await createSpeakerOverPodcast();
    await startCue();

    await audioPlayer.seekTo(130);
    await finishCue();

    expect(audioPlayer.positionS).toBe(130);
  });

  it('replays the last words of an episode that ended during the cue', async () => {
    const { startCue, finishCue, audioPlayer } = await createSpeakerOverPodcast(1798);
    await startCue();

    audioPlayer.advancePlayback(4);
    await finishCue();

    expect(audioPlayer).toMatchObject({ positionS: 1798, isPlaying: true });
  });

  it('reports the end of an episode that the runner skipped to during the cue', async () => {
    const { startCue, player, audioPlayer } = await createSpeakerOverPodcast(1790);
    const listener = jest.fn();
    player.subscribe(listener);
    await startCue();

    await player.seekTo(1800);
    audioPlayer.endPlayback('finished');

    expect(listener).toHaveBeenCalledWith({ type: 'finished' });
  });

  it('starts an episode that was loaded during the cue from its own position', async () => {
    const { startCue, finishCue, player, audioPlayer } = await createSpeakerOverPodcast();
    await startCue();

    await player.load({ ...TRACK, uri: 'file:///other.mp3' }, 20);
    await player.play();
    audioPlayer.advancePlayback(2);
    await finishCue();

    expect(audioPlayer.positionS).toBe(20);
  });
});
