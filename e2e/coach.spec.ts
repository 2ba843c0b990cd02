import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { endRun, runDistance, startFreeRun } from './support/run';

function getAdvice(app: AppDriver) {
  return app.root.getByRole('article', { name: "Today's advice" });
}

// Every test starts at 07:00, so that none crosses midnight.
test.beforeEach(async ({ app, devPanel }) => {
  await app.launch('empty');
  await devPanel.pressButton('Next morning');
});

test('acceptance 8: a saved run is celebrated with tips and becomes a post-run message', async ({
  app,
  devPanel,
}) => {
  await startFreeRun(app);
  await runDistance(app, devPanel, 0.5);
  await endRun(app);
  await expect(app.getText('First run done!')).toBeVisible();
  const tips = app.root.getByRole('list', { name: 'Recover well' }).getByRole('listitem');
  expect([2, 3, 4]).toContain(await tips.count());

  await app.pressButton('Save');
  await app.openTab('Coach');

  await expect(getAdvice(app)).toContainText('After your run');
  await expect(getAdvice(app)).toContainText('First run done!');
});

test('acceptance 9: the message is identical when the app is reopened 2 h later', async ({
  app,
  devPanel,
}) => {
  await app.openTab('Coach');
  const morningText = await getAdvice(app).textContent();

  await devPanel.selectOption('Health profile', 'Tired');
  await devPanel.pressButton('+2 hours');
  await app.restart('/coach');

  await expect(getAdvice(app)).toHaveText(morningText!);
});

test("acceptance 10: after midnight the message is today's", async ({ app, devPanel }) => {
  await app.openTab('Coach');
  const headline = getAdvice(app).getByRole('heading').first();
  const yesterdaysHeadline = await headline.innerText();
  await app.openTab('Routes');

  await devPanel.pressButton('Next morning');
  await app.openTab('Coach');

  const todaysHeadline = await headline.innerText();
  expect(todaysHeadline).not.toBe(yesterdaysHeadline);
  await app.pressButton('History');
  await expect(app.getButton(/Today · Morning/i)).toContainText(todaysHeadline);
  await expect(app.getButton(/Yesterday · Morning/i)).toContainText(yesterdaysHeadline);
});

test('acceptance 11: a readiness of 30 gives Rest', async ({ app, devPanel }) => {
  await devPanel.selectOption('Health profile', 'Tired');

  await app.openTab('Coach');

  await expect(app.root.getByRole('img', { name: /^Readiness 30 / })).toBeVisible();
  await expect(app.root.getByRole('heading', { name: 'Rest', exact: true })).toBeVisible();
});

test('acceptance 12: denied health access gives a fallback plan and the connect prompt', async ({
  app,
  devPanel,
}) => {
  await devPanel.selectOption('Health profile', 'Denied');

  await app.openTab('Coach');

  await expect(app.getText('Connect health data for personalized advice')).toBeVisible();
  await expect(app.root.getByRole('heading', { name: 'Easy run', exact: true })).toBeVisible();
});

test('hands the workout to the watch once one is chosen', async ({ app }) => {
  await app.openTab('Coach');
  await app.pressButton('Send to watch');
  await app.pressButton('Choose watch');
  await app.root.getByRole('radio', { name: /Garmin/ }).click();
  await app.pressButton('Back');

  await app.pressButton('Send to watch');

  await expect(app.getText(/Copy it over USB/)).toBeVisible();
});
