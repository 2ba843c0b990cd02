import type { DownloadFailure } from '@/domain/podcasts/download';
import { BYTES_PER_MB } from '@/utils/units';
import { createAudioBytes, storeEpisode } from '@test/factories/podcasts';
import { openPodcasts } from '@test/openPodcasts';
import { flushPromises } from '@test/waitUntil';

const AUDIO = createAudioBytes(1000);

async function openWithEpisode(audioUri = 'https://audio.example/..%2Fname.m4a') {
  const context = await openPodcasts();
  await storeEpisode(context.services, { id: 'a', audioUri });

  async function expectCleanFailure(failure: DownloadFailure) {
    expect(await context.getDownload('a')).toMatchObject({ status: 'failed', failure });
    expect(await context.podcasts.getEpisode('a')).toMatchObject({ localPath: null });
    expect(context.listStoredFiles()).toEqual([]);
  }

  async function startResumedDownload() {
    await (await context.startDownload('a')).receive(AUDIO, 400);
    await context.podcasts.downloads.pauseDownload('a');
    return context.startDownload('a');
  }

  return { ...context, expectCleanFailure, startResumedDownload };
}

it('writes to a temporary name until the download is complete', async () => {
  const { startDownload, listStoredFiles } = await openWithEpisode();

  await (await startDownload('a')).receive(AUDIO, 400);

  expect(listStoredFiles()).toEqual(['podcasts/partial/a.part']);
});

it('names the finished file after its ids and its content', async () => {
  const { podcasts, completeDownload, listStoredFiles } = await openWithEpisode();

  await completeDownload('a');

  expect(await podcasts.getEpisode('a')).toMatchObject({
    localPath: 'podcasts/feed-1/a.mp3',
    sizeBytes: 1000,
  });
  expect(listStoredFiles()).toEqual(['podcasts/feed-1/a.mp3']);
});

it('succeeds on retry after a failure', async () => {
  const { podcasts, startDownload, completeDownload } = await openWithEpisode();
  (await startDownload('a')).fail(503);
  await flushPromises();

  await completeDownload('a');

  expect(await podcasts.listDownloadedEpisodes()).toHaveLength(1);
});

describe('leaves no file and no localPath after', () => {
  it('a truncated body', async () => {
    const { startDownload, expectCleanFailure } = await openWithEpisode();

    await (await startDownload('a')).complete(AUDIO, 999);

    await expectCleanFailure('incomplete');
  });

  it('an empty body', async () => {
    const { startDownload, expectCleanFailure } = await openWithEpisode();

    await (await startDownload('a')).complete(new Uint8Array());

    await expectCleanFailure('incomplete');
  });

  it.each([
    [404, 'not_found'],
    [403, 'http_error'],
    [500, 'http_error'],
  ] as const)('HTTP %d', async (httpStatus, failure) => {
    const { startDownload, expectCleanFailure } = await openWithEpisode();

    (await startDownload('a')).fail(httpStatus);

    await expectCleanFailure(failure);
  });

  it('a lost connection', async () => {
    const { startDownload, expectCleanFailure } = await openWithEpisode();
    const transfer = await startDownload('a');
    await transfer.receive(AUDIO, 400);

    transfer.fail();

    await expectCleanFailure('connection_lost');
  });

  it('HTML served as audio', async () => {
    const { startDownload, expectCleanFailure } = await openWithEpisode();

    await (await startDownload('a')).complete(Buffer.from('<!DOCTYPE html><title>Sign in</title>'));

    await expectCleanFailure('not_audio');
  });

  it('a declared size that would use the 50 MB reserve', async () => {
    const { fakes, startDownload, expectCleanFailure } = await openWithEpisode();
    fakes.fileStorage.freeBytes = 50 * BYTES_PER_MB + 999;

    await (await startDownload('a')).receive(AUDIO, 1);

    await expectCleanFailure('no_space');
  });

  it('a disk that fills up during the transfer', async () => {
    const { fakes, startDownload, expectCleanFailure } = await openWithEpisode();
    const transfer = await startDownload('a');
    await transfer.receive(AUDIO, 400);

    fakes.fileStorage.freeBytes = 0;
    transfer.fail();

    await expectCleanFailure('no_space');
  });

  it('a database that cannot record the file', async () => {
    const { fakes, startDownload, expectCleanFailure } = await openWithEpisode();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const transfer = await startDownload('a');
    fakes.sqlConnection.failurePattern = /^update/;

    await transfer.complete(AUDIO);

    await expectCleanFailure('not_saved');
  });
});

it('requests nothing for a stored URL that is not http or https', async () => {
  const { fakes, startDownload } = await openWithEpisode('file:///private/data.mp3');

  await startDownload('a');

  expect(fakes.fileDownloader.transfers).toEqual([]);
});

describe('starts over when', () => {
  it('the server refuses to resume', async () => {
    const { startResumedDownload, getLatestTransfer } = await openWithEpisode();

    (await startResumedDownload()).fail(416);

    expect(await getLatestTransfer()).toMatchObject({ isActive: true, request: { resumeData: null } });
  });

  it('the file has another length on resuming', async () => {
    const { startResumedDownload, getLatestTransfer } = await openWithEpisode();

    await (await startResumedDownload()).receive(createAudioBytes(1200), 500);

    expect(await getLatestTransfer()).toMatchObject({ isActive: true, request: { resumeData: null } });
  });
});
