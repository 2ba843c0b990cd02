import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getQueuedIds, playEpisodes } from '../factories/player';
import { openTestServices } from '../openTestServices';
import { renderApp } from '../renderApp';
import { pressButton, pressControl } from '../userActions';

const CHAPTERS = [
  { startS: 0, title: 'Intro' },
  { startS: 600, title: 'Fuelling' },
];

async function renderPlayer(location = '/player') {
  const { services, fakes } = await openTestServices();
  await playEpisodes(services, [
    { id: 'a', title: 'First', chapters: CHAPTERS },
    { id: 'b', title: 'Second', isDownloaded: false },
    { id: 'c', title: 'Third' },
  ]);
  await renderApp(services, location);
  return { services, fakes };
}

it('skips 30 s from the mini-player above the tab bar', async () => {
  const { fakes } = await renderPlayer('/settings');

  await pressButton('Skip forward 30 seconds');

  expect(fakes.audioPlayer.positionS).toBe(30);
});

it('seeks to a chapter', async () => {
  const { fakes } = await renderPlayer();

  await pressButton(/Fuelling/);

  expect(fakes.audioPlayer.positionS).toBe(600);
});

it('changes the speed', async () => {
  const { fakes } = await renderPlayer();

  await pressControl('radio', '1.5×');

  expect(fakes.audioPlayer.rate).toBe(1.5);
});

it('reorders Up next with a button', async () => {
  const { services } = await renderPlayer();
  await pressButton(/Third/);

  await pressButton('Move up');

  expect(await getQueuedIds(services)).toEqual(['a', 'c', 'b']);
});

it('marks an episode that will be skipped offline', async () => {
  const { fakes } = await renderPlayer();

  await act(() => fakes.network.setState({ isOnline: false }));

  expect(screen.getByRole('button', { name: /Second/ })).toHaveTextContent(/skipped offline/);
});

it('resumes on Retry after a playback error', async () => {
  const { fakes } = await renderPlayer();
  await act(() => fakes.audioPlayer.endPlayback('failed'));

  await pressButton('Retry');

  expect(fakes.audioPlayer.isPlaying).toBe(true);
});

it('lets a screen reader move the position forward by 30 s', async () => {
  const { fakes } = await renderPlayer();
  const slider = await screen.findByRole('adjustable', { name: 'Playback position' });

  await fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  await waitFor(() => expect(fakes.audioPlayer.positionS).toBe(30));
});
