/** Adds five years of heavy use to the demo data, for `npm run bench:ui`. */
import { insertRun } from '@/database/repositories/runs';
import { offsetCoordinate } from '@/domain/geo/coordinate';
import type { RoutePoint } from '@/domain/routes/types';
import type { Services } from '@/services';
import { generateRecording } from '../bench/gpx/recording';
import { LARGE_SHOW } from './podcasts/shows';

const ROUTE_COUNT = 500;
const RUN_COUNT = 1000;
const RUN_INTERVAL_MS = 44 * 3_600_000;
const POLL_INTERVAL_MS = 500;

function generatePoints(pointCount: number, seed: number): RoutePoint[] {
  return generateRecording(pointCount, 0, seed).map(({ lat, lon, ele }) => ({ lat, lon, ele }));
}

async function seedRoutes({ routes }: Services): Promise<void> {
  for (let index = 1; index <= ROUTE_COUNT; index++) {
    await routes.createRoute({ name: `Trail ${index}`, source: 'gpx', points: generatePoints(2000, index) });
  }
  const points = generatePoints(2000, 0);
  const waypoints = Array.from({ length: 25_000 }, (_, index) => ({
    ...offsetCoordinate(points[index % points.length], 900 * Math.sin(index), 900 * Math.cos(index * 7)),
    type: 'water' as const,
    note: `Fountain ${index + 1}`,
  }));
  await routes.createRoute({ name: 'Many waypoints', source: 'gpx', points, waypoints });
  await routes.createRoute({ name: 'Many points', source: 'gpx', points: generatePoints(50_000, 0) });
}

/** Repeats the oldest demo run at earlier and earlier dates. */
async function seedRuns({ run: runs, database, adapters }: Services): Promise<void> {
  const [template] = (await runs.listRuns()).slice(-1);
  const trace = await runs.getTrace(template.id);
  await database.runTransaction(async (transaction) => {
    for (let index = 1; index <= RUN_COUNT; index++) {
      const startedAt = template.startedAt - index * RUN_INTERVAL_MS;
      const endedAt = startedAt + template.movingTimeS * 1000;
      await insertRun(transaction, { ...template, id: adapters.createId(), startedAt, endedAt }, trace);
    }
  });
}

async function seedEpisodes({ podcasts: { feeds } }: Services): Promise<void> {
  for (const fileName of ['feed.xml', 'archive.xml']) {
    const { feedId } = await feeds.addFeed(`${LARGE_SHOW.host}/${fileName}`);
    while (!(await feeds.getFeed(feedId))?.refreshedAt) {
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  }
}

export async function seedLargeData(services: Services): Promise<void> {
  await seedRoutes(services);
  await seedRuns(services);
  await seedEpisodes(services);
}
