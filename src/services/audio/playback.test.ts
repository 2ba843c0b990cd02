import { playEpisodes } from '@test/factories/player';
import { storeEpisode } from '@test/factories/podcasts';
import { openTestServices } from '@test/openTestServices';
import { flushPromises } from '@test/waitUntil';
import type { Services } from '..';

async function getSavedPositionS(services: Services, episodeId = 'a') {
  await flushPromises();
  return (await services.podcasts.getEpisode(episodeId))?.positionS;
}

async function startPlayback(episode: Parameters<typeof storeEpisode>[1] = {}) {
  const { services, fakes } = await openTestServices();
  await playEpisodes(services, [{ id: 'a', ...episode }]);
  return { services, fakes, player: services.audio.player };
}

describe('source', () => {
  it('plays the download although the phone is online', async () => {
    const { fakes } = await startPlayback();

    expect(fakes.audioPlayer.track?.uri).toMatch(/^file:/);
  });

  it('streams an episode without a download', async () => {
    const { fakes } = await startPlayback({ isDownloaded: false });

    expect(fakes.audioPlayer.track?.uri).toBe('https://audio.example/a.mp3');
  });

  it('refuses an episode without a download while offline', async () => {
    const { services, fakes } = await openTestServices();
    const { id } = await storeEpisode(services);
    fakes.network.setState({ isOnline: false });

    await expect(services.audio.player.playEpisode(id)).rejects.toThrow(
      'Download this episode to play it offline.',
    );
  });

  it('reports audio that fails to load', async () => {
    const { services, fakes } = await openTestServices();
    fakes.audioPlayer.failingUris.add('https://audio.example/a.mp3');

    await playEpisodes(services, [{ id: 'a', isDownloaded: false }]);

    expect(services.audio.player.store.getState()).toMatchObject({ isPlaying: false, failure: 'unplayable' });
  });

  it('retries at the same position after a playback error', async () => {
    const { fakes, player } = await startPlayback();
    fakes.audioPlayer.advancePlayback(4);
    fakes.audioPlayer.endPlayback('failed');

    await player.togglePlayback();

    expect(fakes.audioPlayer).toMatchObject({ isPlaying: true, positionS: 4 });
  });

  it('stays paused when the runner pauses while the episode loads', async () => {
    const { services, fakes } = await openTestServices();
    const { player } = services.audio;
    await player.enqueueEpisode((await storeEpisode(services)).id);

    await Promise.all([player.togglePlayback(), player.togglePlayback()]);

    expect(fakes.audioPlayer.isPlaying).toBe(false);
  });

  it('shows a pause caused by a call or unplugged headphones', async () => {
    const { fakes, player } = await startPlayback();

    fakes.audioPlayer.pause();

    expect(player.store.getState().isPlaying).toBe(false);
  });

  it('applies a new playback rate at once', async () => {
    const { services, fakes } = await startPlayback();

    await services.settings.updatePreferences({ playbackRate: 1.5 });

    expect(fakes.audioPlayer.rate).toBe(1.5);
  });
});

describe('position', () => {
  it('is saved every 10 s', async () => {
    const { services, fakes } = await startPlayback();

    fakes.audioPlayer.advancePlayback(27);

    expect(await getSavedPositionS(services)).toBe(20);
  });

  it('is saved on pause', async () => {
    const { services, fakes, player } = await startPlayback();
    fakes.audioPlayer.advancePlayback(7);

    await player.togglePlayback();

    expect(await getSavedPositionS(services)).toBe(7);
  });

  it('is saved on seek', async () => {
    const { services, player } = await startPlayback();

    await player.seekTo(3);

    expect(await getSavedPositionS(services)).toBe(3);
  });

  it('is saved when another episode starts', async () => {
    const { services, fakes, player } = await startPlayback();
    fakes.audioPlayer.advancePlayback(7);

    await player.playEpisode((await storeEpisode(services)).id);

    expect(await getSavedPositionS(services)).toBe(7);
  });

  it('is not overwritten by a load that fails', async () => {
    const { services, fakes } = await openTestServices();
    fakes.audioPlayer.failingUris.add('https://audio.example/a.mp3');

    await playEpisodes(services, [{ id: 'a', positionS: 600, isDownloaded: false }]);

    expect(await getSavedPositionS(services)).toBe(600);
  });

  it('stops at 0 when skipping back near the start', async () => {
    const { fakes, player } = await startPlayback({ positionS: 12 });

    await player.skipBy(-30);

    expect(fakes.audioPlayer.positionS).toBe(0);
  });

  it('is restored after a restart, without playing', async () => {
    const { services, fakes } = await startPlayback();
    fakes.audioPlayer.advancePlayback(40);
    await services.lifecycle.stop();

    const restarted = await openTestServices(fakes);

    expect(restarted.services.audio.player.store.getState()).toMatchObject({
      positionS: 40,
      isPlaying: false,
    });
  });
});
