import { formatBytes, formatCount } from '@/utils/formatCount';
import { formatShortDate } from '@/utils/formatDate';
import { formatDuration } from '@/utils/formatDuration';
import { getRemainingS } from '../player/playback';
import type { Download, DownloadFailure, DownloadStatus, TransferProgress } from './download';
import type { EpisodeSummary, FeedSummary, PlaybackProgress } from './types';

export type DownloadView = TransferProgress & Pick<Download, 'failure'> & { status: DownloadStatus };

/** The line below an episode's title. */
export interface EpisodeStatus {
  text: string;
  tone: 'accent' | 'info' | 'warning' | 'danger' | 'secondary';
  progress: { type: 'download' | 'playback'; fraction: number } | null;
}

const FAILURE_MESSAGES: Record<DownloadFailure, string> = {
  connection_lost: 'Connection lost.',
  not_found: 'The host no longer has this episode.',
  http_error: 'The host refused the download.',
  incomplete: 'The file arrived incomplete.',
  not_audio: 'The host sent a web page, not audio.',
  no_space: 'Not enough free space.',
  not_saved: "Couldn't save the file.",
};

function joinDetails(details: (string | false | null)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** "28 of 44 MB", "320 KB of 44 MB" */
function formatTransferProgress({ receivedBytes, totalBytes }: TransferProgress): string | null {
  if (receivedBytes === 0) return null;
  const received = formatBytes(receivedBytes);
  if (totalBytes === null) return received;
  const [receivedValue, receivedUnit] = received.split(' ');
  const total = formatBytes(totalBytes);
  return `${total.endsWith(receivedUnit) ? receivedValue : received} of ${total}`;
}

function describeDownload(download: DownloadView): EpisodeStatus {
  const amount = formatTransferProgress(download);
  const fraction = download.totalBytes ? download.receivedBytes / download.totalBytes : 0;
  const hasBar = fraction > 0 || download.status === 'downloading';
  const progress = hasBar ? { type: 'download' as const, fraction } : null;
  switch (download.status) {
    case 'downloading':
      return { text: joinDetails(['Downloading', amount]), tone: 'info', progress };
    case 'queued':
      return { text: 'Waiting to download', tone: 'info', progress };
    case 'paused':
      return { text: joinDetails(['Paused', amount]), tone: 'secondary', progress };
    case 'waiting_for_connection':
      return { text: 'Waiting for a connection', tone: 'warning', progress };
    case 'waiting_for_wifi':
      return { text: 'Waiting for Wi-Fi', tone: 'warning', progress };
    case 'failed':
      return { text: FAILURE_MESSAGES[download.failure ?? 'not_saved'], tone: 'danger', progress: null };
  }
}

function describePlayback(progress: PlaybackProgress): string | null {
  if (progress.isPlayed) return 'Played';
  if (progress.positionS === 0) return null;
  const remainingS = getRemainingS(progress);
  return remainingS === null ? 'Started' : `${formatDuration(remainingS)} left`;
}

export function describeEpisodeStatus(
  episode: EpisodeSummary,
  download: DownloadView | undefined,
  isOnline: boolean,
): EpisodeStatus {
  const { positionS, durationS, isPlayed, sizeBytes } = episode;
  const playback = describePlayback(episode);
  const detail = playback ?? (sizeBytes === null ? null : formatBytes(sizeBytes));
  const isStarted = !isPlayed && positionS > 0 && durationS !== null;
  const progress = isStarted ? { type: 'playback' as const, fraction: positionS / durationS } : null;

  if (episode.localPath !== null) {
    const text = joinDetails([episode.feedId === null ? 'On this phone' : 'Downloaded', detail]);
    return { text, tone: isPlayed ? 'secondary' : 'accent', progress };
  }
  if (episode.feedId === null)
    return { text: 'The file is missing. Add it again.', tone: 'danger', progress: null };
  if (download) return describeDownload(download);
  if (!isOnline)
    return { text: joinDetails(['Not available offline', playback]), tone: 'secondary', progress };
  return { text: detail ?? 'Not downloaded', tone: 'secondary', progress };
}

/** "6 Jan · 52 min" */
export function formatEpisodeDetails({ publishedAt, durationS }: EpisodeSummary, now: number): string {
  return joinDetails([
    publishedAt !== null && formatShortDate(publishedAt, now),
    durationS !== null && formatDuration(durationS),
  ]);
}

/** "48 episodes · 2 downloaded" */
export function formatFeedCounts({ episodeCount, downloadedCount }: FeedSummary): string {
  if (episodeCount === 0) return 'No episodes loaded';
  return joinDetails([
    formatCount(episodeCount, 'episode'),
    downloadedCount > 0 && `${downloadedCount} downloaded`,
  ]);
}

/** Returns the show's title, or a label for a local audio file. */
export function getSourceName({ feedTitle }: EpisodeSummary): string {
  return feedTitle ?? 'Audio file';
}
