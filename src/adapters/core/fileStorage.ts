import { Paths } from 'expo-file-system';
import type { FileStorage } from '@/ports/files';
import {
  deleteIfExists,
  getInboxDirectory,
  getStoredDirectory,
  getStoredFile,
  prepareStoredFile,
  readFileBytes,
} from './storedFiles';

/** On Android, expo-asset copies the fonts and the place index to the cache, once for each launch. */
const ASSET_COPY_PREFIX = 'ExponentAsset-';

export const fileStorage: FileStorage = {
  getUri: async (path) => getStoredFile(path).uri,

  async getFileSize(path) {
    const file = getStoredFile(path);
    return file.exists ? file.size : null;
  },

  async getDirectorySize(path) {
    const directory = getStoredDirectory(path);
    return directory.exists ? (directory.size ?? 0) : 0;
  },

  getFreeBytes: async () => Paths.availableDiskSpace,

  readBytes: (path, range) => readFileBytes(getStoredFile(path), range),

  async writeBytes(path, bytes, options) {
    await prepareStoredFile(path).write(bytes, options);
  },

  async moveFile(sourcePath, destinationPath) {
    await getStoredFile(sourcePath).move(prepareStoredFile(destinationPath), { overwrite: true });
  },

  deleteFile: async (path) => deleteIfExists(getStoredFile(path)),

  deleteDirectory: async (path) => deleteIfExists(getStoredDirectory(path)),

  async deleteAllFiles() {
    const directories = [getStoredDirectory(), getInboxDirectory(), Paths.cache].filter(
      ({ exists }) => exists,
    );
    for (const entry of directories.flatMap((directory) => directory.list())) {
      if (!entry.name.startsWith(ASSET_COPY_PREFIX)) deleteIfExists(entry);
    }
  },
};
