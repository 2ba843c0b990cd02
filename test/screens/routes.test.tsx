import { screen } from '@testing-library/react-native';
import { insertRun } from '@/database/repositories/runs';
import { createNewRoute } from '../factories/routes';
import { createRun } from '../factories/runs';
import { openTestServices } from '../openTestServices';
import { renderApp } from '../renderApp';
import { fillField, pressButton } from '../userActions';

async function renderRoutes(names: string[]) {
  const { services, fakes } = await openTestServices();
  for (const name of names) await services.routes.createRoute(createNewRoute({ name }));
  await renderApp(services);
  return { services, fakes };
}

async function renameRoute(currentName: string, newName: string) {
  await pressButton(`Actions for ${currentName}`);
  await pressButton('Rename');
  await fillField('Route name', newName);
  await pressButton('Save route');
}

it('offers Plan and Import when there are no routes', async () => {
  await renderRoutes([]);

  expect(await screen.findByText('No routes yet')).toBeVisible();
  expect(screen.getAllByRole('button', { name: /^(Plan|Import)$/ })).toHaveLength(2);
});

it('shows the name, distance, gain and source of a route', async () => {
  await renderRoutes(['River loop']);

  expect(
    await screen.findByRole('button', { name: 'River loop, 0.9 km, no elevation data, GPX' }),
  ).toBeVisible();
});

it('searches by name, ignoring case and accents', async () => {
  await renderRoutes(['Änggården', 'River loop']);

  await fillField('Search routes', 'anggar');

  expect(screen.getByText('Änggården')).toBeVisible();
  expect(screen.queryByText('River loop')).toBeNull();
});

it('leads back to all routes from a search without matches', async () => {
  await renderRoutes(['River loop']);
  await fillField('Search routes', 'mountain');

  await pressButton('Show all routes');

  expect(await screen.findByText('River loop')).toBeVisible();
});

it('renames a route', async () => {
  await renderRoutes(['River loop']);

  await renameRoute('River loop', 'Canal loop');

  expect(await screen.findByRole('button', { name: 'Actions for Canal loop' })).toBeVisible();
});

it('explains why a blank name is not saved', async () => {
  await renderRoutes(['River loop']);

  await renameRoute('River loop', '   ');

  expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
});

it('keeps the typed name when saving it fails', async () => {
  const { fakes } = await renderRoutes(['River loop']);
  fakes.sqlConnection.failurePattern = /update "routes"/;

  await renameRoute('River loop', 'Canal loop');

  expect(await screen.findByText("Couldn't rename the route.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Route name')).toHaveDisplayValue('Canal loop');
});

it.each([
  ['Delete', 0],
  ['Cancel', 1],
])('answering %s to the deletion leaves %d routes', async (answer, expectedCount) => {
  const { services } = await renderRoutes(['River loop']);
  await pressButton('Actions for River loop');
  await pressButton('Delete');
  await screen.findByText('Delete River loop?');

  await pressButton(answer);

  expect(await services.routes.listRoutes()).toHaveLength(expectedCount);
});

it('refuses to delete the route of an active run without asking for confirmation', async () => {
  const { services } = await renderRoutes(['River loop']);
  const [route] = await services.routes.listRoutes();
  await insertRun(services.database.queries, createRun({ routeId: route.id, state: 'active' }));
  await pressButton('Actions for River loop');

  await pressButton('Delete');

  expect(await screen.findByText(/^Save or discard your run/)).toBeOnTheScreen();
  expect(screen.queryByText('Delete River loop?')).toBeNull();
});

it('loads the routes on Retry after a failure', async () => {
  const { services, fakes } = await openTestServices();
  fakes.sqlConnection.failurePattern = /from "routes"/;
  await renderApp(services);
  await screen.findByText("Couldn't load your routes");
  fakes.sqlConnection.failurePattern = null;

  await pressButton('Retry');

  expect(await screen.findByText('No routes yet')).toBeVisible();
});
