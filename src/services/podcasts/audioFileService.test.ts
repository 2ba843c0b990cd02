import { createAudioBytes, storeEpisode } from '@test/factories/podcasts';
import { openPodcasts } from '@test/openPodcasts';
import { flushPromises } from '@test/waitUntil';

describe('importAudioFile', () => {
  it('copies the file under its id and lists it as an episode', async () => {
    const { podcasts, fakes, listStoredFiles } = await openPodcasts();
    fakes.filePicker.setNextFile('Tempo_mix.mp3', createAudioBytes());

    const id = await podcasts.importAudioFile();

    expect(await podcasts.listAudioFileEpisodes()).toMatchObject([{ id, title: 'Tempo mix', feedId: null }]);
    expect(listStoredFiles()).toEqual([`podcasts/imported/${id}.mp3`]);
  });

  it('rejects text that is named as audio', async () => {
    const { podcasts, fakes } = await openPodcasts();
    fakes.filePicker.setNextFile('notes.mp3', 'Buy gels');

    await expect(podcasts.importAudioFile()).rejects.toThrow("That isn't an audio file");
  });

  it('rejects a file that does not fit', async () => {
    const { podcasts, fakes } = await openPodcasts();
    fakes.filePicker.setNextFile('mix.mp3', createAudioBytes());
    fakes.fileStorage.freeBytes = 500;

    await expect(podcasts.importAudioFile()).rejects.toThrow('Not enough free space');
  });

  it('leaves no copy when the episode cannot be saved', async () => {
    const { podcasts, fakes, listStoredFiles } = await openPodcasts();
    fakes.filePicker.setNextFile('mix.mp3', createAudioBytes());
    fakes.sqlConnection.failurePattern = /insert into "episodes"/;

    await expect(podcasts.importAudioFile()).rejects.toThrow();
    expect(listStoredFiles()).toEqual([]);
  });
});

describe('deleteEpisode', () => {
  it('removes a download and keeps its position', async () => {
    const { services, podcasts, listStoredFiles } = await openPodcasts();
    const { id } = await storeEpisode(services, { isDownloaded: true, positionS: 60 });

    await podcasts.deleteEpisode(id);

    expect(await podcasts.getEpisode(id)).toMatchObject({ localPath: null, positionS: 60 });
    expect(listStoredFiles()).toEqual([]);
  });

  it('removes a local audio file with its episode', async () => {
    const { services, podcasts, listStoredFiles } = await openPodcasts();
    const { id } = await storeEpisode(services, { isDownloaded: true, feedId: null });

    await podcasts.deleteEpisode(id);

    expect(await podcasts.getEpisode(id)).toBeNull();
    expect(listStoredFiles()).toEqual([]);
  });
});

it('frees the storage of played episodes only', async () => {
  const { services, podcasts } = await openPodcasts();
  await storeEpisode(services, { isDownloaded: true, isPlayed: true });
  const { id } = await storeEpisode(services, { isDownloaded: true });

  await podcasts.deletePlayedEpisodes();

  expect(await podcasts.listDownloadedEpisodes()).toMatchObject([{ id }]);
  expect(await podcasts.getStorageUsedBytes()).toBe(1000);
});

it('shows an episode as not downloaded when its file is gone at launch', async () => {
  const { services, fakes } = await openPodcasts();
  await storeEpisode(services, { isDownloaded: true });
  fakes.fileStorage.files.clear();

  const { podcasts } = await openPodcasts(fakes);
  await flushPromises();

  expect(await podcasts.listDownloadedEpisodes()).toEqual([]);
});
