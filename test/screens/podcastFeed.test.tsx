import { act, screen, waitFor } from '@testing-library/react-native';
import { createAudioBytes, storeEpisode } from '../factories/podcasts';
import { openPodcasts } from '../openPodcasts';
import { renderApp } from '../renderApp';
import { fillField, pressButton, pressControl } from '../userActions';

/** Shows a feed with the downloaded episode "Hills" and the episode "Fuel", which is not downloaded. */
async function renderFeed() {
  const context = await openPodcasts();
  await storeEpisode(context.services, {
    id: 'hills',
    title: 'Hills',
    isDownloaded: true,
    descriptionHtml: '<p>Short &amp; steep</p>',
    chapters: [{ startS: 300, title: 'Descending' }],
  });
  await storeEpisode(context.services, { id: 'fuel', title: 'Fuel' });
  await renderApp(context.services, '/podcasts/feed-1');
  return context;
}

it('filters by search text', async () => {
  await renderFeed();

  await fillField('Search episodes', 'fu');

  await waitFor(() => expect(screen.queryByText('Hills')).toBeNull());
  expect(screen.getByText('Fuel')).toBeVisible();
});

it('filters by chip', async () => {
  await renderFeed();

  await pressControl('radio', 'Downloaded');

  await waitFor(() => expect(screen.queryByText('Fuel')).toBeNull());
  expect(screen.getByText('Hills')).toBeVisible();
});

it('keeps the list and shows "Feed unavailable" after a failed refresh', async () => {
  const { fakes } = await renderFeed();
  fakes.feedClient.failure = { status: 'timeout' };

  await pressButton('Refresh');

  expect(await screen.findByText(/Feed unavailable/)).toBeVisible();
  expect(screen.getByText('Hills')).toBeVisible();
});

it('marks episodes without a download while offline', async () => {
  const { fakes } = await renderFeed();

  await act(() => fakes.network.setState({ isOnline: false }));

  expect(await screen.findByRole('button', { name: /Fuel.*Not available offline/ })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Play: Fuel' })).toBeNull();
});

it('shows the progress of a download', async () => {
  const { getLatestTransfer } = await renderFeed();
  await pressButton('Download: Fuel');

  await act(async () => (await getLatestTransfer()).receive(createAudioBytes(4096), 1024));

  expect(screen.getByText('Downloading · 1 of 4 KB')).toBeVisible();
});

it('offers a retry after a failed download', async () => {
  const { getLatestTransfer } = await renderFeed();
  await pressButton('Download: Fuel');

  await act(async () => (await getLatestTransfer()).fail());

  expect(await screen.findByText('Connection lost.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry download: Fuel' })).toBeVisible();
});

it.each([
  ['Download', 'Downloading'],
  ['Wait', 'Waiting for Wi-Fi'],
])('asks on mobile data, and the answer %s gives "%s"', async (answer, expectedStatus) => {
  const { fakes } = await renderFeed();
  await act(() => fakes.network.setState({ isMetered: true }));

  await pressButton('Download: Fuel');
  await pressButton(answer);

  expect(await screen.findByText(expectedStatus)).toBeVisible();
});

it('asks before continuing on mobile data when Wi-Fi drops', async () => {
  const { fakes } = await renderFeed();
  await pressButton('Download: Fuel');
  await act(() => fakes.network.setState({ isMetered: true }));

  await pressButton('Use mobile data');

  expect(await screen.findByText('Downloading')).toBeVisible();
});

it('shows a saved position without querying the list again', async () => {
  const { podcasts } = await renderFeed();
  await screen.findByText('Hills');
  const searchEpisodes = jest.spyOn(podcasts, 'searchEpisodes');

  await act(() => podcasts.saveProgress('hills', { positionS: 600 }));

  expect(screen.getByText('Downloaded · 20 min left')).toBeVisible();
  expect(searchEpisodes).not.toHaveBeenCalled();
});

it('deletes the podcast after a confirmation', async () => {
  const { podcasts } = await renderFeed();

  await pressButton('About this podcast');
  await pressButton('Delete podcast');
  await pressButton('Delete');

  await waitFor(async () => expect(await podcasts.feeds.listFeeds()).toEqual([]));
});

describe('the episode sheet', () => {
  async function openSheet() {
    const context = await renderFeed();
    await pressButton(/Hills.*Downloaded/);
    return context;
  }

  it('shows the notes as plain text', async () => {
    await openSheet();

    expect(await screen.findByText('Short & steep')).toBeOnTheScreen();
  });

  it('plays from a chapter', async () => {
    const { services } = await openSheet();

    await pressButton(/Descending/);

    await screen.findByRole('button', { name: 'Pause' });
    expect(services.audio.player.store.getState()).toMatchObject({
      episode: { id: 'hills' },
      positionS: 300,
    });
  });

  it('adds the episode to the play queue', async () => {
    const { services } = await openSheet();

    await pressButton('Add to Up next');

    await waitFor(() => expect(services.audio.player.store.getState().episode?.id).toBe('hills'));
  });

  it.each([
    ['Mark as played', 'Mark as unplayed'],
    ['Delete download', 'Download'],
  ])('replaces "%s" with "%s" once it is done', async (action, nextAction) => {
    await openSheet();

    await pressButton(action);

    expect(await screen.findByRole('button', { name: nextAction })).toBeOnTheScreen();
  });
});
