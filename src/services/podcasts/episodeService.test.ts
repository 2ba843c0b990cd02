import { storeEpisode } from '@test/factories/podcasts';
import { openPodcasts } from '@test/openPodcasts';

describe('searchEpisodes', () => {
  it.each([
    [{ searchText: 'HALF goteborg' }, ['Göteborg half marathon']],
    [{ searchText: '%' }, ['100% effort']],
    [{ searchText: "' OR 1=1" }, []],
    [{ filter: 'unplayed' }, ['100% effort']],
    [{ filter: 'downloaded' }, ['Göteborg half marathon']],
  ] as const)('finds %j', async (search, expectedTitles) => {
    const { services, listEpisodes } = await openPodcasts();
    await storeEpisode(services, { title: 'Göteborg half marathon', isPlayed: true, isDownloaded: true });
    await storeEpisode(services, { title: '100% effort' });

    expect((await listEpisodes('feed-1', search)).map(({ title }) => title)).toEqual(expectedTitles);
  });
});

describe('saveProgress', () => {
  async function openWithListener() {
    const { services, podcasts } = await openPodcasts();
    const { id } = await storeEpisode(services, { durationS: 1800 });
    const listener = jest.fn();
    services.dataChanges.subscribe(listener);
    return { podcasts, id, listener };
  }

  it('publishes a position without reloading any list', async () => {
    const { podcasts, id, listener } = await openWithListener();

    await podcasts.saveProgress(id, { positionS: 10 });

    expect(podcasts.savedProgressStore.getState()[id]).toMatchObject({ positionS: 10 });
    expect(listener).not.toHaveBeenCalled();
  });

  it('keeps the played state when a position is saved at the same time', async () => {
    const { podcasts, id } = await openWithListener();

    await Promise.all([
      podcasts.saveProgress(id, { isPlayed: true }),
      podcasts.saveProgress(id, { positionS: 10 }),
    ]);

    expect(await podcasts.getEpisode(id)).toMatchObject({ isPlayed: true });
  });

  it('reloads the lists when the played state changes', async () => {
    const { podcasts, id, listener } = await openWithListener();

    await podcasts.saveProgress(id, { isPlayed: true });

    expect(listener).toHaveBeenCalledWith(['episodes']);
  });

  it('keeps a known duration when the player reports none', async () => {
    const { podcasts, id } = await openWithListener();

    await podcasts.saveProgress(id, { positionS: 10, durationS: null });

    expect(await podcasts.getEpisode(id)).toMatchObject({ positionS: 10, durationS: 1800 });
  });
});

it('marks an episode as not downloaded when its file is gone at playback', async () => {
  const { services, podcasts, fakes } = await openPodcasts();
  const { id } = await storeEpisode(services, { isDownloaded: true });
  fakes.fileStorage.files.clear();

  expect(await podcasts.resolveLocalUri(id)).toBeNull();
  expect(await podcasts.listDownloadedEpisodes()).toEqual([]);
});

it('lists the unplayed episodes of all feeds, newest first', async () => {
  const { services, podcasts } = await openPodcasts();
  await storeEpisode(services, { id: 'older', feedId: 'a', publishedAt: 1 });
  await storeEpisode(services, { id: 'newer', feedId: 'b', publishedAt: 2 });
  await storeEpisode(services, { id: 'played', feedId: 'a', publishedAt: 3, isPlayed: true });

  expect((await podcasts.listLatestEpisodes()).map(({ id }) => id)).toEqual(['newer', 'older']);
});
