import {
  NO_TRANSFER,
  type Download,
  type DownloadFailure,
  type TransferProgress,
} from '@/domain/podcasts/download';
import { detectAudioExtension, FILE_HEADER_RANGE } from '@/domain/podcasts/mediaFormats';
import { resolveHttpUrl } from '@/domain/podcasts/urls';
import type { Adapters } from '@/ports';
import { getUsableBytes } from './freeSpace';
import { getTemporaryPath } from './storagePaths';

export interface TransferControls {
  pause: AbortController;
  cancel: AbortController;
}

interface AudioTransfer {
  url: string;
  download: Download;
  controls: TransferControls;
  onProgress: (progress: TransferProgress) => void;
}

export type AudioTransferResult =
  | { status: 'completed'; extension: string; sizeBytes: number }
  | { status: 'paused'; resumeData: string | null }
  | { status: 'cancelled' }
  | { status: 'failed'; failure: DownloadFailure };

function createFailure(failure: DownloadFailure): AudioTransferResult {
  return { status: 'failed', failure };
}

function classifyFailure(httpStatus: number | null, usableBytes: number): DownloadFailure {
  if (httpStatus === null) return usableBytes > 0 ? 'connection_lost' : 'no_space';
  return httpStatus === 404 || httpStatus === 410 ? 'not_found' : 'http_error';
}

async function attemptTransfer(
  { fileDownloader, fileStorage }: Adapters,
  { url, download, controls, onProgress }: AudioTransfer,
): Promise<AudioTransferResult> {
  const path = getTemporaryPath(download.episodeId);
  const maxBytes = download.receivedBytes + (await getUsableBytes(fileStorage));
  if (maxBytes <= 0) return createFailure('no_space');

  // Aborted with a `DownloadFailure` as its reason.
  const refusal = new AbortController();
  let declaredBytes = download.totalBytes;
  const result = await fileDownloader.downloadFile({
    url,
    path,
    resumeData: download.resumeData,
    pauseSignal: controls.pause.signal,
    cancelSignal: AbortSignal.any([controls.cancel.signal, refusal.signal]),
    onProgress(progress) {
      declaredBytes = progress.totalBytes;
      // A host that inserts adverts can serve another file on resuming, and the two parts would not fit.
      const hasFileChanged = download.resumeData !== null && declaredBytes !== download.totalBytes;
      if (hasFileChanged) refusal.abort('incomplete');
      else if ((declaredBytes ?? progress.receivedBytes) > maxBytes) refusal.abort('no_space');
      else onProgress(progress);
    },
  });

  if (refusal.signal.aborted) return createFailure(refusal.signal.reason);
  if (result.status === 'failed') {
    return createFailure(classifyFailure(result.httpStatus, await getUsableBytes(fileStorage)));
  }
  if (result.status !== 'completed') return result;

  const sizeBytes = await fileStorage.getFileSize(path);
  if (!sizeBytes || sizeBytes < (declaredBytes ?? 0)) return createFailure('incomplete');
  const extension = detectAudioExtension(await fileStorage.readBytes(path, FILE_HEADER_RANGE), url);
  return extension ? { status: 'completed', extension, sizeBytes } : createFailure('not_audio');
}

/** Downloads an episode's audio to its temporary path and verifies it. */
export async function transferAudio(
  adapters: Adapters,
  transfer: AudioTransfer,
): Promise<AudioTransferResult> {
  // A restored backup can hold any text as the URL.
  if (resolveHttpUrl(transfer.url) === null) return createFailure('not_found');
  const result = await attemptTransfer(adapters, transfer);
  if (result.status !== 'failed' || transfer.download.resumeData === null) return result;
  // Resume data expires and servers refuse ranges, so a failed resumption starts over once.
  return attemptTransfer(adapters, { ...transfer, download: { ...transfer.download, ...NO_TRANSFER } });
}
