import { FEED_URL, writeItems } from '@test/factories/feeds';
import { openPodcasts } from '@test/openPodcasts';

const HOUR_MS = 3_600_000;

async function openWithFeed({ ageMs }: { ageMs: number }) {
  const context = await openPodcasts();
  const feedId = await context.subscribe(writeItems(2));
  context.fakes.clock.advanceTime(ageMs);
  context.fakes.feedClient.requests.length = 0;
  return {
    ...context,
    feedId,
    feedSync: context.podcasts.feedSync,
    requests: context.fakes.feedClient.requests,
  };
}

it('does not request a feed that was refreshed within the hour', async () => {
  const { feedSync, requests } = await openWithFeed({ ageMs: HOUR_MS - 1 });

  await feedSync.refreshStaleFeeds();

  expect(requests).toEqual([]);
});

it('requests a stale feed with its validators', async () => {
  const { feedSync, requests } = await openWithFeed({ ageMs: HOUR_MS });

  await feedSync.refreshStaleFeeds();

  expect(requests).toMatchObject([{ url: FEED_URL, validators: { etag: '"v1"' } }]);
});

it('counts an unmodified feed as fresh', async () => {
  const { feedSync, requests } = await openWithFeed({ ageMs: HOUR_MS });
  await feedSync.refreshStaleFeeds();

  await feedSync.refreshStaleFeeds();

  expect(requests).toHaveLength(1);
});

it('does not mark feeds as unavailable when opened offline', async () => {
  const { feedSync, fakes, feedId } = await openWithFeed({ ageMs: HOUR_MS });
  fakes.network.setState({ isOnline: false });

  await feedSync.refreshStaleFeeds();

  expect(feedSync.store.getState()[feedId]).toBeUndefined();
});

it('does not refresh automatically during a run', async () => {
  const { feedSync, services, requests } = await openWithFeed({ ageMs: HOUR_MS });
  await services.run.startRun({});

  await feedSync.refreshStaleFeeds();

  expect(requests).toEqual([]);
});

it('refreshes on request during a run', async () => {
  const { feedSync, services, requests } = await openWithFeed({ ageMs: 0 });
  await services.run.startRun({});

  await feedSync.refreshAllFeeds();

  expect(requests).toHaveLength(1);
});

it.each([
  [{ status: 'timeout' }, 'The host took too long to answer.'],
  [{ status: 'too_large' }, 'That feed is larger than 50 MB.'],
  [{ status: 'http_error', httpStatus: 404 }, "There's no feed at that address."],
] as const)('keeps the stored list after the failure %j', async (failure, reason) => {
  const { feedSync, fakes, feedId, listEpisodes } = await openWithFeed({ ageMs: 0 });
  fakes.feedClient.failure = failure;

  await feedSync.refreshFeed(feedId);

  expect(feedSync.store.getState()[feedId]).toEqual({ type: 'unavailable', reason });
  expect(await listEpisodes(feedId)).toHaveLength(2);
});

it('tries an unavailable feed again on opening, even within the hour', async () => {
  const { feedSync, fakes, feedId } = await openWithFeed({ ageMs: 0 });
  fakes.feedClient.failure = { status: 'unreachable' };
  await feedSync.refreshFeed(feedId);
  fakes.feedClient.failure = null;

  await feedSync.refreshFeedIfStale(feedId);

  expect(feedSync.store.getState()[feedId]).toBeUndefined();
});
