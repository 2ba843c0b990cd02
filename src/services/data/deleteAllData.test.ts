import { INITIAL_SETTINGS } from '@/store/settingsStore';
import { createExport, dumpTables, openWithSampleData } from '@test/exportFiles';
import { createFixes } from '@test/factories/fixes';
import { importTestMap } from '@test/factories/maps';
import { playEpisodes } from '@test/factories/player';
import { createAudioBytes, storeEpisode } from '@test/factories/podcasts';
import { CORNER_OFFSETS, createNewRoute } from '@test/factories/routes';
import { openTestServices } from '@test/openTestServices';
import { playFixes } from '@test/playFixes';
import { waitUntil } from '@test/waitUntil';

it('empties every table', async () => {
  const installation = await openWithSampleData();
  await importTestMap(installation.services, [
    { points: createNewRoute().points, tags: { highway: 'path' } },
  ]);

  await installation.services.data.deleteAllData();

  expect(Object.values(await dumpTables(installation)).flat()).toEqual([]);
});

it('leaves no deleted text in the database file', async () => {
  const { services, fakes } = await openWithSampleData();

  await services.data.deleteAllData();

  expect(Buffer.from(await fakes.sqlConnection.exportFile()).includes('Harbour view')).toBe(false);
});

it('truncates the WAL after rewriting the database file', async () => {
  const { services, fakes } = await openTestServices();

  await services.data.deleteAllData();

  expect(fakes.sqlConnection.executedStatements.join('; ')).toContain(
    'VACUUM; PRAGMA wal_checkpoint(TRUNCATE)',
  );
});

it('deletes audio and an earlier export', async () => {
  const installation = await openTestServices();
  await storeEpisode(installation.services, { isDownloaded: true });
  await createExport(installation);

  await installation.services.data.deleteAllData();

  expect(installation.fakes.fileStorage.files.size).toBe(0);
});

it('starts with no profile and default preferences after a restart', async () => {
  const { services, fakes } = await openWithSampleData();

  await services.data.deleteAllData();

  const restarted = await openTestServices(fakes, { isOnboarded: false });
  expect(restarted.services.settings.store.getState()).toEqual(INITIAL_SETTINGS);
});

it('ends a run in progress, so that later fixes store nothing', async () => {
  const installation = await openTestServices();
  const { services, fakes } = installation;
  const fixes = createFixes(CORNER_OFFSETS);
  await services.run.startRun({});
  await playFixes(fakes, fixes.slice(0, 50));

  await services.data.deleteAllData();
  await playFixes(fakes, fixes.slice(50));

  expect(services.run.isRunInProgress()).toBe(false);
  expect(fakes.notifications.runStatus).toBeNull();
  expect(Object.values(await dumpTables(installation)).flat()).toEqual([]);
});

it('stops playback', async () => {
  const { services, fakes } = await openTestServices();
  await playEpisodes(services, [{}]);

  await services.data.deleteAllData();

  expect(fakes.audioPlayer).toMatchObject({ isPlaying: false, track: null });
});

it('stops a download and deletes its partial file', async () => {
  const { services, fakes } = await openTestServices();
  await storeEpisode(services, { id: 'episode-1' });
  await services.podcasts.downloads.requestDownload('episode-1');
  await waitUntil(() => fakes.fileDownloader.transfers.length > 0);
  const [transfer] = fakes.fileDownloader.transfers;
  await transfer.receive(createAudioBytes(), 400);

  await services.data.deleteAllData();

  expect(transfer.isActive).toBe(false);
  expect(fakes.fileStorage.files.size).toBe(0);
});

it('cancels the morning notification', async () => {
  const { services, fakes } = await openTestServices();
  await services.settings.updatePreferences({ morningNotification: true });
  await waitUntil(() => fakes.notifications.morningTrigger !== null);

  await services.data.deleteAllData();

  expect(fakes.notifications.morningTrigger).toBeNull();
});

it('keeps the profile after a failure, so that the runner can try again', async () => {
  const { services, fakes } = await openTestServices();
  fakes.sqlConnection.failurePattern = /^VACUUM/;

  await expect(services.data.deleteAllData()).rejects.toThrow();

  expect(services.settings.store.getState().profile).not.toBeNull();
});
