import { BYTES_PER_MB } from '@/utils/units';
import { createEpisode } from '@test/factories/podcasts';
import { describeEpisodeStatus, type DownloadView } from './episodeStatus';
import type { Episode } from './types';

const DOWNLOAD: DownloadView = {
  status: 'downloading',
  failure: null,
  receivedBytes: 28 * BYTES_PER_MB,
  totalBytes: 44 * BYTES_PER_MB,
};

it.each<[string, Partial<Episode>]>([
  ['Not downloaded', {}],
  ['58 MB', { sizeBytes: 58 * BYTES_PER_MB }],
  ['Played', { isPlayed: true }],
  ['Started', { positionS: 60, durationS: null }],
  ['Downloaded · 20 min left', { localPath: 'a.mp3', positionS: 600 }],
  ['On this phone', { localPath: 'a.mp3', feedId: null }],
  ['The file is missing. Add it again.', { feedId: null }],
])('describes an episode as "%s"', (expected, overrides) => {
  expect(describeEpisodeStatus(createEpisode(overrides), undefined, true).text).toBe(expected);
});

it.each<[string, Partial<DownloadView>]>([
  ['Downloading · 28 of 44 MB', {}],
  ['Downloading · 1 KB of 44 MB', { receivedBytes: 1024 }],
  ['Downloading · 28 MB', { totalBytes: null }],
  ['Paused · 28 of 44 MB', { status: 'paused' }],
  ['Not enough free space.', { status: 'failed', failure: 'no_space' }],
])('describes a download as "%s"', (expected, overrides) => {
  expect(describeEpisodeStatus(createEpisode(), { ...DOWNLOAD, ...overrides }, true).text).toBe(expected);
});

it('shows how much of an episode has been heard', () => {
  const { progress } = describeEpisodeStatus(createEpisode({ positionS: 450 }), undefined, true);

  expect(progress).toEqual({ type: 'playback', fraction: 0.25 });
});
