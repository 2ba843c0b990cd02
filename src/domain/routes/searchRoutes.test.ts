import { createTestRoute } from '@test/factories/routes';
import { createRouteSearch } from './searchRoutes';

const NAMES = ['Änggården loop', 'Harbour tempo', '100% (hills)'];
const searchRoutes = createRouteSearch(NAMES.map((name) => createTestRoute({ name })));

it.each([
  ['ANGGARD', ['Änggården loop']],
  ['tempo  härbour', ['Harbour tempo']],
  ['% (', ['100% (hills)']],
  [' ', NAMES],
  ['harbour loop', []],
])('finds for %j the routes %j', (query, expectedNames) => {
  expect(searchRoutes(query).map((route) => route.name)).toEqual(expectedNames);
});
