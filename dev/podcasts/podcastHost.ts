/** Stand-ins for podcast hosts. They request nothing but the audio file on the preview's own origin. */
import type { FeedClient, FeedResponse, FileDownloader } from '@/ports/podcasts';
import { FakeTransfer } from '@test/fakes/podcasts/fileDownloader';
import { browserFileStorage } from '../core/fileStorage';
import { createDevStore } from '../createDevStore';
import { drawArtwork } from './drawArtwork';
import { findShow } from './shows';
import { AUDIO_PATH, writeShowFeed } from './writeShowFeed';

const ETAG = '"1"';
const WEB_PAGE = '<!doctype html><html><body>Sign in to use this network</body></html>';
const PROGRESS_INTERVAL_MS = 100;

interface HostState {
  feedResult: 'ok' | 'timeout' | 'unreachable' | 'too_large' | 'not_found' | 'web_page';
  downloadResult: 'ok' | 'connection_lost' | 'not_found' | 'truncated' | 'web_page' | 'no_space';
  downloadDurationS: number;
}

export const hostStore = createDevStore<HostState>('podcastHost', {
  feedResult: 'ok',
  downloadResult: 'ok',
  downloadDurationS: 2,
});

export async function loadAudioBytes(): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(AUDIO_PATH)).arrayBuffer());
}

function createResponse(text: string): FeedResponse {
  return {
    status: 'ok',
    bytes: new TextEncoder().encode(text),
    validators: { etag: ETAG, lastModified: null },
  };
}

export const simulatedFeedClient: FeedClient = {
  async fetchFeed({ url, validators }) {
    const { feedResult } = hostStore.getState();
    if (feedResult === 'web_page') return createResponse(WEB_PAGE);
    if (feedResult === 'not_found') return { status: 'http_error', httpStatus: 404 };
    if (feedResult !== 'ok') return { status: feedResult };
    return validators?.etag === ETAG
      ? { status: 'not_modified' }
      : createResponse(writeShowFeed(findShow(url)));
  },
};

async function sendGradually(transfer: FakeTransfer, body: Uint8Array, endOffset: number): Promise<void> {
  while (transfer.isActive && transfer.receivedBytes < endOffset) {
    const stepCount = (hostStore.getState().downloadDurationS * 1000) / PROGRESS_INTERVAL_MS;
    await transfer.receive(
      body,
      Math.min(endOffset, transfer.receivedBytes + Math.ceil(body.length / stepCount)),
    );
    await new Promise((resolve) => setTimeout(resolve, PROGRESS_INTERVAL_MS));
  }
}

async function serveAudio(transfer: FakeTransfer): Promise<void> {
  const { downloadResult } = hostStore.getState();
  if (downloadResult === 'not_found') return transfer.fail(404);
  if (downloadResult === 'web_page') return transfer.complete(new TextEncoder().encode(WEB_PAGE));
  if (downloadResult === 'no_space') {
    return transfer.request.onProgress({
      receivedBytes: 0,
      totalBytes: await browserFileStorage.getFreeBytes(),
    });
  }

  const body = await loadAudioBytes();
  const endOffset = downloadResult === 'ok' ? body.length : Math.floor(body.length / 2);
  await sendGradually(transfer, body, endOffset);
  if (!transfer.isActive) return;
  if (downloadResult === 'connection_lost') transfer.fail();
  else await transfer.complete(body, endOffset);
}

export const simulatedFileDownloader: FileDownloader = {
  async downloadFile(request) {
    const transfer = new FakeTransfer(request, browserFileStorage);
    if (request.url.includes(AUDIO_PATH)) await serveAudio(transfer);
    else await transfer.complete(drawArtwork(findShow(request.url)));
    return transfer.result;
  },
};
