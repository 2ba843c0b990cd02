import { createAudioBytes, storeEpisode } from '@test/factories/podcasts';
import { openPodcasts } from '@test/openPodcasts';

const AUDIO = createAudioBytes(1000);

/** Stores the episodes `a`, `b` and `c`, and receives the first 400 bytes of `a`. */
async function openWithRunningDownload() {
  const context = await openPodcasts();
  for (const id of ['a', 'b', 'c']) await storeEpisode(context.services, { id });
  const transfer = await context.startDownload('a');
  await transfer.receive(AUDIO, 400);
  return { ...context, transfer, downloads: context.podcasts.downloads };
}

it('reports progress without writing to the database', async () => {
  const { fakes, transfer, getDownload } = await openWithRunningDownload();
  fakes.sqlConnection.executedStatements.length = 0;

  await transfer.receive(AUDIO, 700);

  expect(await getDownload('a')).toMatchObject({
    status: 'downloading',
    receivedBytes: 700,
    totalBytes: 1000,
  });
  expect(fakes.sqlConnection.executedStatements).toEqual([]);
});

it('runs two downloads at a time', async () => {
  const { startDownload, getDownload } = await openWithRunningDownload();

  await startDownload('b');
  await startDownload('c');

  expect(await getDownload('b')).toMatchObject({ status: 'downloading' });
  expect(await getDownload('c')).toMatchObject({ status: 'queued' });
});

it('starts the next download when one ends', async () => {
  const { transfer, startDownload, getDownload } = await openWithRunningDownload();
  await startDownload('b');
  await startDownload('c');

  transfer.fail(500);

  expect(await getDownload('c')).toMatchObject({ status: 'downloading' });
});

it('ignores a second request for the same episode', async () => {
  const { fakes, startDownload } = await openWithRunningDownload();

  await startDownload('a');

  expect(fakes.fileDownloader.transfers).toHaveLength(1);
});

it('resumes a paused download where it stopped', async () => {
  const { downloads, startDownload } = await openWithRunningDownload();
  await downloads.pauseDownload('a');

  const transfer = await startDownload('a');

  expect(transfer.request.resumeData).toBe('400');
});

it('leaves nothing behind when cancelled', async () => {
  const { downloads, getDownload, listStoredFiles } = await openWithRunningDownload();

  await downloads.cancelDownload('a');

  expect(await getDownload('a')).toBeUndefined();
  expect(listStoredFiles()).toEqual([]);
});

describe('after a restart', () => {
  it('starts a download again that was running when the app was killed', async () => {
    const { fakes } = await openWithRunningDownload();

    const { getDownload } = await openPodcasts(fakes);

    expect(await getDownload('a')).toMatchObject({ status: 'downloading' });
    expect(fakes.fileDownloader.transfers).toHaveLength(2);
  });

  it('deletes partial files when the queue is empty', async () => {
    const { fakes, listStoredFiles } = await openPodcasts();
    await fakes.fileStorage.writeBytes('podcasts/partial/a.part', AUDIO);

    await openPodcasts(fakes);

    expect(listStoredFiles()).toEqual([]);
  });

  it('keeps a paused download paused, with its progress', async () => {
    const { fakes, downloads, services } = await openWithRunningDownload();
    await downloads.pauseDownload('a');
    await services.lifecycle.stop();

    const { getDownload } = await openPodcasts(fakes);

    expect(await getDownload('a')).toMatchObject({ status: 'paused', receivedBytes: 400, resumeData: '400' });
  });
});

describe('when the connection changes', () => {
  it('waits while offline', async () => {
    const { fakes, transfer, getDownload } = await openWithRunningDownload();

    fakes.network.setState({ isOnline: false });

    expect(await getDownload('a')).toMatchObject({ status: 'waiting_for_connection' });
    expect(transfer.isActive).toBe(false);
  });

  it('resumes when the connection returns', async () => {
    const { fakes, getLatestTransfer } = await openWithRunningDownload();
    fakes.network.setState({ isOnline: false });

    fakes.network.setState({ isOnline: true });

    expect(await getLatestTransfer()).toMatchObject({ isActive: true, request: { resumeData: '400' } });
  });

  it('retries a download that had lost its connection', async () => {
    const { fakes, transfer, getDownload } = await openWithRunningDownload();
    transfer.fail();
    await getDownload('a');

    fakes.network.setState({ isOnline: false });
    fakes.network.setState({ isOnline: true });

    expect(await getDownload('a')).toMatchObject({ status: 'downloading' });
  });

  it('stops when Wi-Fi gives way to mobile data', async () => {
    const { fakes, transfer, getDownload } = await openWithRunningDownload();

    fakes.network.setState({ isMetered: true });

    expect(await getDownload('a')).toMatchObject({ status: 'waiting_for_wifi' });
    expect(transfer.isActive).toBe(false);
  });

  it('applies consent to mobile data only to the downloads that were queued', async () => {
    const { fakes, downloads, getDownload } = await openWithRunningDownload();
    fakes.network.setState({ isMetered: true });

    await downloads.allowMobileData();
    await downloads.requestDownload('b');

    expect(await getDownload('a')).toMatchObject({ status: 'downloading' });
    expect(await getDownload('b')).toMatchObject({ status: 'waiting_for_wifi' });
  });

  it('uses mobile data once the question is switched off', async () => {
    const { fakes, services, getDownload } = await openWithRunningDownload();
    fakes.network.setState({ isMetered: true });

    await services.settings.updatePreferences({ askBeforeMobileData: false });

    expect(await getDownload('a')).toMatchObject({ status: 'downloading' });
  });
});
