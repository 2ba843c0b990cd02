import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { filePicker } from './filePicker';
import { fileStorage } from './fileStorage';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const CONTENT = Uint8Array.of(1, 2, 3, 4);

async function createFile(directory: Directory, name = 'route.gpx') {
  directory.create({ intermediates: true, idempotent: true });
  const file = new File(directory, name);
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

  it.each([
    ['Hill [v2].gpx', 'Hill%20%5Bv2%5D.gpx'],
    ['10% ^ {1}.gpx', '10%25%20%5E%20%7B1%7D.gpx'],
    ['🏃.gpx', '%F0%9F%8F%83.gpx'],
  ])('escapes the file name %s in its URI', async (name, expectedSegment) => {
    const uri = await fileStorage.getUri(`exports/${name}`);

    expect(uri.split('/').slice(-3)).toEqual(['files', 'exports', expectedSegment]);
  });

  it('deletes stored files with all files', async () => {
    await fileStorage.writeBytes('audio/episode.mp3', CONTENT);

    await fileStorage.deleteAllFiles();

    expect(await fileStorage.getFileSize('audio/episode.mp3')).toBeNull();
  });

  it('keeps the cached copy of a bundled asset when deleting all files', async () => {
    const assetCopy = await createFile(Paths.cache, 'ExponentAsset-0a1b.db');

    await fileStorage.deleteAllFiles();

    expect(assetCopy.exists).toBe(true);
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

  it.each([
    ['content://files/Download%2FHill%20%5Bv2%5D.gpx', 'Hill [v2].gpx'],
    ['content://media/external/downloads/1042', ''],
  ])('names the file at %s "%s"', async (uri, expectedName) => {
    expect((await filePicker.openFile(uri)).name).toBe(expectedName);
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
