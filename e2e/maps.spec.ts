import { readFileSync } from 'node:fs';
import { expect, test } from './support/fixtures';
import { dragAcross, importRoute } from './support/routes';

test('an imported map is drawn under a route after a restart', async ({ app }) => {
  await app.launch('empty');
  await app.openTab('Settings');
  await app.pressButton(/^Offline maps/);
  await app.pickFile(
    'Import a map',
    'gothenburg.osm.pbf',
    readFileSync('dev/maps/generated/gothenburg.osm.pbf'),
  );
  await app.getButton('Delete Gothenburg').waitFor();

  await app.restart();
  await importRoute(app);

  await expect(app.getText('© OpenStreetMap')).toBeVisible();
  await expect(app.root.getByTestId('map-grid')).toHaveCount(0);
});

test('Recentre returns a dragged map to the route', async ({ app, page }) => {
  await app.launch('empty');
  await importRoute(app);
  const map = app.root.getByRole('group', { name: 'Map of River loop' });
  const getStartX = async () => (await map.getByTestId('map-marker-start').boundingBox())!.x;
  const fittedX = await getStartX();
  await dragAcross(map, 0.2, 0.5);
  await expect.poll(getStartX).toBeGreaterThan(fittedX + 80);
  await page.mouse.up();

  await app.pressButton('Recentre');

  await expect.poll(getStartX).toBeCloseTo(fittedX, 0);
});
