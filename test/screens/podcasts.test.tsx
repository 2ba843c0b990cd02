import { screen } from '@testing-library/react-native';
import { writeOpml } from '@/domain/podcasts/opml';
import { FEED_URL, writeFeed, writeItems } from '../factories/feeds';
import { createAudioBytes, storeEpisode, storeFeed } from '../factories/podcasts';
import { openTestServices } from '../openTestServices';
import { renderApp } from '../renderApp';
import { fillField, pressButton } from '../userActions';

async function submitAddress(address: string) {
  await pressButton('Add podcast');
  await fillField('Feed address', address);
  await pressButton('Subscribe');
}

describe('Podcasts', () => {
  it('opens a feed after adding it', async () => {
    const { services, fakes } = await openTestServices();
    fakes.feedClient.setDocument(FEED_URL, writeFeed(writeItems(2)));
    await renderApp(services, '/podcasts');

    await submitAddress('feeds.example/show.xml');

    expect(await screen.findByRole('heading', { name: 'The Long Run' })).toBeVisible();
    expect(await screen.findByText('2 episodes')).toBeVisible();
  });

  it('opens the existing feed when it is added twice', async () => {
    const { services } = await openTestServices();
    await storeFeed(services, { url: FEED_URL });
    await renderApp(services, '/podcasts');

    await submitAddress(FEED_URL);

    expect(await screen.findByRole('heading', { name: 'The Long Run' })).toBeVisible();
    expect(screen.getByText('You already have this podcast')).toBeOnTheScreen();
  });

  it('explains a web page and keeps the typed address', async () => {
    const { services, fakes } = await openTestServices();
    fakes.feedClient.setDocument(FEED_URL, '<html><body>Listen</body></html>');
    await renderApp(services, '/podcasts');

    await submitAddress(FEED_URL);

    expect(await screen.findByText(/That's a web page/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Feed address')).toHaveDisplayValue(FEED_URL);
  });

  it('lists a picked audio file', async () => {
    const { services, fakes } = await openTestServices();
    fakes.filePicker.setNextFile('Tempo mix.mp3', createAudioBytes());
    await renderApp(services, '/podcasts');

    await pressButton('Add file');

    expect(await screen.findByRole('button', { name: 'Play: Tempo mix' })).toBeVisible();
  });

  it('loads the episodes of the feeds in an OPML file', async () => {
    const { services, fakes } = await openTestServices();
    fakes.feedClient.setDocument(FEED_URL, writeFeed(writeItems(3)));
    fakes.filePicker.setNextFile('shows.opml', writeOpml([{ title: 'Show', url: FEED_URL }]));
    await renderApp(services, '/podcasts');

    await pressButton('Import from another app (OPML)');

    expect(await screen.findByText('The Long Run')).toBeVisible();
    expect(await screen.findByText('3 episodes')).toBeVisible();
  });
});

describe('Downloads', () => {
  it('frees storage with Delete played', async () => {
    const { services } = await openTestServices();
    await storeEpisode(services, { title: 'Heard', isDownloaded: true, isPlayed: true });
    await storeEpisode(services, { title: 'Unheard', isDownloaded: true });
    await renderApp(services, '/podcasts/downloads');
    await screen.findByLabelText('2 KB Used');

    await pressButton(/Delete played/);
    await pressButton('Delete');

    expect(await screen.findByLabelText('1 KB Used')).toBeVisible();
    expect(screen.queryByText('Heard')).toBeNull();
  });

  it('does not list an episode whose file has disappeared', async () => {
    const { services, fakes } = await openTestServices();
    await storeEpisode(services, { isDownloaded: true });
    fakes.fileStorage.files.clear();

    await renderApp(services, '/podcasts/downloads');

    expect(await screen.findByText('No downloads yet')).toBeVisible();
  });
});
