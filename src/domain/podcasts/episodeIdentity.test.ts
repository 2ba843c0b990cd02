import { matchEpisodes, type EpisodeIdentity } from './episodeIdentity';

const HOUR_MS = 3_600_000;

function createIdentity(number: number, overrides: Partial<EpisodeIdentity> = {}): EpisodeIdentity {
  return {
    guid: `guid-${number}`,
    title: `Episode ${number}`,
    audioUri: `https://audio.example/${number}.mp3`,
    publishedAt: number * 24 * HOUR_MS,
    durationS: 1800,
    ...overrides,
  };
}

function moveToNewHost(episode: EpisodeIdentity): EpisodeIdentity {
  return { ...episode, guid: `new-${episode.guid}`, audioUri: `${episode.audioUri}?host=new` };
}

/** Returns for each item the index of its stored episode, or -1 when it is new. */
function getMatchedIndexes(stored: EpisodeIdentity[], items: EpisodeIdentity[]) {
  const matches = matchEpisodes(stored, items);
  return items.map((item) => stored.indexOf(matches.get(item)!));
}

it.each<[string, Partial<EpisodeIdentity>]>([
  ['guid', { guid: 'other' }],
  ['URL, title and date', { audioUri: 'https://new.example/a.mp3', title: 'Renamed', publishedAt: 0 }],
  ['guid and title', { guid: 'other', title: 'Renamed' }],
  ['guid and URL', { guid: 'other', audioUri: 'https://new.example/a.mp3' }],
  [
    'guid, URL and time zone',
    { guid: null, audioUri: 'https://new.example/a.mp3', publishedAt: 29 * HOUR_MS },
  ],
])('recognizes an episode after a change of its %s', (_fields, changes) => {
  expect(getMatchedIndexes([createIdentity(1)], [createIdentity(2), createIdentity(1, changes)])).toEqual([
    -1, 0,
  ]);
});

it('tells episodes with one title apart by date after a host change', () => {
  const stored = [2, 1].map((number) => createIdentity(number, { title: 'News' }));
  const items = [createIdentity(3, { title: 'News' }), ...stored].map(moveToNewHost);

  expect(getMatchedIndexes(stored, items)).toEqual([-1, 0, 1]);
});

it('pairs episodes with one title and date in order after a host change', () => {
  const stored = [2, 1].map((number) => createIdentity(number, { title: 'Part', publishedAt: 0 }));

  expect(getMatchedIndexes(stored, stored.map(moveToNewHost))).toEqual([0, 1]);
});

it.each<[string, Partial<EpisodeIdentity>]>([
  ['title', { title: 'News' }],
  ['guid', { guid: 'same' }],
  ['URL', { audioUri: 'https://audio.example/latest.mp3' }],
  ['title and no date', { title: 'News', publishedAt: null }],
])('does not take a new episode for a dropped one when all have one %s', (_fields, shared) => {
  const [third, second, first] = [3, 2, 1].map((number) => createIdentity(number, shared));

  expect(getMatchedIndexes([second, first], [third, second])).toEqual([-1, 0]);
});

it("does not take today's episode for yesterday's with the same title", () => {
  expect(
    getMatchedIndexes([createIdentity(1, { title: 'News' })], [createIdentity(2, { title: 'News' })]),
  ).toEqual([-1]);
});

it('does not take an episode for its trailer of the same day and title', () => {
  const trailer = createIdentity(1, { title: 'Race day', publishedAt: 0, durationS: 60 });

  expect(
    getMatchedIndexes([trailer], [createIdentity(2, { title: 'Race day', publishedAt: HOUR_MS })]),
  ).toEqual([-1]);
});

it("does not take today's bulletin for yesterday's with the same URL and title", () => {
  const bulletin = { title: 'News', audioUri: 'https://audio.example/latest.mp3' };

  expect(getMatchedIndexes([createIdentity(1, bulletin)], [createIdentity(2, bulletin)])).toEqual([-1]);
});
