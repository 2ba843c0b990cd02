import { fireEvent, screen } from '@testing-library/react-native';
import type { NewRoute } from '@/services/routes/routeLibrary';
import { createPoints } from '../factories/geo';
import { createNewRoute, createWaypoint } from '../factories/routes';
import { openTestServices } from '../openTestServices';
import { renderApp } from '../renderApp';
import { fillField, pressButton, pressControl } from '../userActions';

async function renderRouteDetail(overrides: Partial<NewRoute> = {}) {
  const { services, fakes } = await openTestServices();
  const route = await services.routes.createRoute(createNewRoute(overrides));
  await renderApp(services, `/route/${route.id}`);
  await screen.findByRole('heading', { name: route.name });
  return { services, fakes, route };
}

it('lists the turns with their distances', async () => {
  await renderRouteDetail();

  expect(screen.getByRole('button', { name: 'Turn right at 0.30 km' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Finish at 0.90 km' })).toBeVisible();
});

it('renders only a window of a long turn list', async () => {
  const staircase = Array.from(
    { length: 1000 },
    (_, index) => [100 * Math.floor(index / 2), 100 * Math.ceil(index / 2)] as const,
  );
  await renderRouteDetail({ points: createPoints(staircase) });

  await pressButton('Show all');

  const rowCount = screen.getAllByText(/^Turn (left|right)$/).length;
  expect(rowCount).toBeGreaterThan(4);
  expect(rowCount).toBeLessThan(50);
});

it('marks a pressed turn on the map', async () => {
  const { fakes, route } = await renderRouteDetail();

  await pressButton('Turn left at 0.60 km');

  const { lat, lon } = route.points[2];
  expect(fakes.mapView.markers).toContainEqual(expect.objectContaining({ kind: 'cursor', lat, lon }));
});

it('marks the scrubbed position of the elevation chart on the map', async () => {
  const points = createNewRoute().points.map((point, index) => ({ ...point, ele: index * 10 }));
  const { fakes } = await renderRouteDetail({ points });

  await fireEvent(screen.getByLabelText('Elevation profile'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(fakes.mapView.markers).toContainEqual(expect.objectContaining({ kind: 'cursor' }));
});

it('says when a route has no elevation data', async () => {
  await renderRouteDetail();

  expect(screen.getByText('No elevation data')).toBeVisible();
});

it.each([
  [[100, 320], 'Water, 0.4 km'],
  [[-500, 0], 'Water, Off the route'],
] as const)('shows a bookmark at %j as "%s"', async (offset, expectedName) => {
  const [{ lat, lon }] = createPoints([offset]);

  await renderRouteDetail({ waypoints: [createWaypoint({ lat, lon })] });

  expect(await screen.findByRole('button', { name: expectedName })).toBeVisible();
});

it('edits the type and note of a bookmark', async () => {
  await renderRouteDetail({ waypoints: [createWaypoint({ note: 'Tap' })] });
  await pressButton(/^Water/);

  await pressControl('radio', 'Rest');
  await fillField('Note', ' Bench ');
  await pressButton('Save bookmark');

  expect(await screen.findByRole('button', { name: /^Rest, .*Bench$/ })).toBeVisible();
});

it('explains why a long note is not saved', async () => {
  await renderRouteDetail({ waypoints: [createWaypoint()] });
  await pressButton(/^Water/);

  await fillField('Note', 'a'.repeat(141));

  expect(await screen.findByText('Use at most 140 characters')).toBeOnTheScreen();
});

it('deletes a bookmark after confirmation', async () => {
  await renderRouteDetail({ waypoints: [createWaypoint()] });
  await pressButton(/^Water/);

  await pressButton('Delete bookmark');
  await pressButton('Delete');

  expect(await screen.findByText(/Tap Bookmark during a run/)).toBeVisible();
});

it('exports the route through the share sheet', async () => {
  const { fakes } = await renderRouteDetail();

  await pressButton('Export GPX');

  expect(fakes.shareSheet.sharedFiles).toMatchObject([
    { name: 'River loop.gpx', mimeType: 'application/gpx+xml' },
  ]);
});

it.each([
  ['Start run', false],
  ['Start in reverse', true],
])('%s starts a run on the route', async (buttonName, isReversed) => {
  const { services, route } = await renderRouteDetail();

  await pressButton(buttonName);

  expect(services.run.store.getState().run).toMatchObject({ route: { id: route.id }, isReversed });
});

it.each([
  ['planned', 1],
  ['gpx', 0],
] as const)('offers to edit a %s route %d times', async (source, expectedCount) => {
  await renderRouteDetail({ source });

  await pressButton('Route actions');

  expect(screen.queryAllByRole('button', { name: 'Edit route' })).toHaveLength(expectedCount);
});

it('returns to Routes after deleting the route', async () => {
  await renderRouteDetail();
  await pressButton('Route actions');
  await pressButton('Delete');

  await pressButton('Delete');

  expect(await screen.findByText('No routes yet')).toBeVisible();
});

it('explains a link to a deleted route', async () => {
  const { services } = await openTestServices();

  await renderApp(services, '/route/deleted');

  expect(await screen.findByText('Route not found')).toBeVisible();
});
