import { strFromU8, unzipSync } from 'fflate';
import { randomBytes } from 'node:crypto';
import { FakeFileStorage } from '@test/fakes/core/files';
import { createZipWriter } from './zipWriter';

it('writes a large archive in pieces that another zip reader unpacks', async () => {
  const fileStorage = new FakeFileStorage();
  const writeBytes = jest.spyOn(fileStorage, 'writeBytes');
  const zip = createZipWriter(fileStorage, new Date(2027, 0, 9));
  const texts = Array.from({ length: 3 }, () => randomBytes(1_500_000).toString('base64'));
  for (const [index, text] of texts.entries()) await zip.addEntry(`entry-${index}.txt`, text);

  await zip.writeArchive('archive.zip');

  const entries = Object.values(unzipSync(await fileStorage.readBytes('archive.zip')));
  expect(entries.map((bytes, index) => strFromU8(bytes) === texts[index])).toEqual([true, true, true]);
  expect(writeBytes).toHaveBeenCalledTimes(2);
});

it('rejects when the storage is full', async () => {
  const fileStorage = new FakeFileStorage();
  jest.spyOn(fileStorage, 'writeBytes').mockRejectedValue(new Error('No space left on device'));
  const zip = createZipWriter(fileStorage, new Date(2027, 0, 9));
  await zip.addEntry('entry.txt', 'text');

  await expect(zip.writeArchive('archive.zip')).rejects.toThrow('No space left on device');
});
