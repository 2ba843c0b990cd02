import { expect, test } from './fixtures';

const TAB_NAMES = ['Run', 'Coach', 'Settings'] as const;
const SETTINGS_LINKS = { podcasts: /^Podcasts/, maps: /^Offline maps/ };

test('unknown link', async ({ app, captureScreen }) => {
  await app.launch('empty');
  await app.restart('/no-such-screen');
  await expect(app.getText('Off the map')).toBeVisible();
  await captureScreen('shell-not-found');
  for (const name of ['route', 'runs', 'podcasts']) {
    await app.restart(`/${name}/deleted`);
    await captureScreen(`shell-not-found-${name}`);
  }
  await app.restart('/coach/history');
  await captureScreen('coach-history-new-installation');
});

test.describe('storage faults', () => {
  test.use({ expectedConsolePattern: /failed with|Simulated disk/ });

  for (const [storage, state] of [
    ['Slow', 'loading'],
    ['Failing', 'error'],
  ]) {
    test(`${state} states`, async ({ app, devPanel, captureScreen }) => {
      await app.launch('demo');
      await app.getButton(/^Park loop,/).waitFor();
      await devPanel.selectOption('Storage', storage);
      await app.pressButton(/^Park loop,/);
      await captureScreen(`shell-${state}-route`);
      await app.pressButton('Back');
      for (const tabName of TAB_NAMES) {
        await app.openTab(tabName);
        await captureScreen(`shell-${state}-${tabName.toLowerCase()}`);
      }
      for (const [name, link] of Object.entries(SETTINGS_LINKS)) {
        await app.pressButton(link);
        await captureScreen(`shell-${state}-${name}`);
        await app.pressButton('Back');
      }
    });
  }

  test('database that fails to open', async ({ app, page, devPanel, captureScreen }) => {
    await app.launch('empty');
    await devPanel.selectOption('Storage', 'Failing');
    await page.reload();
    await app.getButton('Retry').waitFor();
    await captureScreen('shell-error-launch');
    await app.pressButton('Retry');
    await expect(app.getText('No routes yet')).toBeVisible();
  });
});
