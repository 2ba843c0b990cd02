import type { TransferProgress } from '@/domain/podcasts/download';
import type { CacheValidators } from '@/domain/podcasts/types';

export type FeedFailure =
  { status: 'timeout' | 'too_large' | 'unreachable' } | { status: 'http_error'; httpStatus: number };

export type FeedResponse =
  { status: 'ok'; bytes: Uint8Array; validators: CacheValidators } | { status: 'not_modified' } | FeedFailure;

export interface FeedRequest {
  url: string;
  validators?: CacheValidators;
  signal: AbortSignal;
}

export interface FeedClient {
  /** Follows redirects and never rejects. An aborted request resolves as `unreachable`. */
  fetchFeed(request: FeedRequest): Promise<FeedResponse>;
}

export interface TransferRequest {
  url: string;
  /** The destination in `FileStorage`. Unless the transfer completes, it can hold a partial file. */
  path: string;
  /** From the `paused` result of an earlier transfer to the same `path`. */
  resumeData?: string | null;
  /** `totalBytes` is the length that the server declared. */
  onProgress: (progress: TransferProgress) => void;
  /** Ends the transfer with the `paused` result. */
  pauseSignal?: AbortSignal;
  cancelSignal: AbortSignal;
}

export type TransferResult =
  | { status: 'completed' }
  | { status: 'cancelled' }
  | { status: 'paused'; resumeData: string | null }
  /** `httpStatus` is null when the connection or the write failed. */
  | { status: 'failed'; httpStatus: number | null };

export interface FileDownloader {
  /** Follows redirects. */
  downloadFile(request: TransferRequest): Promise<TransferResult>;
}

export interface PodcastAdapters {
  feedClient: FeedClient;
  fileDownloader: FileDownloader;
}
