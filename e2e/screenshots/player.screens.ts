import { openFilledPlayer } from '../support/player';
import { test } from './fixtures';

test('player', async ({ app, captureScreen }) => {
  await openFilledPlayer(app);
  await captureScreen('player');
  await app.scrollToTop('Chapters');
  await captureScreen('player-up-next');
  await app.pressButton(/^Hills without the hurt/);
  await captureScreen('player-episode-actions');
  await app.pressButton('Close');
  await app.pressButton('Stop and clear queue');
  await app.pressButton('Clear');
  await captureScreen('player-empty');
});
