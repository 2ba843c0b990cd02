import { parseOpml, writeOpml } from '@/domain/podcasts/opml';
import { BYTES_PER_MB } from '@/utils/units';
import { FEED_URL, writeFeed, writeItems } from '@test/factories/feeds';
import { storeFeed } from '@test/factories/podcasts';
import { openPodcasts } from '@test/openPodcasts';

const OPML = writeOpml([
  { title: 'Gone', url: 'https://gone.example/rss' },
  { title: 'Old title', url: FEED_URL },
]);

it('adds only the feeds that are new, also while offline', async () => {
  const { services, podcasts, fakes } = await openPodcasts();
  await storeFeed(services, { url: FEED_URL });
  fakes.network.setState({ isOnline: false });
  fakes.filePicker.setNextFile('shows.opml', OPML);

  expect(await podcasts.importOpml()).toBe(1);
  expect(await podcasts.feeds.listFeeds()).toHaveLength(2);
});

it('loads the other imported feeds when one is unavailable', async () => {
  const { podcasts, fakes } = await openPodcasts();
  fakes.feedClient.setDocument(FEED_URL, writeFeed(writeItems(2)));
  fakes.filePicker.setNextFile('shows.opml', OPML);
  await podcasts.importOpml();

  await podcasts.feedSync.refreshStaleFeeds();

  expect(await podcasts.feeds.listFeeds()).toMatchObject([
    { title: 'The Long Run', episodeCount: 2 },
    { title: 'Gone', episodeCount: 0 },
  ]);
});

it('refuses a file above 10 MB', async () => {
  const { podcasts, fakes } = await openPodcasts();
  fakes.filePicker.setNextFile('shows.opml', OPML).sizeBytes = 10 * BYTES_PER_MB + 1;

  await expect(podcasts.importOpml()).rejects.toThrow('File is larger than 10 MB');
});

it('shares the subscriptions as an OPML file', async () => {
  const { services, podcasts, fakes } = await openPodcasts();
  await storeFeed(services, { url: FEED_URL });

  await podcasts.exportOpml();

  expect(parseOpml(fakes.shareSheet.sharedFiles[0].bytes)).toEqual([
    { title: 'The Long Run', url: FEED_URL },
  ]);
});
