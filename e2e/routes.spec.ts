import { readFile } from 'node:fs/promises';
import { createWaypoint } from '@test/factories/routes';
import { expect, test } from './support/fixtures';
import { dragAcross, importRoute, pickRouteFile } from './support/routes';

test('acceptance 1: a fresh install shows "No routes yet" with Plan and Import', async ({ app }) => {
  await app.launch('fresh');

  await app.pressButton('Get started');
  await app.pressButton('Continue');
  await app.fillField('Birth year', '1990');
  await app.pressButton('Finish');

  await expect(app.getText('No routes yet')).toBeVisible();
  await expect(app.getButton('Plan')).toBeVisible();
  await expect(app.getButton('Import')).toBeVisible();
});

test('acceptance 3: a track with 2 waypoints becomes a route with 2 bookmarks', async ({ app }) => {
  await app.launch('empty');
  const waypoints = [
    createWaypoint({ note: 'Tap' }),
    createWaypoint({ type: 'scenic', note: 'Harbour view' }),
  ];

  await pickRouteFile(app, { waypoints });
  await expect(app.root.getByLabel('4 points')).toBeVisible();
  await app.pressButton('Save route');

  await expect(app.getText('2 bookmarks')).toBeVisible();
  await app.scrollToTop('2 bookmarks');
  await expect(app.getButton(/^Water.*Tap$/)).toBeVisible();
  await expect(app.getButton(/^Scenic.*Harbour view$/)).toBeVisible();
});

test('acceptance 4: a text file renamed to .gpx is rejected and nothing is saved', async ({ app }) => {
  await app.launch('empty');

  await app.pickFile('Import', 'notes.gpx', 'Buy oats and bananas');

  await expect(app.getText("File isn't valid GPX")).toBeVisible();
  await app.restart();
  await expect(app.getText('No routes yet')).toBeVisible();
});

test('swiping a route deletes it after confirmation', async ({ app, page }) => {
  await app.launch('empty');
  await importRoute(app);
  await app.pressButton('Back');

  await dragAcross(app.getButton(/^River loop/), 0.7, 0.2);
  await page.mouse.up();
  await app.pressButton('Delete');

  await expect(app.getText('No routes yet')).toBeVisible();
});

test('scrubbing the elevation chart moves a marker on the map', async ({ app, page }) => {
  await app.launch('demo');
  await app.pressButton(/^Park loop/);
  const chart = app.root.getByLabel('Elevation profile');
  const marker = app.root.getByTestId('map-marker-cursor');
  await dragAcross(chart, 0.1, 0.3);
  const earlierBox = await marker.boundingBox();
  await page.mouse.up();

  await dragAcross(chart, 0.3, 0.6);

  await expect(marker).toBeVisible();
  expect(await marker.boundingBox()).not.toEqual(earlierBox);
});

test('an exported route imports again under the same name', async ({ app, page }) => {
  const name = 'Up & <down> 🏃';
  await app.launch('empty');
  await importRoute(app, { name });
  const download = page.waitForEvent('download');
  await app.pressButton('Export GPX');
  const gpx = await readFile(await (await download).path());
  await app.pressButton('Back');

  await app.pickFile('Import', 'exported.gpx', gpx);

  await expect(app.root.getByLabel('Route name')).toHaveValue(name);
});
