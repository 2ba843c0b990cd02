import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { parseLine } from '../factories/planner';
import { openPlanner, openPlannerServices } from '../openPlanner';
import { renderApp } from '../renderApp';
import { fillField, pressButton } from '../userActions';

async function saveRoute(name: string) {
  await pressButton('Save');
  await fillField('Route name', name);
  await pressButton('Save route');
}

it('saves the route under its trimmed name', async () => {
  const { services, tapMap } = await openPlanner();
  await tapMap('0,0 0,1000');

  await saveRoute('  River loop ');

  await screen.findByRole('button', { name: /^River loop/ });
  expect(await services.routes.listRoutes()).toMatchObject([{ name: 'River loop', source: 'planned' }]);
});

it('explains that one point is not a route', async () => {
  const { tapMap } = await openPlanner();
  await tapMap('0,0');

  await pressButton('Save');

  expect(screen.getByText('Add at least 2 points to save a route')).toBeVisible();
});

it.each(['   ', 'x'.repeat(61)])('refuses the name "%s" inline', async (name) => {
  const { services, tapMap } = await openPlanner();
  await tapMap('0,0 0,1000');

  await saveRoute(name);

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(await services.routes.listRoutes()).toEqual([]);
});

it('keeps the plan and its name when saving fails', async () => {
  const { services, tapMap, getWaypoints } = await openPlanner();
  jest.spyOn(services.routes, 'createRoute').mockRejectedValue(new Error('database or disk is full'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await tapMap('0,0 0,1000');

  await saveRoute('River loop');

  expect(await screen.findByText(/^Couldn't save the route/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('River loop')).toBeOnTheScreen();
  expect(getWaypoints()).toBe('0,0 0,1000');
});

it('replaces a planned route that is edited again', async () => {
  const context = await openPlannerServices();
  const points = parseLine('0,0 0,1000');
  const { id } = await context.services.routes.createRoute({
    name: 'Short',
    source: 'planned',
    points,
    waypointIndexes: [0, 1],
  });
  const { services, tapMap } = await openPlanner(context, id);

  await tapMap('500,1000');
  await saveRoute('Longer');

  await screen.findByText('Route saved');
  expect(await services.routes.listRoutes()).toMatchObject([
    { id, name: 'Longer', distanceM: expect.closeTo(1500, 0) },
  ]);
});

it('does not edit an imported route', async () => {
  const { services } = await openPlannerServices();
  const { id } = await services.routes.createRoute({
    name: 'Race',
    source: 'gpx',
    points: parseLine('0,0 0,1000'),
  });

  await renderApp(services, `/planner?routeId=${id}`);

  expect(await screen.findByText('An imported route keeps the line of its GPX file.')).toBeVisible();
});

it('keeps the plan when the runner cancels going back', async () => {
  const { tapMap } = await openPlanner();
  await tapMap('0,0 0,1000');

  await act(() => router.back());
  await pressButton('Stay');

  expect(screen.getByText('2 waypoints')).toBeVisible();
});

it('leaves when the runner discards the plan', async () => {
  const { tapMap } = await openPlanner();
  await tapMap('0,0 0,1000');

  await pressButton('Close planner');
  await pressButton('Discard');

  expect(await screen.findByText('No routes yet')).toBeVisible();
});

it('leaves an empty plan without asking', async () => {
  await openPlanner();

  await pressButton('Close planner');

  expect(await screen.findByText('No routes yet')).toBeVisible();
});
