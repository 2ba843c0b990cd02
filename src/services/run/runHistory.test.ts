import { insertRun } from '@/database/repositories/runs';
import { parseGpxTrace } from '@/domain/gpx/parseGpx';
import type { Run, Trace } from '@/domain/recording/types';
import { CORNER_OFFSETS, createNewRoute, createWaypoint } from '@test/factories/routes';
import { createRun, createTrace } from '@test/factories/runs';
import { openTestServices } from '@test/openTestServices';

const TRACE = createTrace(CORNER_OFFSETS, { hr: 140 });

async function openHistory(runs: Run[], trace: Trace = TRACE) {
  const { services, fakes } = await openTestServices();
  await services.database.runTransaction(async (transaction) => {
    for (const run of runs) await insertRun(transaction, run, trace);
  });
  return { services, fakes };
}

describe('listRuns', () => {
  const runs = [1000, 3000, 2000].map((endedAt) => createRun({ endedAt }));

  it('returns only saved runs, the latest first', async () => {
    const { services } = await openHistory([...runs, createRun({ state: 'ended' })]);

    expect((await services.run.listRuns()).map(({ endedAt }) => endedAt)).toEqual([3000, 2000, 1000]);
  });

  it('filters by end time', async () => {
    const { services } = await openHistory(runs);

    expect(await services.run.listRuns({ endedFrom: 2000, endedUntil: 2999 })).toEqual([runs[2]]);
  });

  it('loads no trace', async () => {
    const { services, fakes } = await openHistory(runs);
    fakes.sqlConnection.executedStatements.length = 0;

    await services.run.listRuns();

    expect(fakes.sqlConnection.executedStatements.join()).not.toContain('trace_batches');
  });
});

describe('a saved run', () => {
  const run = createRun({ routeName: 'Hill / lake' });

  it('is exported as GPX with its times and heart rates', async () => {
    const { services, fakes } = await openHistory([run]);

    await services.run.exportRunGpx(run.id);

    const [file] = fakes.shareSheet.sharedFiles;
    expect(file.name).toBe('Hill lake 2027-03-09.gpx');
    expect(parseGpxTrace(file.bytes)).toEqual(TRACE);
  });

  it('becomes a route with turns and its bookmarks', async () => {
    const { services } = await openHistory([run]);
    await services.routes.addBookmark({ ...createWaypoint({ note: 'Tap' }), routeId: null, runId: run.id });

    const route = await services.run.saveRunAsRoute(run.id, 'Tuesday');

    expect(route.turns.map(({ direction }) => direction)).toEqual(['right', 'left', 'arrive']);
    expect(await services.routes.listRouteBookmarks(route.id)).toMatchObject([{ note: 'Tap', runId: null }]);
  });

  it('cannot be exported or become a route without a trace', async () => {
    const { services } = await openHistory([run], []);

    await expect(services.run.exportRunGpx(run.id)).rejects.toThrow('This run has no GPS track');
    await expect(services.run.saveRunAsRoute(run.id, 'Tuesday')).rejects.toThrow('too short to be a route');
  });

  it('is deleted with its trace', async () => {
    const { services } = await openHistory([run]);

    await services.run.deleteRun(run.id);

    expect(await services.run.getRun(run.id)).toBeNull();
    expect(await services.run.getTrace(run.id)).toEqual([]);
  });

  it('leaves its bookmarks on their route when it is deleted', async () => {
    const { services } = await openHistory([run]);
    const route = await services.routes.createRoute(createNewRoute());
    await services.routes.addBookmark({ ...createWaypoint(), routeId: route.id, runId: run.id });

    await services.run.deleteRun(run.id);

    expect(await services.routes.listRouteBookmarks(route.id)).toMatchObject([{ runId: null }]);
  });
});
