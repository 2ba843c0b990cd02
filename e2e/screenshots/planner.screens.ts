import { openPlanner } from '../support/planner';
import { expect, test } from './fixtures';

test('planner', async ({ app, devPanel, captureScreen }) => {
  await app.launch('demo');
  const planner = await openPlanner(app);
  await expect(app.getText(/© OpenStreetMap/)).toBeVisible();
  await captureScreen('planner-empty');

  await planner.tapMap([100, -110]);
  await app.pressButton('Save');
  await captureScreen('planner-too-few-points');

  await planner.tapMap([-50, -100], [-130, 60], [0, 110]);
  await planner.readDistanceKm();
  await captureScreen('planner-route');

  await app.pressButton('Waypoint 2');
  await captureScreen('planner-waypoint');
  await app.pressButton('Done');

  await devPanel.selectOption('Network', 'Offline');
  await planner.tapMap([80, 20]);
  await captureScreen('planner-offline');
  await devPanel.selectOption('Network', 'Wi-Fi');

  await app.pressButton('Route tools');
  await captureScreen('planner-tools');
  await app.pressButton(/^Snap dashed segments/);
  await app.pressButton('Close loop');

  await app.pressButton('Save');
  await app.pressButton('Save route');
  await captureScreen('planner-save');
  await app.pressButton('Close');

  await app.pressButton('Close planner');
  await captureScreen('planner-leave');
  await app.pressButton('Stay');

  await planner.searchPlaces('');
  await captureScreen('planner-search-empty');
  await app.fillField('Search trails and towns', 'zzzz');
  await expect(app.getText('No places found')).toBeVisible();
  await captureScreen('planner-search-no-results');
  await app.fillField('Search trails and towns', 'bo');
  await expect(app.getButton(/^Bohusleden/).first()).toBeVisible();
  await captureScreen('planner-search-results');

  await app.pressButton(/^Borås/);
  await expect(app.getText('Add an offline map to snap here')).toBeVisible();
  await captureScreen('planner-no-map');

  await app.restart('/planner?routeId=deleted');
  await expect(app.getText("Can't edit this route")).toBeVisible();
  await captureScreen('planner-deleted-route');
});
