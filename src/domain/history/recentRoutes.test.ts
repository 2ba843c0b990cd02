import { sortRoutesByLastUse } from './recentRoutes';

const OLD_ROUTE = { id: 'old', createdAt: 10 };
const NEW_ROUTE = { id: 'new', createdAt: 20 };

it('puts a route that was just run before a newer route', () => {
  const runs = [
    { routeId: 'old', startedAt: 30 },
    { routeId: 'old', startedAt: 15 },
  ];

  expect(sortRoutesByLastUse([NEW_ROUTE, OLD_ROUTE], runs)).toEqual([OLD_ROUTE, NEW_ROUTE]);
});

it('puts a route that was just added before one that was run earlier', () => {
  const runs = [{ routeId: 'old', startedAt: 15 }];

  expect(sortRoutesByLastUse([OLD_ROUTE, NEW_ROUTE], runs)).toEqual([NEW_ROUTE, OLD_ROUTE]);
});
