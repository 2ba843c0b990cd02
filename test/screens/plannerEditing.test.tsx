import { act, screen, waitFor } from '@testing-library/react-native';
import { importTestMap } from '../factories/maps';
import { createPoint, parseLine } from '../factories/planner';
import { openPlanner, openPlannerServices } from '../openPlanner';
import { pressButton, pressControl } from '../userActions';

it('shows the distance and the estimated time', async () => {
  const { tapMap } = await openPlanner();

  await tapMap('0,0 0,1000 1000,1000');

  expect(screen.getByText('2.0 km')).toBeVisible();
  expect(screen.getByText('About 12 min at 6:00 /km')).toBeVisible();
});

it('moves a dragged waypoint', async () => {
  const { fakes, tapMap, getWaypoints } = await openPlanner();
  await tapMap('0,0 0,1000');

  await act(() => fakes.mapView.dragMarker('1', createPoint(500, 0)));

  expect(getWaypoints()).toBe('0,0 500,0');
});

it('inserts a waypoint where the line is tapped', async () => {
  const { tapMap, getWaypoints } = await openPlanner();

  await tapMap('0,0 0,1000 20,400');

  expect(getWaypoints()).toBe('0,0 0,400 0,1000');
});

it('adds a waypoint at the crosshair with a button', async () => {
  const { getWaypoints } = await openPlanner();

  await pressButton('Add waypoint at map centre');

  expect(getWaypoints()).toBe('0,0');
});

it.each([
  ['Delete waypoint', '200,1000'],
  ['Insert after', '200,0 200,500 200,1000'],
  ['Move', '0,0 200,1000'],
])('applies %s to the selected waypoint', async (buttonName, expectedWaypoints) => {
  const { fakes, tapMap, getWaypoints } = await openPlanner();
  await tapMap('200,0 200,1000');
  await act(() => fakes.mapView.pressMarker('0'));

  await pressButton(buttonName);

  expect(getWaypoints()).toBe(expectedWaypoints);
});

it('steps through the waypoints with buttons', async () => {
  const { tapMap } = await openPlanner();
  await tapMap('0,0 0,300 400,300');

  await pressButton('Route tools');
  await pressButton(/^Edit waypoints/);
  await pressButton('Previous waypoint');

  expect(screen.getByText('3/3')).toBeVisible();
});

it('closes a loop once', async () => {
  const { tapMap } = await openPlanner();
  await tapMap('0,0 0,300 400,300');

  await pressButton('Close loop');

  expect(screen.getByText('1.2 km')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Close loop' })).toBeDisabled();
});

it('brings a cleared route back with Undo', async () => {
  const { tapMap, getWaypoints } = await openPlanner();
  await tapMap('0,0 0,1000');
  await pressButton('Route tools');
  await pressButton(/^Clear route/);
  expect(getWaypoints()).toBe('');

  await pressButton('Undo');

  expect(getWaypoints()).toBe('0,0 0,1000');
});

it('snaps new segments, and keeps earlier straight ones, once the switch is on', async () => {
  const context = await openPlannerServices();
  await importTestMap(context.services, [
    { points: parseLine('0,0 0,600 800,600'), tags: { highway: 'path' } },
  ]);
  const { fakes, tapMap } = await openPlanner(context);
  await tapMap('0,0 0,300');

  await pressControl('switch', 'Snap to paths');
  await tapMap('800,600');

  await waitFor(() => expect(fakes.mapView.lines.map(({ kind }) => kind)).toEqual(['straight', 'route']));
});

it('leads to Offline maps where no map covers the area', async () => {
  await openPlanner();
  await pressControl('switch', 'Snap to paths');

  await pressButton('Add an offline map to snap here');

  expect(await screen.findByRole('heading', { name: 'Offline maps' })).toBeVisible();
});
