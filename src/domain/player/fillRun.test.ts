import { createEpisode } from '@test/factories/podcasts';
import type { Episode } from '../podcasts/types';
import { selectRunEpisodes } from './fillRun';

/** Selects from three 30 min downloads, `a` being the newest. */
function selectEpisodes({ changes = {} as Record<string, Partial<Episode>>, ...request }) {
  const downloads = ['a', 'b', 'c'].map((id) => createEpisode({ id, durationS: 1800, ...changes[id] }));
  return selectRunEpisodes({ downloads, queuedIds: [], runDurationS: 2400, playbackRate: 1, ...request });
}

it('stops once the run is covered', () => {
  expect(selectEpisodes({})).toEqual({ episodeIds: ['a', 'b'], coveredS: 3600 });
});

it('needs more episodes at a higher playback rate', () => {
  expect(selectEpisodes({ playbackRate: 2 }).episodeIds).toEqual(['a', 'b', 'c']);
});

it('takes queued episodes first, then started ones', () => {
  expect(selectEpisodes({ queuedIds: ['c'], changes: { b: { positionS: 60 } } }).episodeIds).toEqual([
    'c',
    'b',
  ]);
});

it('counts only the remaining time of a started episode', () => {
  expect(selectEpisodes({ changes: { a: { positionS: 1700 } } }).coveredS).toBe(3700);
});

it('leaves out played episodes', () => {
  expect(selectEpisodes({ changes: { a: { isPlayed: true } } }).episodeIds).toEqual(['b', 'c']);
});
