import type { ExportDocument } from './exportFormat';
import { createExport, editArchive, editDocument, openWithSampleData } from '@test/exportFiles';
import { createFakes } from '@test/fakes';
import { openExport } from './openExport';

const FOREIGN_MESSAGE = "This isn't a Farstride export";
const DAMAGED_MESSAGE = 'This export is damaged';
const TOO_LARGE_MESSAGE = 'This export is too large';

let validBytes: Uint8Array;

beforeAll(async () => {
  validBytes = await createExport(await openWithSampleData());
});

const createFile = (content: Uint8Array | string) =>
  createFakes().filePicker.setNextFile('export.zip', content);
const openContent = (content: Uint8Array | string) => openExport(createFile(content));
const createUncompressedCopy = async () => Buffer.from(await editArchive(validBytes, () => {}));

it.each(['', 'Shopping list'])('rejects the text %j as foreign', async (text) => {
  await expect(openContent(text)).rejects.toThrow(FOREIGN_MESSAGE);
});

it("rejects another app's zip file as foreign", async () => {
  const bytes = await editArchive(validBytes, (archive) => archive.remove('farstride.json'));

  await expect(openContent(bytes)).rejects.toThrow(FOREIGN_MESSAGE);
});

it('rejects a newer version, whatever its records look like', async () => {
  const bytes = await editDocument(validBytes, (fields) =>
    Object.assign(fields, { version: 2, records: [] }),
  );

  await expect(openContent(bytes)).rejects.toThrow('This export needs a newer Farstride');
});

it('rejects a truncated file as damaged', async () => {
  await expect(openContent(validBytes.subarray(0, validBytes.length - 100))).rejects.toThrow(DAMAGED_MESSAGE);
});

it('detects one changed digit by the checksum', async () => {
  const uncompressedBytes = await createUncompressedCopy();
  uncompressedBytes.write('lat="47', uncompressedBytes.lastIndexOf('lat="57'));

  await expect(openContent(uncompressedBytes)).rejects.toThrow(DAMAGED_MESSAGE);
});

it("rejects a file without a run's GPX entry as damaged", async () => {
  const bytes = await editArchive(validBytes, (archive) => archive.remove('runs/'));

  await expect(openContent(bytes)).rejects.toThrow(DAMAGED_MESSAGE);
});

it.each<[string, (fields: ExportDocument) => unknown]>([
  ['no profile', ({ settings }) => Object.assign(settings, { profile: null })],
  ['a missing table', ({ records }) => Object.assign(records, { turns: undefined })],
  ['text in place of a number', ({ records }) => Object.assign(records.runs[0], { distanceM: '5 km' })],
  ['an unknown bookmark type', ({ records }) => Object.assign(records.bookmarks[0], { type: 'pub' })],
  ['an incomplete nested value', ({ records }) => Object.assign(records.coachMessages[0], { inputs: {} })],
  ['a reference to a missing run', ({ records }) => records.runs.pop()],
  ['a route without a line', ({ records }) => records.routeLines.pop()],
  ['a repeated id', ({ records }) => records.routes.push(records.routes[0])],
  ['a file path', ({ records }) => Object.assign(records.episodes[0], { localPath: 'maps/1.bin' })],
  [
    'an id that is not a file name',
    ({ records }) => records.episodes.push({ ...records.episodes[0], id: '../a' }),
  ],
])('rejects records with %s as damaged', async (_, editFields) => {
  await expect(openContent(await editDocument(validBytes, editFields))).rejects.toThrow(DAMAGED_MESSAGE);
});

it('rejects a file above 512 MB without reading it', async () => {
  const file = { ...createFile(validBytes), sizeBytes: 513 * 1024 ** 2, readBytes: jest.fn() };

  await expect(openExport(file)).rejects.toThrow(TOO_LARGE_MESSAGE);

  expect(file.readBytes).not.toHaveBeenCalled();
});

it.each([
  [1024 ** 3, TOO_LARGE_MESSAGE],
  [10, DAMAGED_MESSAGE],
])('rejects an entry that declares %d unpacked bytes with "%s"', async (declaredSize, message) => {
  const bytes = await createUncompressedCopy();
  const sizeFieldOffset = bytes.lastIndexOf('PK\x01\x02') + 24;
  bytes.writeUInt32LE(declaredSize, sizeFieldOffset);

  await expect(openContent(bytes)).rejects.toThrow(message);
});
