import JSZip from 'jszip';
import { storeEpisode, storeFeed } from '@test/factories/podcasts';
import { createWaypoint } from '@test/factories/routes';
import { createExport, openExport, openWithSampleData } from '@test/exportFiles';
import { openTestServices } from '@test/openTestServices';

it('holds the JSON, the OPML and one GPX entry for each route and run', async () => {
  const installation = await openWithSampleData();

  const archive = await JSZip.loadAsync(await createExport(installation));

  expect(Object.keys(archive.files).map((name) => name.replace(/\/.*\./, '/ID.'))).toEqual([
    'farstride.json',
    'subscriptions.opml',
    'routes/ID.gpx',
    'routes/ID.gpx',
    'runs/ID.gpx',
  ]);
});

it('lists the subscriptions in the OPML entry', async () => {
  const archive = await JSZip.loadAsync(await createExport(await openWithSampleData()));

  expect(await archive.file('subscriptions.opml')?.async('text')).toContain(
    'https://feeds.example/feed-1.xml',
  );
});

it('reports its progress after each route and run', async () => {
  const { services } = await openWithSampleData();
  const fractions: number[] = [];

  await services.data.exportAllData({ onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions).toEqual([1 / 3, 2 / 3, 1]);
});

it('shares nothing when it is cancelled', async () => {
  const { services, fakes } = await openWithSampleData();
  const controller = new AbortController();

  await services.data.exportAllData({ signal: controller.signal, onProgress: () => controller.abort() });

  expect(fakes.shareSheet.sharedFiles).toEqual([]);
});

it('leaves out a run in progress and its bookmarks', async () => {
  const installation = await openTestServices();
  await installation.services.run.startRun({});
  await installation.services.run.addBookmark(createWaypoint(), { type: 'water', note: null });

  const { records } = await openExport(installation, await createExport(installation));

  expect(records).toMatchObject({ runs: [], bookmarks: [] });
});

it('refers to no audio or artwork file', async () => {
  const installation = await openTestServices();
  await storeFeed(installation.services, { artworkPath: 'podcasts/feed-1/artwork.png', etag: '"1"' });
  await storeEpisode(installation.services, { isDownloaded: true });
  const localFile = await storeEpisode(installation.services, {
    isDownloaded: true,
    feedId: null,
    audioUri: '',
  });
  await installation.services.audio.player.enqueueEpisode(localFile.id);

  const { records } = await openExport(installation, await createExport(installation));

  expect(records).toMatchObject({
    podcastFeeds: [{ artworkPath: null, etag: null }],
    episodes: [{ localPath: null }],
    playQueueEntries: [],
  });
});
