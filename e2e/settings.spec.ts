import { expect, test } from './support/fixtures';

test('onboarding leads to Routes and is not shown again', async ({ app }) => {
  await app.launch('fresh');
  await app.pressButton('Get started');
  await app.pressButton('Allow location');
  await app.pressButton('Continue');
  await app.fillField('Birth year', '1990');
  await app.pressButton('Finish');
  await app.getText('No routes yet').waitFor();

  await app.restart();

  await expect(app.getText('No routes yet')).toBeVisible();
});

test('the light appearance applies at once', async ({ app }) => {
  await app.launch('empty');
  await app.openTab('Settings');

  await app.selectChip('Light');

  await expect(app.root.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', 'rgb(17, 17, 17)');
});
