import { insertRun } from '@/database/repositories/runs';
import { describeTurn } from '@/domain/routes/describeTurn';
import { createPoints } from '@test/factories/geo';
import { importTestMap } from '@test/factories/maps';
import { createNewRoute, createWaypoint } from '@test/factories/routes';
import { createRun } from '@test/factories/runs';
import { openTestServices } from '@test/openTestServices';

async function openWithRoute(values = createNewRoute({ waypoints: [createWaypoint()] })) {
  const { services, fakes } = await openTestServices();
  return { services, fakes, routes: services.routes, route: await services.routes.createRoute(values) };
}

it('returns a saved route unchanged after a restart', async () => {
  const points = createNewRoute().points.map((point, index) => ({
    ...point,
    ele: [0, null, -3.25, 40][index],
  }));
  const { fakes, route } = await openWithRoute(createNewRoute({ points, waypointIndexes: [0, 3] }));

  const { services } = await openTestServices(fakes);

  expect(await services.routes.getRoute(route.id)).toEqual(route);
});

it('lists the newest route first', async () => {
  const { routes } = await openWithRoute();

  await routes.createRoute(createNewRoute({ name: 'Newer' }));

  expect(await routes.listRoutes()).toMatchObject([{ name: 'Newer' }, { name: 'River loop' }]);
});

it('lists routes without reading their points', async () => {
  const { routes, fakes } = await openWithRoute();
  const statementCount = fakes.sqlConnection.executedStatements.length;

  await routes.listRoutes();

  expect(fakes.sqlConnection.executedStatements.slice(statementCount).join()).not.toContain('route_lines');
});

it('saves no route when its bookmarks cannot be written', async () => {
  const { services, fakes } = await openTestServices();
  fakes.sqlConnection.failurePattern = /insert into "bookmarks"/;

  await expect(
    services.routes.createRoute(createNewRoute({ waypoints: [createWaypoint()] })),
  ).rejects.toThrow();

  expect(await services.routes.listRoutes()).toEqual([]);
});

it('saves 25,000 waypoints in their order', async () => {
  const notes = Array.from({ length: 25_000 }, (_, index) => `Marker ${index}`);

  const { routes, route } = await openWithRoute(
    createNewRoute({ waypoints: notes.map((note) => createWaypoint({ note })) }),
  );

  expect((await routes.listRouteBookmarks(route.id)).map((bookmark) => bookmark.note)).toEqual(notes);
});

it.each([
  ['Enter a name', { name: ' \n ' }],
  ['Use at most 60 characters', { name: 'a'.repeat(61) }],
  [
    'A route needs at least 2 points',
    {
      points: createPoints([
        [0, 0],
        [0, 0],
      ]),
    },
  ],
])('rejects a route with "%s"', async (message, overrides) => {
  await expect(openWithRoute(createNewRoute(overrides))).rejects.toThrow(message);
});

it('renames a route to the trimmed text', async () => {
  const { routes, route } = await openWithRoute();

  await routes.renameRoute(route.id, `  Anna's "hill"; --  `);

  expect(await routes.listRoutes()).toMatchObject([{ name: `Anna's "hill"; --` }]);
});

it('recomputes the turns and the gain of a reversed route', async () => {
  const points = createPoints([
    [0, 0],
    [0, 200],
    [300, 200],
  ]).map((point, index) => ({ ...point, ele: [0, 50, 40][index] }));
  const { routes, route } = await openWithRoute(createNewRoute({ points }));

  expect(await routes.getRoute(route.id, { isReversed: true })).toMatchObject({
    elevationGainM: 10,
    turns: [{ direction: 'left', distanceM: expect.closeTo(300, 0) }, { direction: 'arrive' }],
  });
});

it('names turns from a map that was imported after the route', async () => {
  const { services, routes, route } = await openWithRoute();

  await importTestMap(services, [
    { points: route.points.slice(1, 3), tags: { highway: 'path', name: 'River Path' } },
  ]);

  const namedRoute = await routes.getRoute(route.id);
  expect(namedRoute?.turns.map(describeTurn)).toEqual(['Turn right onto River Path', 'Turn left', 'Finish']);
});

describe('updating a route', () => {
  const content = {
    name: 'Straight',
    points: createPoints([
      [0, 0],
      [0, 500],
    ]),
  };

  it('replaces its line and turns', async () => {
    const { routes, route } = await openWithRoute();

    await routes.updateRoute(route.id, content);

    expect(await routes.getRoute(route.id)).toMatchObject({ ...content, turns: [{ direction: 'arrive' }] });
  });

  it('keeps its bookmarks', async () => {
    const { routes, route } = await openWithRoute();

    await routes.updateRoute(route.id, content);

    expect(await routes.listRouteBookmarks(route.id)).toHaveLength(1);
  });
});

describe('deleting a route', () => {
  it.each(['routes', 'route_lines', 'turns', 'bookmarks'])('leaves no row in %s', async (tableName) => {
    const { routes, route, fakes } = await openWithRoute();

    await routes.deleteRoute(route.id);

    expect(await fakes.sqlConnection.execute(`SELECT * FROM ${tableName}`)).toEqual([]);
  });

  it('keeps its runs and their bookmarks', async () => {
    const { services, routes, route } = await openWithRoute();
    const run = createRun({ routeId: route.id });
    await insertRun(services.database.queries, run);
    const bookmark = await routes.addBookmark({ ...createWaypoint(), routeId: route.id, runId: run.id });

    await routes.deleteRoute(route.id);

    expect(await services.run.getRun(run.id)).toEqual({ ...run, routeId: null });
    expect(await routes.listRunBookmarks(run.id)).toEqual([{ ...bookmark, routeId: null }]);
  });

  it.each(['active', 'paused', 'ended'] as const)('is refused while a run on it is %s', async (state) => {
    const { services, routes, route } = await openWithRoute();
    await insertRun(services.database.queries, createRun({ routeId: route.id, state }));

    await expect(routes.deleteRoute(route.id)).rejects.toThrow('Save or discard your run');

    expect(await routes.listRoutes()).toHaveLength(1);
  });
});

it('refuses to change a route during a run on it', async () => {
  const { services, routes, route } = await openWithRoute();
  await insertRun(services.database.queries, createRun({ routeId: route.id, state: 'paused' }));

  await expect(routes.updateRoute(route.id, route)).rejects.toThrow('Save or discard your run');
});
