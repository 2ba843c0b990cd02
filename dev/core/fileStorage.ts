/** `FileStorage` on the browser's Cache Storage, which keeps blobs by key across reloads. */
import type { ByteRange, FileStorage } from '@/ports/files';
import { calculateSum } from '@/utils/math';

const CACHE_NAME = 'farstride-files';

function getCacheKey(path: string): string {
  return `${location.origin}/files/${encodeURIComponent(path)}`;
}

async function findBlob(key: string): Promise<Blob | undefined> {
  return (await caches.match(key, { cacheName: CACHE_NAME }))?.blob();
}

async function getBlob(path: string): Promise<Blob> {
  const blob = await findBlob(getCacheKey(path));
  if (!blob) throw new Error(`No file at ${path}`);
  return blob;
}

async function deleteBlob(key: string): Promise<void> {
  await (await caches.open(CACHE_NAME)).delete(key);
}

async function listCacheKeys(directoryPath: string): Promise<string[]> {
  const requests = await (await caches.open(CACHE_NAME)).keys();
  return requests
    .map((request) => request.url)
    .filter((key) => key.startsWith(getCacheKey(`${directoryPath}/`)));
}

export async function writeBlob(path: string, blob: Blob): Promise<void> {
  await (await caches.open(CACHE_NAME)).put(getCacheKey(path), new Response(blob));
}

export async function readBlobBytes(blob: Blob, range?: ByteRange): Promise<Uint8Array> {
  const slice = range ? blob.slice(range.offset, range.offset + range.length) : blob;
  return new Uint8Array(await slice.arrayBuffer());
}

export const browserFileStorage: FileStorage = {
  getUri: async (path) => URL.createObjectURL(await getBlob(path)),
  getFileSize: async (path) => (await findBlob(getCacheKey(path)))?.size ?? null,
  async getDirectorySize(path) {
    const blobs = await Promise.all((await listCacheKeys(path)).map(findBlob));
    return calculateSum(blobs.map((blob) => blob?.size ?? 0));
  },
  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  readBytes: async (path, range) => readBlobBytes(await getBlob(path), range),
  async writeBytes(path, bytes, options) {
    const existingBlob = options?.append ? await findBlob(getCacheKey(path)) : undefined;
    await writeBlob(path, new Blob([existingBlob ?? '', bytes.slice()]));
  },
  async moveFile(sourcePath, destinationPath) {
    await writeBlob(destinationPath, await getBlob(sourcePath));
    await deleteBlob(getCacheKey(sourcePath));
  },
  deleteFile: (path) => deleteBlob(getCacheKey(path)),
  async deleteDirectory(path) {
    await Promise.all((await listCacheKeys(path)).map(deleteBlob));
  },
  async deleteAllFiles() {
    await caches.delete(CACHE_NAME);
  },
};
