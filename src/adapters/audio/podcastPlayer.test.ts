import { emitStatus, getPodcastPlayer, getSilentPlayer, loadTrack, TRACK } from '@test/mocks/expoAudio';
import type { AudioPlayer, AudioPlayerEvent } from '@/ports/audio';
import { createAudioSession } from './audioSession';
import { createPodcastPlayer } from './podcastPlayer';

let player: AudioPlayer;
let events: AudioPlayerEvent[];

async function startNextTrack() {
  await loadTrack(player);
  emitStatus({ didJustFinish: true });
  await loadTrack(player);
  await player.play();
}

beforeEach(() => {
  jest.clearAllMocks();
  player = createPodcastPlayer(createAudioSession(), 'Farstride/1.0.0');
  events = [];
  player.subscribe((event) => events.push(event));
});

it("requests the track with the app's user agent", async () => {
  await loadTrack(player);

  expect(getPodcastPlayer().replace).toHaveBeenCalledWith({
    uri: TRACK.uri,
    headers: { 'User-Agent': 'Farstride/1.0.0' },
  });
});

it('seeks to the start position with zero tolerance', async () => {
  await loadTrack(player, 120);

  expect(getPodcastPlayer().seekTo).toHaveBeenCalledWith(120, 0, 0);
});

it('does not report the position 0 of a loading track', async () => {
  await loadTrack(player, 120);

  expect(events).toEqual([]);
});

it('shows the track on the lock screen with 30 s skips', async () => {
  await loadTrack(player);

  expect(getPodcastPlayer().setActiveForLockScreen).toHaveBeenCalledWith(
    true,
    { title: 'Episode', artist: 'Show', artworkUrl: 'file:///art.jpg' },
    expect.objectContaining({ seekForwardIntervalSeconds: 30, seekBackwardIntervalSeconds: 30 }),
  );
});

it('rejects load when the native player reports an error', async () => {
  const loading = player.load(TRACK, 0);

  emitStatus({ isLoaded: false, error: 'Source error' });

  await expect(loading).rejects.toThrow('Source error');
});

it('reports a stalled iOS stream as playing', async () => {
  await loadTrack(player);

  emitStatus({ playing: false, isBuffering: true, timeControlStatus: 'waitingToPlayAtSpecifiedRate' });

  expect(events).toMatchObject([{ isPlaying: true, isBuffering: true }]);
});

it('restores the rate when iOS resumes at 1 after a phone call', async () => {
  player.setRate(1.5);
  await loadTrack(player);
  getPodcastPlayer().setPlaybackRate.mockClear();

  emitStatus({ playing: true, playbackRate: 1 });

  expect(getPodcastPlayer().setPlaybackRate).toHaveBeenCalledWith(1.5, 'high');
});

describe('between two tracks', () => {
  it('holds the audio session after a late status of the finished track', async () => {
    await loadTrack(player);

    emitStatus({ didJustFinish: true });
    emitStatus({ playing: true });

    expect(getSilentPlayer().release).not.toHaveBeenCalled();
  });

  it('holds the audio session while the next track is buffering', async () => {
    await startNextTrack();

    emitStatus({ playing: false, timeControlStatus: 'waitingToPlayAtSpecifiedRate' });

    expect(getSilentPlayer().release).not.toHaveBeenCalled();
  });

  it('releases the audio session once the next track plays', async () => {
    await startNextTrack();

    emitStatus({ playing: true });

    expect(getSilentPlayer().release).toHaveBeenCalled();
  });

  it('releases the audio session when no track follows', async () => {
    await loadTrack(player);
    emitStatus({ didJustFinish: true });

    player.unload();

    expect(getSilentPlayer().release).toHaveBeenCalled();
  });
});
