import type { Chapter, EpisodeSummary, PlaybackProgress } from '../podcasts/types';

export const SKIP_INTERVAL_S = 30;

export const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 1.75, 2];

export function canPlayEpisode({ localPath, audioUri }: EpisodeSummary, isOnline: boolean): boolean {
  return localPath !== null || (isOnline && audioUri !== '');
}

/** Returns null when the duration is unknown. */
export function getRemainingS({ positionS, durationS }: Omit<PlaybackProgress, 'isPlayed'>): number | null {
  return durationS === null ? null : Math.max(0, durationS - positionS);
}

export function findCurrentChapter(chapters: readonly Chapter[], positionS: number): Chapter | undefined {
  // A seek to a chapter can land a fraction of a second before its start.
  return chapters.findLast((chapter) => chapter.startS <= positionS + 0.5);
}
