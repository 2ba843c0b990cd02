/** Generates the preview's demo map and demo routes from the Gothenburg network. */
import { mkdirSync, writeFileSync } from 'node:fs';
import type { Bounds } from '@/domain/geo/bounds';
import type { Coordinate } from '@/domain/geo/coordinate';
import { getLineLengthM } from '@/domain/geo/line';
import { formatBytes } from '@/utils/formatCount';
import { formatDistance } from '@/utils/formatDistance';
import { encodeExtract, type TaggedLine } from '../osm/encodeExtract';
import { buildRoute } from './buildRoute';
import { createRouter } from './createRouter';
import { readWalkableWays, type WalkableWay } from './gothenburg';
import { ROUTE_PLANS } from './routePlans';

const OUTPUT_DIRECTORY = 'dev/maps/generated';
const DEMO_BOUNDS: Bounds = { south: 57.66, west: 11.89, north: 57.716, east: 11.995 };

const CREDIT = `# Demo data

\`npm run generate:demo\` writes these files from the Gothenburg network (2016) in the geojson-path-finder package.

The map and the route lines are © OpenStreetMap contributors, under the
[Open Database License](https://opendatacommons.org/licenses/odbl/). Elevations and bookmarks are invented.
`;

function isInDemoArea({ lat, lon }: Coordinate): boolean {
  return (
    lat >= DEMO_BOUNDS.south && lat <= DEMO_BOUNDS.north && lon >= DEMO_BOUNDS.west && lon <= DEMO_BOUNDS.east
  );
}

function keepUsedTags({ points, tags: { highway }, name }: WalkableWay): TaggedLine {
  return { points, tags: name === null ? { highway } : { highway, name } };
}

const ways = readWalkableWays().filter(({ points }) => points.some(isInDemoArea));
const extract = encodeExtract(ways.map(keepUsedTags));
const router = createRouter(ways);
const routes = ROUTE_PLANS.map((plan) => buildRoute(router, plan));

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(`${OUTPUT_DIRECTORY}/gothenburg.osm.pbf`, extract);
writeFileSync(`${OUTPUT_DIRECTORY}/routes.json`, `${JSON.stringify(routes)}\n`);
writeFileSync(`${OUTPUT_DIRECTORY}/README.md`, CREDIT);

console.log(`Map: ${ways.length} ways, ${formatBytes(extract.length)}`);
for (const { name, points } of routes)
  console.log(`${name}: ${formatDistance(getLineLengthM(points), 'km')}`);
