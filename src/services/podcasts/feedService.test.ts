import { FEED_URL, writeFeed, writeItem, writeItems } from '@test/factories/feeds';
import { createAudioBytes } from '@test/factories/podcasts';
import { openPodcasts } from '@test/openPodcasts';

describe('addFeed', () => {
  it('stores the feed and lists its episodes newest first', async () => {
    const { podcasts, subscribe, listEpisodes } = await openPodcasts();

    const feedId = await subscribe([writeItem(2), writeItem(3), writeItem(1)]);

    expect(await podcasts.feeds.listFeeds()).toMatchObject([
      { title: 'The Long Run', episodeCount: 3, lastPublishedAt: Date.UTC(2010, 0, 3, 6) },
    ]);
    expect((await listEpisodes(feedId)).map(({ title }) => title)).toEqual([
      'Episode 3',
      'Episode 2',
      'Episode 1',
    ]);
  });

  it('returns the existing feed for another spelling of its address', async () => {
    const { podcasts, fakes, subscribe } = await openPodcasts();
    const feedId = await subscribe(writeItems(1));

    expect(await podcasts.feeds.addFeed(' feed://feeds.example/show.xml ')).toEqual({ feedId, isNew: false });
    expect(fakes.feedClient.requests).toHaveLength(1);
  });

  it('returns the existing feed for an address that serves the same show', async () => {
    const { podcasts, fakes, subscribe } = await openPodcasts();
    const feedId = await subscribe(writeItems(1));
    fakes.feedClient.setDocument('https://alias.example/', writeFeed(writeItems(2)));

    expect(await podcasts.feeds.addFeed('alias.example')).toEqual({ feedId, isNew: false });
  });

  it('stores one feed when it is submitted twice at once', async () => {
    const { podcasts, fakes } = await openPodcasts();
    fakes.feedClient.setDocument(FEED_URL, writeFeed(writeItems(1)));

    await Promise.all([podcasts.feeds.addFeed(FEED_URL), podcasts.feeds.addFeed(FEED_URL)]);

    expect(await podcasts.feeds.listFeeds()).toHaveLength(1);
  });

  it.each([
    ['<html><body>Listen</body></html>', "That's a web page"],
    [writeFeed([writeItem(1, { type: 'video/mp4', url: '/1.mp4' })]), 'no audio episodes'],
  ])('stores nothing for a document without audio (%#)', async (document, message) => {
    const { podcasts, fakes } = await openPodcasts();
    fakes.feedClient.setDocument(FEED_URL, document);

    await expect(podcasts.feeds.addFeed(FEED_URL)).rejects.toThrow(message);
    expect(await podcasts.feeds.listFeeds()).toEqual([]);
  });

  it('requests nothing for an address that is not http or https', async () => {
    const { podcasts, fakes } = await openPodcasts();

    await expect(podcasts.feeds.addFeed('file:///feed.xml')).rejects.toThrow('Enter a web address');
    expect(fakes.feedClient.requests).toEqual([]);
  });

  it('leaves no empty feed when its episodes cannot be saved', async () => {
    const { podcasts, fakes, subscribe } = await openPodcasts();
    fakes.sqlConnection.failurePattern = /insert into "episodes"/;

    await expect(subscribe(writeItems(1))).rejects.toThrow();
    expect(await podcasts.feeds.listFeeds()).toEqual([]);
  });

  it('keeps items that share a guid and drops an exact repeat', async () => {
    const { subscribe, listEpisodes } = await openPodcasts();
    const items = writeItems(2, () => ({ guid: 'same' }));

    expect(await listEpisodes(await subscribe([...items, items[1]]))).toHaveLength(2);
  });
});

describe('a large feed', () => {
  it.each([
    ['newest', writeItems(5000)],
    ['oldest', writeItems(5000).reverse()],
  ])('shows the newest while the rest load when it lists the %s first', async (_order, items) => {
    const { podcasts, fakes, listEpisodes } = await openPodcasts();
    fakes.feedClient.setDocument(FEED_URL, writeFeed(items));

    const { feedId } = await podcasts.feeds.addFeed(FEED_URL);

    expect((await listEpisodes(feedId))[0].title).toBe('Episode 5000');
    expect((await podcasts.feeds.getFeed(feedId))?.episodeCount).toBeLessThan(1500);
  });

  it('loads the rest after a restart interrupted the import', async () => {
    const { services, fakes } = await openPodcasts();
    fakes.feedClient.setDocument(FEED_URL, writeFeed(writeItems(2000)));
    const { feedId } = await services.podcasts.feeds.addFeed(FEED_URL);
    await services.lifecycle.stop();
    const { podcasts } = await openPodcasts(fakes);

    await podcasts.feedSync.refreshStaleFeeds();

    expect((await podcasts.feeds.getFeed(feedId))?.episodeCount).toBe(2000);
  });
});

describe('deleteFeed', () => {
  it('removes its episodes, files and running downloads', async () => {
    const { podcasts, subscribe, listEpisodes, completeDownload, startDownload, listStoredFiles } =
      await openPodcasts();
    const feedId = await subscribe(writeItems(2));
    const [downloaded, downloading] = await listEpisodes(feedId);
    await completeDownload(downloaded.id);
    const transfer = await startDownload(downloading.id);
    await transfer.receive(createAudioBytes(), 400);

    await podcasts.feeds.deleteFeed(feedId);

    expect(await listEpisodes(feedId)).toEqual([]);
    expect(listStoredFiles()).toEqual([]);
    expect(transfer.isActive).toBe(false);
  });

  it('stops an import that is still running', async () => {
    const { podcasts, fakes } = await openPodcasts();
    fakes.feedClient.setDocument(FEED_URL, writeFeed(writeItems(2000)));
    const { feedId } = await podcasts.feeds.addFeed(FEED_URL);

    await podcasts.feeds.deleteFeed(feedId);

    expect(podcasts.feedSync.store.getState()[feedId]).toBeUndefined();
  });
});
