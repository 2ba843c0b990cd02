import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import type { ExternalFile, FilePicker } from '@/ports/files';
import { deleteIfExists, getInboxDirectory, prepareStoredFile, readFileBytes } from './storedFiles';

function isTemporaryCopy(file: File): boolean {
  // iOS reports the same container both with and without the /private prefix.
  const uri = file.uri.replace('file:///private/', 'file:///');
  return [Paths.cache, getInboxDirectory()].some((directory) => uri.startsWith(directory.uri));
}

function createExternalFile(file: File, name: string): ExternalFile {
  return {
    name,
    sizeBytes: file.size,
    readBytes: (range) => readFileBytes(file, range),
    copyTo: (path) => file.copy(prepareStoredFile(path), { overwrite: true }),
    async release() {
      if (isTemporaryCopy(file)) deleteIfExists(file);
    },
  };
}

export const filePicker: FilePicker = {
  // Android providers label GPX, OPML and PBF files inconsistently, so the default accepts any type.
  async pickFile(mimeType = '*/*') {
    const { assets } = await getDocumentAsync({ type: mimeType, copyToCacheDirectory: true });
    return assets && createExternalFile(new File(assets[0].uri), assets[0].name);
  },

  async openFile(uri) {
    const file = new File(uri);
    // A content URI often ends in a row id instead of the file's name.
    return createExternalFile(file, file.extension ? file.name : '');
  },
};
