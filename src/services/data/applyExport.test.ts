import { writeRouteGpx } from '@/domain/gpx/writeGpx';
import { STRAIGHT_LINE } from '@test/factories/courses';
import { createPoints } from '@test/factories/geo';
import {
  createExport,
  dumpData,
  dumpTables,
  editArchive,
  openWithSampleData,
  restoreExport,
} from '@test/exportFiles';
import { importTestMap } from '@test/factories/maps';
import { getQueuedIds } from '@test/factories/player';
import { storeEpisode } from '@test/factories/podcasts';
import { createNewRoute } from '@test/factories/routes';
import { openTestServices } from '@test/openTestServices';

/** The tables that an export omits on purpose, each with its reason. */
const EXCLUDED_TABLES = {
  downloads: 'Transfers of audio, which is not exported',
  map_cells: 'Offline maps are large and can be imported again',
  map_path_names: 'Part of an offline map',
  offline_maps: 'Part of an offline map',
  run_checkpoints: 'The state of a run in progress',
};

async function openWithOtherData() {
  const installation = await openTestServices();
  await installation.services.routes.createRoute(createNewRoute({ name: 'Existing route' }));
  await installation.services.coach.getTodayMessage();
  await storeEpisode(installation.services, { id: 'downloaded', isDownloaded: true });
  return installation;
}

const createSampleExport = async () => createExport(await openWithSampleData());

it('yields identical records and settings after export, delete and restore', async () => {
  const installation = await openWithSampleData();
  const expectedData = await dumpData(installation);
  const bytes = await createExport(installation);
  await installation.services.data.deleteAllData();

  await restoreExport(installation, bytes);

  expect(await dumpData(installation)).toEqual(expectedData);
});

it('restores rows to every table that is not deliberately excluded', async () => {
  const installation = await openTestServices();

  await restoreExport(installation, await createSampleExport());

  const tables = await dumpTables(installation);
  const emptyTableNames = Object.keys(tables).filter((name) => tables[name].length === 0);
  expect(emptyTableNames.sort()).toEqual(Object.keys(EXCLUDED_TABLES));
});

it('replaces the existing records', async () => {
  const installation = await openWithOtherData();

  await restoreExport(installation, await createSampleExport());

  expect(await installation.services.routes.listRoutes()).toMatchObject([
    { name: 'River loop' },
    { name: 'Up & <down> 🏃' },
  ]);
});

it('loads the restored queue into the player', async () => {
  const installation = await openTestServices();

  await restoreExport(installation, await createSampleExport());

  expect(await getQueuedIds(installation.services)).toHaveLength(1);
});

it('deletes downloaded episodes and keeps local audio files', async () => {
  const installation = await openWithOtherData();
  const localFile = await storeEpisode(installation.services, { feedId: null, isDownloaded: true });

  await restoreExport(installation, await createSampleExport());

  expect([...installation.fakes.fileStorage.files.keys()]).toEqual([localFile.localPath]);
  expect(await installation.services.podcasts.getEpisode(localFile.id)).toEqual(localFile);
});

it('keeps offline maps', async () => {
  const installation = await openTestServices();
  await importTestMap(installation.services, [
    { points: createNewRoute().points, tags: { highway: 'path' } },
  ]);

  await restoreExport(installation, await createSampleExport());

  expect(await installation.services.maps.listMaps()).toHaveLength(1);
});

it('is refused during a run', async () => {
  const installation = await openTestServices();
  await installation.services.run.startRun({});

  await expect(restoreExport(installation, await createSampleExport())).rejects.toThrow(
    'Save or discard your run',
  );
});

describe('changes nothing', () => {
  it.each([/insert into "trace_batches"/, /^COMMIT/])(
    'when the statement %s fails',
    async (failurePattern) => {
      const installation = await openWithOtherData();
      const expectedData = await dumpData(installation);
      const bytes = await createSampleExport();
      installation.fakes.sqlConnection.failurePattern = failurePattern;

      await expect(restoreExport(installation, bytes)).rejects.toThrow();

      expect(await dumpData(installation)).toEqual(expectedData);
      expect(installation.fakes.fileStorage.files.size).toBe(1);
    },
  );

  it('when the settings cannot be written', async () => {
    const installation = await openWithOtherData();
    const expectedData = await dumpData(installation);
    const bytes = await createSampleExport();
    jest
      .spyOn(installation.fakes.keyValueStorage, 'setItem')
      .mockRejectedValueOnce(new Error('disk is full'));

    await expect(restoreExport(installation, bytes)).rejects.toThrow('disk is full');

    expect(await dumpData(installation)).toEqual(expectedData);
  });

  it.each([
    ['the last entry is not GPX', /^runs/, '<gpx>'],
    [
      "a route's points do not fit its turns",
      /^routes/,
      writeRouteGpx('Edited', createPoints(STRAIGHT_LINE)),
    ],
  ])('when %s', async (_case, namePattern, text) => {
    const installation = await openWithOtherData();
    const expectedData = await dumpData(installation);
    const bytes = await editArchive(await createSampleExport(), (archive) =>
      archive.file(archive.file(namePattern)[0].name, text),
    );

    await expect(restoreExport(installation, bytes)).rejects.toThrow('This export is damaged');

    expect(await dumpData(installation)).toEqual(expectedData);
  });
});
