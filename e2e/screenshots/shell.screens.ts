import { expect, test } from './fixtures';

test('unknown link', async ({ app, captureScreen }) => {
  await app.launch('empty');
  await app.restart('/no-such-screen');
  await expect(app.getText('Off the map')).toBeVisible();
  await captureScreen('shell-not-found');
});
