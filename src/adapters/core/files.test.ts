import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { filePicker } from './filePicker';
import { fileStorage } from './fileStorage';
import { shareSheet } from './shareSheet';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CONTENT = Uint8Array.of(1, 2, 3, 4);

async function createFile(directory: Directory) {
  directory.create({ intermediates: true, idempotent: true });
  const file = new File(directory, 'route.gpx');
  await file.write(CONTENT);
  return file;
}

describe('file storage', () => {
  it('reads a byte range', async () => {
    await fileStorage.writeBytes('audio/episode.mp3', CONTENT);

    expect([...(await fileStorage.readBytes('audio/episode.mp3', { offset: 1, length: 2 }))]).toEqual([2, 3]);
  });

  it('moves a file into a directory that does not exist yet', async () => {
    await fileStorage.writeBytes('partial/episode.part', CONTENT);

    await fileStorage.moveFile('partial/episode.part', 'complete/episode.mp3');

    expect(await fileStorage.getFileSize('complete/episode.mp3')).toBe(CONTENT.length);
  });

  it('has no size for a missing file', async () => {
    expect(await fileStorage.getFileSize('missing.mp3')).toBeNull();
  });

  it('deletes cached imports with all files', async () => {
    const cachedFile = await createFile(new Directory(Paths.cache, 'DocumentPicker'));

    await fileStorage.deleteAllFiles();

    expect(cachedFile.exists).toBe(false);
  });
});

describe('file picker', () => {
  it('returns null when the runner cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await filePicker.pickFile()).toBeNull();
  });

  it('deletes the temporary copy on release', async () => {
    const copy = await createFile(new Directory(Paths.document, 'Inbox'));

    await (await filePicker.openFile(copy.uri)).release();

    expect(copy.exists).toBe(false);
  });

  it("keeps the runner's original file on release", async () => {
    const original = await createFile(new Directory('file:///downloads'));

    await (await filePicker.openFile(original.uri)).release();

    expect(original.exists).toBe(true);
  });
});

it('shares a stored file by its file URI and type', async () => {
  await shareSheet.shareFile('shared/route.gpx', {
    mimeType: 'application/gpx+xml',
    uti: 'com.topografix.gpx',
  });

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/shared\/route\.gpx$/), {
    mimeType: 'application/gpx+xml',
    UTI: 'com.topografix.gpx',
  });
});
