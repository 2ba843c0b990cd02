import { expect, test } from './support/fixtures';
import { openPlanner } from './support/planner';

test('acceptance 2: three points 1 km apart are saved as a 2 km route', async ({ app }) => {
  await app.launch('empty');
  const planner = await openPlanner(app);

  await planner.tapMap([-120, 100], [-120, -96], [76, -96]);
  await planner.saveRoute('River loop');

  await expect(app.getButton(/^River loop.*2\.0 km/)).toBeVisible();
});

test('dragging a waypoint changes the distance', async ({ app }) => {
  await app.launch('empty');
  const planner = await openPlanner(app);
  await planner.tapMap([-100, 100], [-100, 0]);

  await planner.dragWaypoint(2, [-100, -100]);

  await expect.poll(() => planner.readDistanceKm()).toBe(1);
});

test('Undo removes the last waypoint', async ({ app }) => {
  await app.launch('empty');
  const planner = await openPlanner(app);
  await planner.tapMap([-100, 100], [-100, 0], [0, -100]);

  await app.pressButton('Undo');

  await expect(app.getButton('Waypoint 3')).toBeHidden();
  expect(await planner.readDistanceKm()).toBe(0.5);
});

test('a tapped waypoint can be deleted', async ({ app }) => {
  await app.launch('empty');
  const planner = await openPlanner(app);
  await planner.tapMap([-100, 100], [60, 0], [-100, -100]);

  await app.pressButton('Waypoint 2');
  await app.pressButton('Delete waypoint');

  expect(await planner.readDistanceKm()).toBe(1);
});

test('a segment follows the paths of the offline map', async ({ app }) => {
  await app.launch('demo');
  const planner = await openPlanner(app);

  await planner.tapMap([-60, 100], [-60, -96]);

  expect(await planner.readDistanceKm()).toBeGreaterThan(1);
  await expect(planner.snappedLines).toHaveCount(1);
  await expect(planner.dashedLines).toHaveCount(0);
});

for (const [control, option] of [
  ['Network', 'Offline'],
  ['Path snapper', 'Slow'],
  ['Path snapper', 'Refusing'],
]) {
  test(`a segment stays straight with ${control} set to ${option}`, async ({ app, devPanel }) => {
    await app.launch('demo');
    await devPanel.selectOption(control, option);
    const planner = await openPlanner(app);

    await planner.tapMap([-60, 100], [-60, -96]);

    expect(await planner.readDistanceKm()).toBe(1);
    await expect(planner.dashedLines).toHaveCount(1);
  });
}

test('choosing a town from the bundled index moves the map there', async ({ app }) => {
  await app.launch('empty');
  const planner = await openPlanner(app);
  await planner.searchPlaces('TROMSO');

  await app.pressButton(/^Tromsø, .*Norway$/);

  await planner.searchPlaces('tromso');
  await expect(app.getButton(/^Tromsø, 0\.0 km/)).toBeVisible();
});

test('search is disabled offline', async ({ app, devPanel }) => {
  await app.launch('empty');
  await openPlanner(app);

  await devPanel.selectOption('Network', 'Offline');

  await expect(app.getButton('Search needs a connection')).toBeDisabled();
});

test('leaving with unsaved work asks first', async ({ app }) => {
  await app.launch('empty');
  const planner = await openPlanner(app);
  await planner.tapMap([-100, 100]);

  await app.pressButton('Close planner');
  await app.pressButton('Discard');

  await expect(app.getText('No routes yet')).toBeVisible();
});

test('a planned route can be edited again', async ({ app }) => {
  await app.launch('empty');
  const planner = await openPlanner(app);
  await planner.tapMap([-60, 100], [-60, -96]);
  await planner.saveRoute('One way');

  await app.pressButton('Actions for One way');
  await app.pressButton(/^Edit/);
  await app.pressButton('Route tools');
  await app.pressButton(/^Out and back/);
  await planner.saveRoute('There and back');

  await expect(app.getButton(/^There and back.*2\.0 km/)).toBeVisible();
  await expect(app.getButton(/^One way/)).toBeHidden();
});
