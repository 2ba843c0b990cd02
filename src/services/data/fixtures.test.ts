/** Files written by the first release. Every later version must still open them. */
import { readFileSync } from 'node:fs';
import { restoreExport } from '@test/exportFiles';
import { createFakes } from '@test/fakes';
import { openTestServices } from '@test/openTestServices';

function openDatabaseFixture() {
  const fakes = createFakes();
  fakes.sqlConnection.initialFile = readFileSync('test/fixtures/database-v1.sqlite');
  return openTestServices(fakes);
}

async function restoreExportFixture() {
  const installation = await openTestServices();
  await restoreExport(installation, readFileSync('test/fixtures/export-v1.zip'));
  return installation;
}

describe.each([
  ['database', openDatabaseFixture],
  ['export', restoreExportFixture],
])('the %s fixture', (_, openFixture) => {
  it('has a route with its points and turns', async () => {
    const { routes } = (await openFixture()).services;

    const [{ id }] = await routes.listRoutes();

    expect(await routes.getRoute(id)).toMatchObject({
      name: 'River loop',
      points: [{ lat: 57.68, lon: 11.94, ele: 0 }, { ele: 10.5 }, { ele: 21 }, { ele: 31.5 }],
      turns: [{ direction: 'right' }, { direction: 'left' }, { direction: 'arrive' }],
    });
  });

  it('has a run with its segments and bookmark', async () => {
    const { routes, run } = (await openFixture()).services;

    const [{ id }] = await run.listRuns();

    expect(await run.getTrace(id)).toHaveLength(2);
    expect(await routes.listRunBookmarks(id)).toMatchObject([{ type: 'scenic', note: 'Harbour view' }]);
  });

  it('has the coach history', async () => {
    const { coach } = (await openFixture()).services;

    expect(await coach.listMessages()).toMatchObject([{ kind: 'post_run' }, { kind: 'morning' }]);
  });

  it('has a queued episode with its position', async () => {
    const { audio } = (await openFixture()).services;

    expect(audio.player.store.getState().episode).toMatchObject({ feedTitle: 'The Long Run', positionS: 75 });
  });
});
