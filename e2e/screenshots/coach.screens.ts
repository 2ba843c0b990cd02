import { endRun, runDistance } from '../support/run';
import { expect, test } from './fixtures';

test('coach with six weeks of training', async ({ app, devPanel, captureScreen }) => {
  await app.launch('demo');
  await app.openTab('Coach');
  await expect(app.getText("Today's plan")).toBeVisible();
  await captureScreen('coach');
  await app.pressButton('Send to watch');
  await expect(app.getText(/handed to the share sheet/)).toBeVisible();
  await captureScreen('coach-sent-to-watch');
  await app.scrollToTop('Behind the plan');
  await captureScreen('coach-inputs');

  for (const input of ['HRV', 'Sleep', 'Resting', 'VO2', 'Runs']) {
    await app.pressButton(new RegExp(`^${input}.*:`));
    await expect(app.getText('How it counts')).toBeVisible();
    await captureScreen(`coach-trend-${input.toLowerCase()}`);
    await app.pressButton('Back');
  }

  await app.pressButton('History');
  await expect(app.getText('Morning readiness')).toBeVisible();
  await captureScreen('coach-history');
  await app.getButton(/Yesterday · Morning/i).click();
  await expect(app.getText('Plan for the day')).toBeVisible();
  await captureScreen('coach-past-message');
  await app.pressButton('See current');
  await expect(app.getText("Today's plan")).toBeVisible();
});

test('coach from Start to the post-run message', async ({ app, devPanel, captureScreen }) => {
  await app.launch('demo');
  await app.openTab('Coach');
  await app.pressButton('Start');
  await captureScreen('coach-start');
  await app.pressButton('Start free run');
  await runDistance(app, devPanel, 2);
  await endRun(app);
  await expect(app.getText('Recover well')).toBeVisible();
  await captureScreen('coach-celebration');
  await app.scrollToTop('Recover well');
  await captureScreen('coach-recovery-tips');
  await app.pressButton('Save');
  await expect(app.getText('After your run')).toBeVisible();
  await app.scrollToTop(/^\w+day \d+ \w+$/);
  await captureScreen('coach-post-run');
});

test('coach on a new installation', async ({ app, devPanel, captureScreen }) => {
  await app.launch('empty');
  await devPanel.selectOption('Health profile', 'Denied');
  await app.openTab('Coach');
  await expect(app.getText('Connect health data for personalized advice')).toBeVisible();
  await captureScreen('coach-no-health');
  await app.pressButton('Send to watch');
  await captureScreen('coach-watch-not-paired');
  await app.pressButton('Start');
  await captureScreen('coach-start-no-routes');
  await app.pressButton('Close');
  await app.scrollToTop('Behind the plan');
  await captureScreen('coach-inputs-missing');
  await app.pressButton(/^Sleep:/);
  await expect(app.getText('No recent readings')).toBeVisible();
  await captureScreen('coach-trend-empty');

  await devPanel.selectOption('Health profile', 'Tired');
  await app.restart('/coach/message/unknown');
  await expect(app.getText('Message not found')).toBeVisible();
  await captureScreen('coach-message-not-found');
  await app.pressButton("See today's plan");
  await expect(app.getText(/^Health data is connected/)).toBeVisible();
  await captureScreen('coach-health-connected');
  await devPanel.pressButton('Next morning');
  await expect(app.getText('Day off')).toBeVisible();
  await captureScreen('coach-rest');
});
