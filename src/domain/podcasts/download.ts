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
