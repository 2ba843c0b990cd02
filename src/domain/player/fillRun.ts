import type { EpisodeSummary } from '../podcasts/types';
import { getRemainingS } from './playback';

export interface RunFill {
  episodeIds: string[];
  /** Listening time at the playback rate. */
  coveredS: number;
}

interface FillRequest {
  /** Newest first. */
  downloads: readonly EpisodeSummary[];
  queuedIds: readonly string[];
  runDurationS: number;
  playbackRate: number;
}

/** Selects unplayed downloads until they cover the run: queued ones, then started ones, then the newest. */
export function selectRunEpisodes({
  downloads,
  queuedIds,
  runDurationS,
  playbackRate,
}: FillRequest): RunFill {
  const unplayed = downloads.filter((episode) => !episode.isPlayed);
  const queued = queuedIds.flatMap((id) => unplayed.filter((episode) => episode.id === id));
  const started = unplayed.filter((episode) => episode.positionS > 0);

  const fill: RunFill = { episodeIds: [], coveredS: 0 };
  for (const episode of new Set([...queued, ...started, ...unplayed])) {
    if (fill.coveredS >= runDurationS) break;
    fill.episodeIds.push(episode.id);
    fill.coveredS += (getRemainingS(episode) ?? 0) / playbackRate;
  }
  return fill;
}
