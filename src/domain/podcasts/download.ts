export type DownloadFailure =
  'connection_lost' | 'not_found' | 'http_error' | 'incomplete' | 'not_audio' | 'no_space' | 'not_saved';

export interface TransferProgress {
  receivedBytes: number;
  /** Null while the server has not reported it. */
  totalBytes: number | null;
}

/** An entry of the download queue. It is removed when its file is in place. */
export interface Download extends TransferProgress {
  episodeId: string;
  /** A running download is stored as `queued`, so that it starts again after a restart. */
  state: 'queued' | 'paused' | 'failed';
  failure: DownloadFailure | null;
  /** The platform's token for continuing a partial transfer. */
  resumeData: string | null;
  isMobileDataAllowed: boolean;
}

export const NO_TRANSFER = { receivedBytes: 0, totalBytes: null, resumeData: null };

/** `needs_consent`: the phone is on mobile data and the runner wants to be asked. */
export type NetworkAccess = 'allowed' | 'needs_consent' | 'offline';

export type DownloadStatus =
  Download['state'] | 'downloading' | 'waiting_for_connection' | 'waiting_for_wifi';

/** Returns `queued` for a download that may run now. Only the queue knows which ones are `downloading`. */
export function getIdleStatus(download: Download, networkAccess: NetworkAccess): DownloadStatus {
  if (download.state !== 'queued') return download.state;
  if (networkAccess === 'offline') return 'waiting_for_connection';
  return networkAccess === 'needs_consent' && !download.isMobileDataAllowed ? 'waiting_for_wifi' : 'queued';
}
