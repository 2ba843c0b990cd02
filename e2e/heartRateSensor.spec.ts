import { expect, test } from './support/fixtures';

test('a paired heart-rate sensor connects again after a restart', async ({ app }) => {
  await app.launch('empty');
  await app.openTab('Settings');
  await app.pressButton(/^Heart-rate sensor/);
  await app.pressButton('Allow Bluetooth');
  await app.pressButton(/^Polar H10/);
  await expect(app.getText('Connected')).toBeVisible();

  await app.restart('/heart-rate-sensor');

  await expect(app.root.getByRole('group', { name: /^1\d\d bpm$/ })).toBeVisible();
});
