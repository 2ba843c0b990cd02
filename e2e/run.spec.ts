import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { importRoute } from './support/routes';
import { endRun, getCueCard, readRunDistance, runDistance, waitForCue } from './support/run';

/** Starts a route of 900 m with a right turn at 300 m and a left turn at 600 m. */
async function startImportedRoute(app: AppDriver) {
  await importRoute(app);
  await app.pressButton('Start run');
  await app.getButton('Pause').waitFor();
}

test.beforeEach(({ app }) => app.launch('empty'));

test('acceptance 5: a saved route is guided aloud and measured while offline', async ({ app, devPanel }) => {
  await devPanel.selectOption('Network', 'Offline');
  await startImportedRoute(app);

  await devPanel.selectOption('Time scale', '20×');

  await waitForCue(app, 'Route complete');
  await expect(app.getText('Offline')).toBeVisible();
  await expect(devPanel.spokenCues).toContainText(/turn right/i);
  await expect(devPanel.spokenCues).toContainText(/turn left/i);
  await expect.poll(() => readRunDistance(app)).toBeCloseTo(0.9, 1);
});

test('acceptance 6: staying 60 m from the line announces "Off route"', async ({ app, devPanel }) => {
  await startImportedRoute(app);
  await runDistance(app, devPanel, 0.05);

  await devPanel.selectOption('Position', '60 m off the route');
  await devPanel.selectOption('Time scale', '20×');

  await waitForCue(app, /Off route.*Route is 60 m/);
  await expect(devPanel.spokenCues).toContainText('Off route');
  await expect(app.root.getByTestId('map-line-guide')).toBeAttached();
});

test('acceptance 7: the summary lists a water bookmark at the position of the tap', async ({
  app,
  devPanel,
}) => {
  await startImportedRoute(app);
  await runDistance(app, devPanel, 0.2);
  await devPanel.selectOption('Movement', 'Standing');
  const bookmarkDistance = await readRunDistance(app);

  await app.pressButton('Bookmark');
  await app.selectChip('Water');
  await app.pressButton('Save bookmark');
  await app.getButton('Pause').waitFor();
  await devPanel.selectOption('Movement', 'Along the route');
  await runDistance(app, devPanel, bookmarkDistance + 0.2);
  await endRun(app);

  const rowLabel = await app.getButton(/^Water, [\d.]+ km$/).getAttribute('aria-label');
  const listedDistance = Number(rowLabel?.match(/[\d.]+/)?.[0]);
  expect(Math.abs(listedDistance - bookmarkDistance)).toBeLessThan(0.1);
});

test('a run continues with its progress after the app is killed', async ({ app, devPanel }) => {
  await startImportedRoute(app);
  await runDistance(app, devPanel, 0.42);
  await devPanel.selectOption('Movement', 'Standing');
  const distanceBeforeRestart = await readRunDistance(app);

  await app.restart();

  // At most 30 s are lost, which is 0.1 km at this pace.
  expect(await readRunDistance(app)).toBeGreaterThanOrEqual(distanceBeforeRestart - 0.11);
  await devPanel.selectOption('Movement', 'Along the route');
  await devPanel.selectOption('Time scale', '20×');
  await waitForCue(app, 'Route complete');
  await expect(devPanel.spokenCues).not.toContainText(/turn right/i);
});

test('running against the route offers Reverse, which guides to the start', async ({ app, devPanel }) => {
  await startImportedRoute(app);
  await runDistance(app, devPanel, 0.25);
  await devPanel.selectOption('Movement', 'Against the route');
  await devPanel.selectOption('Time scale', '4×');
  await waitForCue(app, 'Wrong way');

  await app.pressButton('Reverse');

  await expect(getCueCard(app)).not.toContainText('Wrong way');
  await devPanel.selectOption('Time scale', '20×');
  await waitForCue(app, 'Route complete');
});

test('the notification pauses a run while the app is in the background', async ({ app, devPanel }) => {
  await startImportedRoute(app);
  await devPanel.selectOption('App state', 'Background');

  await devPanel.pressButton('Pause');
  await devPanel.selectOption('App state', 'Foreground');

  await expect(app.getButton('Resume')).toBeVisible();
});

test('denied location blocks Run with a button to the system settings', async ({ app, devPanel }) => {
  await devPanel.selectOption('Location', 'Denied');
  await app.openTab('Run');

  await app.pressButton('Open settings');

  await expect(devPanel.deviceEvents).toContainText('Opened the system settings');
  await expect(app.getButton('Start free run')).toBeHidden();
});
