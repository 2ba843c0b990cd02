import { BYTES_PER_MB } from '@/utils/units';
import { writeItems } from '@test/factories/feeds';
import { openPodcasts } from '@test/openPodcasts';
import { flushPromises } from '@test/waitUntil';

const PNG_BYTES = Buffer.from('\x89PNG\r\n', 'latin1');

const writeChannel = (imageName: string) => `<title>Show</title><itunes:image href="/${imageName}"/>`;

async function openWithArtwork() {
  const context = await openPodcasts();
  const feedId = await context.subscribe(writeItems(1), writeChannel('first'));

  async function deliverArtwork(bytes: Uint8Array) {
    await (await context.getLatestTransfer()).complete(bytes);
    await flushPromises();
    return (await context.podcasts.feeds.getFeed(feedId))!.artworkPath;
  }

  return { ...context, feedId, deliverArtwork, firstPath: await deliverArtwork(PNG_BYTES) };
}

it('downloads artwork once while its URL is unchanged', async () => {
  const { fakes, feedId, republish, firstPath, listStoredFiles } = await openWithArtwork();

  await republish(feedId, writeItems(2), writeChannel('first'));
  await flushPromises();

  expect(fakes.fileDownloader.transfers).toHaveLength(1);
  expect(listStoredFiles()).toEqual([firstPath]);
});

it('replaces the file when the URL changes', async () => {
  const { feedId, republish, deliverArtwork, firstPath, listStoredFiles } = await openWithArtwork();
  await republish(feedId, writeItems(1), writeChannel('second'));

  const secondPath = await deliverArtwork(PNG_BYTES);

  expect(secondPath).not.toBe(firstPath);
  expect(listStoredFiles()).toEqual([secondPath]);
});

it('keeps the old artwork when the new one is not an image', async () => {
  const { feedId, republish, deliverArtwork, firstPath, listStoredFiles } = await openWithArtwork();
  await republish(feedId, writeItems(1), writeChannel('second'));

  expect(await deliverArtwork(Buffer.from('<html>'))).toBe(firstPath);
  expect(listStoredFiles()).toEqual([firstPath]);
});

it('cancels artwork above 15 MB', async () => {
  const { subscribe, getLatestTransfer } = await openPodcasts();
  await subscribe(writeItems(1), writeChannel('huge'));
  const transfer = await getLatestTransfer();

  transfer.request.onProgress({ receivedBytes: 1, totalBytes: 16 * BYTES_PER_MB });

  expect(await transfer.result).toEqual({ status: 'cancelled' });
});

it('downloads artwork again after its file has disappeared', async () => {
  const { podcasts, fakes, feedId, deliverArtwork } = await openWithArtwork();
  fakes.fileStorage.files.clear();
  await podcasts.clearMissingPaths();

  await podcasts.feedSync.refreshFeed(feedId);

  expect(await deliverArtwork(PNG_BYTES)).toMatch(/\.png$/);
});
