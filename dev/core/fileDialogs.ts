import { getDocumentAsync } from 'expo-document-picker';
import type { FilePicker, ShareSheet } from '@/ports/files';
import { browserFileStorage, readBlobBytes, writeBlob } from './fileStorage';

export const browserFilePicker: FilePicker = {
  async pickFile(mimeType = '*/*') {
    const { assets } = await getDocumentAsync({ type: mimeType, base64: false });
    const file = assets?.[0].file;
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: (range) => readBlobBytes(file, range),
      copyTo: (path) => writeBlob(path, file),
      release: async () => URL.revokeObjectURL(assets[0].uri),
    };
  },

  async openFile(uri) {
    throw new Error(`A browser cannot open ${uri}`);
  },
};

/** Stands in for the share sheet by downloading the file. */
export const browserShareSheet: ShareSheet = {
  async shareFile(path) {
    const link = document.createElement('a');
    link.href = await browserFileStorage.getUri(path);
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
  },
};
