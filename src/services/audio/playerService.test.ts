import { getQueuedIds, playEpisodes } from '@test/factories/player';
import { storeEpisode } from '@test/factories/podcasts';
import { openTestServices } from '@test/openTestServices';
import { flushPromises } from '@test/waitUntil';

async function playQueue(
  episodes: Parameters<typeof playEpisodes>[1] = [{ id: 'a' }, { id: 'b' }, { id: 'c' }],
) {
  const { services, fakes } = await openTestServices();
  await playEpisodes(services, episodes);
  return { services, fakes, player: services.audio.player };
}

it('plays the next episode when one finishes', async () => {
  const { fakes } = await playQueue([{ id: 'a' }, { id: 'b', title: 'Second' }]);

  fakes.audioPlayer.endPlayback('finished');
  await flushPromises();

  expect(fakes.audioPlayer).toMatchObject({ isPlaying: true, track: { title: 'Second' } });
});

it('marks a finished episode as played', async () => {
  const { services, fakes } = await playQueue([{ id: 'a', positionS: 1795 }]);

  fakes.audioPlayer.advancePlayback(5);
  await flushPromises();

  expect(await services.podcasts.getEpisode('a')).toMatchObject({ isPlayed: true, positionS: 0 });
});

it('skips an episode without a download while offline and keeps it queued', async () => {
  const { services, fakes } = await playQueue([{ id: 'a' }, { id: 'b', isDownloaded: false }, { id: 'c' }]);
  fakes.network.setState({ isOnline: false });

  fakes.audioPlayer.endPlayback('finished');

  expect(await getQueuedIds(services)).toEqual(['c', 'b']);
});

it('moves on to a download when a stream loses its connection', async () => {
  const { services, fakes } = await playQueue([{ id: 'a', isDownloaded: false }, { id: 'b' }]);
  fakes.network.setState({ isOnline: false });

  fakes.audioPlayer.endPlayback('failed');

  expect(await getQueuedIds(services)).toEqual(['b', 'a']);
});

it('moves on to a download when a stream stalls before the phone reports being offline', async () => {
  const { services, fakes } = await playQueue([{ id: 'a', isDownloaded: false }, { id: 'b' }]);
  fakes.audioPlayer.stallPlayback();

  fakes.network.setState({ isOnline: false });

  expect(await getQueuedIds(services)).toEqual(['b', 'a']);
});

it('plays the first download when Play is pressed offline on an episode without one', async () => {
  const { services, fakes } = await openTestServices();
  fakes.network.setState({ isOnline: false });

  await playEpisodes(services, [{ isDownloaded: false }, { title: 'Download' }]);
  await flushPromises();

  expect(fakes.audioPlayer).toMatchObject({ isPlaying: true, track: { title: 'Download' } });
});

it('skips an episode whose file has disappeared while offline', async () => {
  const { services, fakes } = await playQueue();
  await fakes.fileStorage.deleteFile((await services.podcasts.getEpisode('b'))!.localPath!);
  fakes.network.setState({ isOnline: false });

  fakes.audioPlayer.endPlayback('finished');

  expect(await getQueuedIds(services)).toEqual(['c', 'b']);
});

it('keeps playing an episode that started while its row was being dragged', async () => {
  const { services, fakes, player } = await playQueue();
  fakes.audioPlayer.endPlayback('finished');

  await player.moveEpisode('b', 1);

  expect(await getQueuedIds(services)).toEqual(['b', 'c']);
});

it("stops and keeps the position when the playing episode's download is deleted", async () => {
  const { services, fakes, player } = await playQueue();
  fakes.audioPlayer.advancePlayback(7);

  await services.podcasts.deleteEpisode('a');
  await flushPromises();

  expect(player.store.getState()).toMatchObject({ episode: { id: 'a' }, isPlaying: false, positionS: 7 });
});

it('unloads the playing episode when its podcast is deleted', async () => {
  const { services, fakes } = await playQueue();

  await services.podcasts.feeds.deleteFeed('feed-1');
  await flushPromises();

  expect(fakes.audioPlayer.track).toBeNull();
});

it('moves an interrupted episode to the top of Up next', async () => {
  const { services, player } = await playQueue();

  await player.playEpisode('c');

  expect(await getQueuedIds(services)).toEqual(['c', 'a', 'b']);
});

it('keeps a reordered queue after a restart', async () => {
  const { services, fakes, player } = await playQueue();

  await player.moveEpisode('c', 0);
  await services.lifecycle.stop();

  expect(await getQueuedIds((await openTestServices(fakes)).services)).toEqual(['a', 'c', 'b']);
});

it('stops when the current episode is marked as played', async () => {
  const { services, fakes } = await playQueue();

  await services.podcasts.saveProgress('a', { isPlayed: true });
  await flushPromises();

  expect(fakes.audioPlayer.track).toBeNull();
});

it('replays a played episode from its start', async () => {
  const { services, fakes, player } = await playQueue();
  await storeEpisode(services, { id: 'played', title: 'Played', isPlayed: true, positionS: 900 });

  await player.playEpisode('played');
  await flushPromises();

  expect(fakes.audioPlayer).toMatchObject({ positionS: 0, track: { title: 'Played' } });
});

it('fills a run behind a stream that is playing', async () => {
  const { services, player } = await playQueue([{ id: 'stream', isDownloaded: false }]);
  await storeEpisode(services, { id: 'download', isDownloaded: true });

  await player.fillRun(1200);

  expect(await getQueuedIds(services)).toEqual(['stream', 'download']);
});
