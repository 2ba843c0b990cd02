import { insertRun } from '@/database/repositories/runs';
import { interpolateCoordinate } from '@/domain/geo/coordinate';
import { getLineLengthM } from '@/domain/geo/line';
import { createPreviewLine } from '@/domain/geo/previewLine';
import { connectWaypoints, EMPTY_PLAN } from '@/domain/planner/plan';
import type { RouteSource } from '@/domain/routes/types';
import type { Services } from '@/services';
import { importTestMap } from '@test/factories/maps';
import { parseLine } from '@test/factories/planner';
import { createRun } from '@test/factories/runs';
import { openTestServices } from '@test/openTestServices';
import { waitUntil } from '@test/waitUntil';

const CORNER = '0,0 0,600 800,600';
const CORNER_ENDS = '0,0 800,600';
const POINTS_PER_SEGMENT = 20;

let services: Services;

beforeEach(async () => {
  ({ services } = await openTestServices());
});

function createTrackPoints(line: string) {
  const corners = parseLine(line);
  const points = corners
    .slice(1)
    .flatMap((end, index) =>
      Array.from({ length: POINTS_PER_SEGMENT }, (_, step) =>
        interpolateCoordinate(corners[index], end, (step + 1) / POINTS_PER_SEGMENT),
      ),
    );
  return [corners[0], ...points].map((point, index) => ({ ...point, ele: null, t: index * 1000, hr: null }));
}

function saveMap(line: string, tags: Record<string, string> = { highway: 'path' }) {
  return importTestMap(services, [{ points: parseLine(line), tags }]);
}

function saveRoute(line: string, source: RouteSource = 'gpx') {
  return services.routes.createRoute({ name: 'Track', source, points: createTrackPoints(line) });
}

function saveRun(...lines: string[]) {
  const trace = lines.map(createTrackPoints);
  const run = createRun({ previewLine: createPreviewLine(trace.flat()) });
  return services.database.runTransaction((transaction) => insertRun(transaction, run, trace));
}

/** Returns the length of the snapped segment to the nearest 100 m, or null when it stays straight. */
async function measureSnappedLengthM(ends: string, session = services.planner.createSession(EMPTY_PLAN)) {
  const getSegment = () => session.store.getState().plan.segments[0];
  session.commitPlan(connectWaypoints(parseLine(ends), []), { shouldSnap: true });
  await waitUntil(() => getSegment().status !== 'pending');
  return getSegment().status === 'snapped'
    ? Math.round(getLineLengthM(getSegment().points) / 100) * 100
    : null;
}

describe('offline maps', () => {
  it('follows a mapped path', async () => {
    await saveMap(CORNER);

    expect(await measureSnappedLengthM(CORNER_ENDS)).toBe(1400);
  });

  it.each<Record<string, string>>([
    { highway: 'motorway' },
    { highway: 'path', access: 'private' },
    { highway: 'path', foot: 'no' },
  ])('takes no shortcut along a way tagged %j', async (tags) => {
    const path = { points: parseLine('0,0 0,600 300,600 300,0'), tags: { highway: 'path' } };
    await importTestMap(services, [path, { points: parseLine('0,0 300,0'), tags }]);

    expect(await measureSnappedLengthM('0,0 300,0')).toBe(1500);
  });

  it('widens the search to reach a distant bridge', async () => {
    await saveMap('0,0 3500,0 3500,400 0,400');

    expect(await measureSnappedLengthM('0,0 0,400')).toBe(7400);
  });

  it('stops using a map that is deleted during the session', async () => {
    const map = await saveMap(CORNER);
    const session = services.planner.createSession(EMPTY_PLAN);
    await measureSnappedLengthM(CORNER_ENDS, session);

    await services.maps.deleteMap(map.id);

    expect(await measureSnappedLengthM(CORNER_ENDS, session)).toBeNull();
  });

  it('leaves a segment above 30 km straight', async () => {
    await saveMap('0,0 0,31000');

    expect(await measureSnappedLengthM('0,0 0,31000')).toBeNull();
  });
});

describe('saved tracks', () => {
  it('follows a GPX route that was imported after an earlier snap', async () => {
    await measureSnappedLengthM(CORNER_ENDS);

    await saveRoute(CORNER);

    expect(await measureSnappedLengthM(CORNER_ENDS)).toBe(1400);
  });

  it('does not follow a planned route', async () => {
    await saveRoute(CORNER, 'planned');

    expect(await measureSnappedLengthM(CORNER_ENDS)).toBeNull();
  });

  it('follows a run', async () => {
    await saveRun(CORNER);

    expect(await measureSnappedLengthM(CORNER_ENDS)).toBe(1400);
  });

  it('does not cross the gap of a pause', async () => {
    await saveRun('0,0 0,600', '60,600 800,600');

    expect(await measureSnappedLengthM(CORNER_ENDS)).toBeNull();
  });

  it('turns from one track onto another where they cross', async () => {
    await saveRoute('0,0 0,1010');
    await saveRun('-410,600 800,600');

    expect(await measureSnappedLengthM(CORNER_ENDS)).toBe(1400);
  });

  it('turns where a track crosses itself', async () => {
    await saveRun('0,0 0,1010 -410,1010 -410,600 800,600');

    expect(await measureSnappedLengthM(CORNER_ENDS)).toBe(1400);
  });

  it('continues from a mapped path along a track', async () => {
    await saveMap('0,0 0,600');
    await saveRun('8,605 800,600');

    expect(await measureSnappedLengthM(CORNER_ENDS)).toBe(1400);
  });

  it('prefers a mapped path to a noisy recording of it', async () => {
    await saveMap('0,0 0,600');
    await saveRun(
      Array.from({ length: 31 }, (_, index) => `${index % 2 ? -20 : 20},${index * 20}`).join(' '),
    );

    expect(await measureSnappedLengthM('40,0 40,600')).toBe(600);
  });
});
