import { writeItem, writeItems } from '@test/factories/feeds';
import { openPodcasts } from '@test/openPodcasts';

type Context = Awaited<ReturnType<typeof openPodcasts>>;

it('adds new episodes and removes untouched ones that left the feed', async () => {
  const { subscribe, republish, listEpisodes } = await openPodcasts();
  const feedId = await subscribe(writeItems(2));

  await republish(feedId, [writeItem(3), writeItem(2)]);

  expect((await listEpisodes(feedId)).map(({ title }) => title)).toEqual(['Episode 3', 'Episode 2']);
});

it('lists a new episode first in a feed without dates', async () => {
  const { subscribe, republish, listEpisodes } = await openPodcasts();
  const feedId = await subscribe(writeItems(2, () => ({ pubDate: null })));

  await republish(
    feedId,
    writeItems(3, () => ({ pubDate: null })),
  );

  expect((await listEpisodes(feedId)).map(({ title }) => title)).toEqual([
    'Episode 3',
    'Episode 2',
    'Episode 1',
  ]);
});

it('keeps positions and downloads without duplicates when every guid and URL changes', async () => {
  const { podcasts, subscribe, republish, listEpisodes, completeDownload } = await openPodcasts();
  const feedId = await subscribe(writeItems(30));
  const { id } = (await listEpisodes(feedId))[29];
  await completeDownload(id);
  await podcasts.saveProgress(id, { positionS: 600 });

  await republish(
    feedId,
    writeItems(30, (number) => ({ guid: `new-${number}`, url: `https://new.example/${number}.mp3` })),
  );

  expect(await listEpisodes(feedId)).toHaveLength(30);
  expect(await podcasts.getEpisode(id)).toMatchObject({
    positionS: 600,
    audioUri: 'https://new.example/1.mp3',
  });
  expect(await podcasts.resolveLocalUri(id)).not.toBeNull();
});

it.each<[string, (context: Context, episodeId: string) => Promise<unknown>]>([
  ['downloaded', ({ completeDownload }, id) => completeDownload(id)],
  ['downloading', ({ startDownload }, id) => startDownload(id)],
  ['half played', ({ podcasts }, id) => podcasts.saveProgress(id, { positionS: 60 })],
  ['in Up next', ({ services }, id) => services.audio.player.enqueueEpisode(id)],
])('keeps an episode that left the feed when it is %s', async (_state, prepareEpisode) => {
  const context = await openPodcasts();
  const feedId = await context.subscribe([writeItem(1)]);
  const [{ id }] = await context.listEpisodes(feedId);
  await prepareEpisode(context, id);

  await context.republish(feedId, [writeItem(2)]);

  expect(await context.podcasts.getEpisode(id)).toMatchObject({ title: 'Episode 1' });
});

it('keeps every episode when the feed arrives without items', async () => {
  const { subscribe, republish, listEpisodes } = await openPodcasts();
  const feedId = await subscribe(writeItems(2));

  await republish(feedId, []);

  expect(await listEpisodes(feedId)).toHaveLength(2);
});

it('updates the corrected show notes of a recent episode', async () => {
  const { podcasts, subscribe, republish, listEpisodes } = await openPodcasts();
  const feedId = await subscribe([writeItem(1, { description: 'Draft' })]);
  const [{ id }] = await listEpisodes(feedId);

  await republish(feedId, [writeItem(1, { description: '<![CDATA[<p>Final</p>]]>' })]);

  expect(await podcasts.getShowNotes(id)).toBe('Final');
});

it('keeps the duration that the player measured', async () => {
  const { podcasts, subscribe, republish, listEpisodes } = await openPodcasts();
  const items = [writeItem(1, { 'itunes:duration': '1800' })];
  const feedId = await subscribe(items);
  const [{ id }] = await listEpisodes(feedId);
  await podcasts.saveProgress(id, { durationS: 1925 });

  await republish(feedId, items);

  expect(await podcasts.getEpisode(id)).toMatchObject({ durationS: 1925 });
});

it('does not rewrite older episodes that are unchanged', async () => {
  const { fakes, subscribe, republish } = await openPodcasts();
  const feedId = await subscribe(writeItems(300));
  fakes.sqlConnection.executedStatements.length = 0;

  await republish(feedId, writeItems(300));

  expect(
    fakes.sqlConnection.executedStatements.filter((sql) => sql.startsWith('update "episodes"')),
  ).toHaveLength(10);
});
