import { addFeed, getEpisodeRow, openPodcasts, submitFeedAddress } from '../support/podcasts';
import { expect, test } from './fixtures';

test('first podcast', async ({ app, devPanel, captureScreen }) => {
  await app.launch('empty');
  await openPodcasts(app);
  await expect(app.getText('No podcasts yet')).toBeVisible();
  await captureScreen('podcasts-empty');

  await devPanel.selectOption('Feed requests', 'Web page');
  await app.pressButton('Add podcast');
  await submitFeedAddress(app, 'headtorch.example');
  await expect(app.getText(/That's a web page/)).toBeVisible();
  await captureScreen('podcasts-add-error');
  await app.pressButton('Close');
  await app.pressButton('Discard');

  await devPanel.selectOption('Feed requests', 'Succeed');
  await addFeed(app, 'daily.example');
  await expect(getEpisodeRow(app, 'Kilometre 5000')).toBeVisible();
  await captureScreen('podcasts-feed-importing');
  await app.selectChip('Downloaded');
  await expect(app.getText('Nothing downloaded')).toBeVisible();
  await captureScreen('podcasts-feed-no-downloads');
  await app.pressButton('Back');
  await app.pressButton(/^Downloads/);
  await expect(app.getText('No downloads yet')).toBeVisible();
  await captureScreen('podcasts-downloads-empty');
});

test('library, feed and downloads', async ({ app, devPanel, captureScreen }) => {
  await app.launch('demo');
  await openPodcasts(app);
  await app.pressButton(/The Long Run.*episodes/);
  await app.pressButton('Play: Pacing your first 50K');
  await captureScreen('podcasts-feed');
  await getEpisodeRow(app, 'Hills without the hurt').click();
  await captureScreen('podcasts-episode');
  await app.pressButton('Delete download');
  await app.pressButton('Close');

  await devPanel.selectOption('Downloads', 'Lose connection');
  await app.pressButton('Download: Eating on the move');
  await expect(getEpisodeRow(app, 'Eating on the move')).toContainText('Connection lost');
  await devPanel.selectOption('Downloads', 'Succeed');
  await devPanel.selectOption('Download speed', 'Slow');
  await app.pressButton('Download: Hills without the hurt');
  await expect(getEpisodeRow(app, 'Hills without the hurt')).toContainText(/\d{3} of/);
  await devPanel.selectOption('Download speed', 'Stalled');
  await captureScreen('podcasts-feed-downloading');

  await devPanel.selectOption('Network', 'Mobile data');
  await captureScreen('podcasts-feed-waiting-for-wifi');
  await devPanel.selectOption('Network', 'Offline');
  await app.pressButton('Refresh');
  await captureScreen('podcasts-feed-offline');
  await devPanel.selectOption('Network', 'Mobile data');
  await app.pressButton('Download: A winter of easy miles');
  await captureScreen('podcasts-mobile-data-question');
  await app.pressButton('Wait');
  await devPanel.selectOption('Network', 'Wi-Fi');
  await app.pressButton('About this podcast');
  await captureScreen('podcasts-about');
  await app.pressButton('Close');

  await app.pressButton('Back');
  await captureScreen('podcasts-library');
  await app.selectChip('Latest episodes');
  await captureScreen('podcasts-latest');
  await app.pressButton('Import and export');
  await captureScreen('podcasts-opml');
  await app.pressButton('Close');
  await app.pressButton(/^Downloads/);
  await captureScreen('podcasts-downloads');
  await app.pressButton('Back');
  await app.pickFile('Add file', 'Interval timer, eight times 400 metres with a very long name.mp3', 'ID3');
  await getEpisodeRow(app, 'Interval timer').click();
  await captureScreen('podcasts-audio-file');
});
