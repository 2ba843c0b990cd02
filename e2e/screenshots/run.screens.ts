import { endRun, runDistance, startDemoRoute, startFreeRun, waitForCue } from '../support/run';
import { expect, test } from './fixtures';

test('guidance states', async ({ app, devPanel, captureScreen }) => {
  test.slow();

  /** Sets a dev panel control, fast-forwards until the cue card shows `text`, and captures the screen. */
  async function captureCue(name: string, [label, option]: [string, string], text: string | RegExp) {
    await devPanel.selectOption(label, option);
    await devPanel.selectOption('Time scale', '20×');
    await waitForCue(app, text);
    await devPanel.selectOption('Time scale', '1×');
    await captureScreen(name);
  }

  await app.launch('demo');
  await devPanel.selectOption('GPS signal', 'Lost');
  await devPanel.selectOption('Position', '60 m off the route');
  await startDemoRoute(app, 'Park loop');
  await captureScreen('run-waiting-for-gps');

  await devPanel.selectOption('GPS signal', 'Good');
  await waitForCue(app, 'Head to the route');
  await captureScreen('run-approach');

  await devPanel.selectOption('Position', 'On the route');
  await runDistance(app, devPanel, 0.4);
  await captureScreen('run-turn');
  await app.pressButton('Bookmark');
  await app.pressButton('Save bookmark');
  await app.getButton('Pause').waitFor();
  await expect(app.getText('Water bookmark added')).toBeHidden();

  await app.pressButton('Show elevation profile');
  await captureScreen('run-elevation');
  await app.pressButton('Show map');

  await devPanel.selectOption('Network', 'Offline');
  await captureCue('run-off-route', ['Position', '60 m off the route'], 'Off route');
  await devPanel.selectOption('Network', 'Wi-Fi');
  await app.pressButton('Show north up');
  await captureCue('run-north-up', ['Position', 'On the route'], /Turn|Slight|Hairpin/);
  await captureCue('run-wrong-way', ['Movement', 'Against the route'], 'Wrong way');
  await devPanel.selectOption('Movement', 'Along the route');
  await captureCue('run-weak-signal', ['GPS signal', 'Weak'], 'GPS signal');
  await captureCue('run-signal-lost', ['GPS signal', 'Lost'], 'GPS signal lost');

  await devPanel.selectOption('GPS signal', 'Good');
  await devPanel.selectOption('Time scale', '60×');
  await waitForCue(app, 'Route complete');
  await devPanel.selectOption('Time scale', '1×');
  await captureScreen('run-arrived');

  await endRun(app);
  await expect(app.getText('Run complete')).toBeVisible();
  await app.page.waitForTimeout(800);
  await captureScreen('run-summary');
  await app.scrollToTop('Session type');
  await captureScreen('run-summary-details');
  await app.pressButton('Discard');
  await captureScreen('run-summary-discard');
});

test('free run', async ({ app, devPanel, captureScreen }) => {
  await app.launch('empty');
  await devPanel.selectOption('GPS signal', 'Lost');
  await app.openTab('Run');
  await captureScreen('run-tab-empty');
  for (const access of ['Not asked', 'Denied', 'Approximate', 'Services off']) {
    await devPanel.selectOption('Location', access);
    await captureScreen(`run-tab-location-${access.toLowerCase().replace(' ', '-')}`);
  }

  await devPanel.selectOption('Location', 'Granted');
  await startFreeRun(app);
  await app.pressButton('Bookmark');
  await captureScreen('run-bookmark-waiting-for-gps');

  await devPanel.selectOption('GPS signal', 'Good');
  await devPanel.selectOption('Battery level', '15%');
  await runDistance(app, devPanel, 0.45);
  await captureScreen('run-battery-warning');
  await app.pressButton('Use saver');

  await app.pressButton('Bookmark');
  await captureScreen('run-bookmark');
  await app.pressButton('Close');
  await app.pressButton('Run options');
  await captureScreen('run-options');
  await app.pressButton('Close');
  await app.pressButton('Minimise');
  await captureScreen('run-banner');
  await app.pressButton(/Return to the run/);
  await app.pressButton('Pause');
  await captureScreen('run-paused');
  await app.pressButton('End');
  await captureScreen('run-end-confirmation');
});

test('history', async ({ app, captureScreen }) => {
  await app.launch('demo');
  await app.openTab('Run');
  await expect(app.getText('GPS ready')).toBeVisible();
  await expect(app.getText('© OpenStreetMap')).toBeVisible();
  await captureScreen('run-tab');
  await app.scrollToTop('This week');
  await captureScreen('run-tab-history');

  await app
    .getButton(/ km in /)
    .first()
    .click();
  await expect(app.getText('Splits')).toBeVisible();
  await expect(app.getText('© OpenStreetMap')).toBeVisible();
  await captureScreen('run-saved');
  await app.scrollToTop('Heart rate');
  await app.root.getByRole('slider', { name: 'Heart rate chart' }).hover();
  await app.page.mouse.down();
  await captureScreen('run-saved-splits');
  await app.page.mouse.up();
  await app.pressButton('Back');

  await startFreeRun(app);
  await endRun(app);
  await expect(app.getText('Started by accident?')).toBeVisible();
  await captureScreen('run-summary-short');
});

test('workout with a podcast, in miles', async ({ app, devPanel, captureScreen }) => {
  await app.launch('demo');
  await app.openTab('Settings');
  await app.selectChip('Miles');
  await app.openTab('Coach');
  await app.pressButton('Start');
  await app.pressButton(/^Ridge and lakes/);
  await app.pressButton('Run options');
  await app.pressButton('Podcasts');
  await app.pressButton(/The Long Run.*episodes/);
  await app.pressButton('Play: Pacing your first 50K');
  await captureScreen('run-banner-over-podcasts');

  await app.pressButton(/Return to the run/);
  await runDistance(app, devPanel, 0.5);
  await captureScreen('run-workout');
  await devPanel.selectOption('Battery level', '15%');
  await runDistance(app, devPanel, 1);
  await captureScreen('run-workout-battery-warning');
  await app.pressButton('Dismiss battery warning');
  await app.pressButton('Show elevation profile');
  await captureScreen('run-workout-elevation');
});

test('far from the route', async ({ app, devPanel, captureScreen }) => {
  await app.launch('demo');
  await devPanel.selectOption('Position', '300 m off the route');
  await startDemoRoute(app, 'Park loop');
  await waitForCue(app, 'Head to the route');
  await captureScreen('run-approach-far');
  await app.pressButton('Minimise');
  await captureScreen('route-detail-during-run');
});
