import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';
import {
  addFeed,
  downloadEpisode,
  getEpisodeRow,
  openPodcasts,
  SAMPLE_EPISODE_TITLE,
} from './support/podcasts';
import { importRoute } from './support/routes';

async function readPlaybackPositionS(app: AppDriver) {
  const slider = app.root.getByRole('slider', { name: 'Playback position' });
  return Number(await slider.getAttribute('aria-valuenow'));
}

test('plays a download offline through a turn cue and resumes it after a restart', async ({
  app,
  devPanel,
  page,
}) => {
  await app.launch('empty');
  await openPodcasts(app);
  await addFeed(app);
  await downloadEpisode(app, SAMPLE_EPISODE_TITLE);
  await devPanel.selectOption('Network', 'Offline');
  await page.route('**/episode.mp3*', (route) => route.abort());
  await getEpisodeRow(app, SAMPLE_EPISODE_TITLE).click();
  await app.pressButton('Add to Up next');
  await app.pressButton('Close');
  await app.pressButton('Back');
  await app.pressButton('Back');

  await app.openTab('Routes');
  await importRoute(app, {
    offsets: [
      [0, 0],
      [0, 130],
      [2000, 130],
    ],
  });
  await devPanel.selectOption('Movement', 'Standing');
  await app.pressButton('Start run');
  await app.pressButton('Play podcast');
  await app.pressButton('Skip forward 30 seconds');
  await devPanel.selectOption('Movement', 'Along the route');
  await expect(devPanel.spokenCues).toContainText(/turn right/i, { timeout: 60_000 });

  await app.pressButton(/^Open player/);
  const positionAtCueS = await readPlaybackPositionS(app);
  await expect.poll(() => readPlaybackPositionS(app)).toBeGreaterThan(Math.max(30, positionAtCueS) + 1);
  await app.pressButton('Pause podcast');
  await expect(app.getButton('Play podcast')).toBeVisible();
  const pausedPositionS = await readPlaybackPositionS(app);
  await app.pressButton('Back');

  await app.restart();
  await expect(app.getButton('End')).toBeVisible();
  await app.pressButton(/^Open player/);
  expect(Math.abs((await readPlaybackPositionS(app)) - pausedPositionS)).toBeLessThanOrEqual(1);
  await app.pressButton('Play podcast');
  await expect.poll(() => readPlaybackPositionS(app)).toBeGreaterThan(pausedPositionS + 1);
});

test('streams an episode that is not downloaded', async ({ app }) => {
  await app.launch('empty');
  await openPodcasts(app);
  await addFeed(app);

  await app.pressButton(`Play: ${SAMPLE_EPISODE_TITLE}`);
  await app.pressButton(/^Open player/);

  await expect.poll(() => readPlaybackPositionS(app)).toBeGreaterThan(1);
});

test('finishes a download that was queued offline before a restart', async ({ app, devPanel }) => {
  await app.launch('empty');
  await openPodcasts(app);
  await addFeed(app);
  await devPanel.selectOption('Network', 'Offline');
  await app.pressButton(`Download: ${SAMPLE_EPISODE_TITLE}`);
  await expect(getEpisodeRow(app, SAMPLE_EPISODE_TITLE)).toContainText('Waiting for a connection');
  await app.restart('/podcasts/downloads');

  await devPanel.selectOption('Network', 'Wi-Fi');

  await expect(getEpisodeRow(app, SAMPLE_EPISODE_TITLE)).toContainText('Downloaded');
});

test('shows the newest episodes of a 5,000-episode feed in a virtualized list', async ({ app }) => {
  await app.launch('empty');
  await openPodcasts(app);

  await addFeed(app, 'daily.example');

  await expect(getEpisodeRow(app, 'Kilometre 5000')).toBeVisible();
  await expect(app.getText(/^5,000 episodes/)).toBeVisible({ timeout: 90_000 });
  expect(await app.getText(/^Kilometre \d+$/).count()).toBeLessThan(30);
});
