import { decode as decodeBase64 } from 'base64-arraybuffer';
import JSZip from 'jszip';
import type { FileStorage } from '@/ports/files';
import { concatenateBytes } from '@/utils/bytes';
import { BYTES_PER_MB } from '@/utils/units';

/** The fastest level: compression runs in JavaScript, and higher levels gain little on coordinates. */
const ZIP_OPTIONS = { compression: 'DEFLATE', compressionOptions: { level: 1 } } as const;
const WRITE_BUFFER_BYTES = 4 * BYTES_PER_MB;

export interface ZipWriter {
  addEntry: (name: string, text: string) => Promise<void>;
  /** Writes the archive to `path` piece by piece, so that it is never in memory twice. */
  writeArchive: (path: string) => Promise<void>;
}

function streamArchive(archive: JSZip, appendBytes: (bytes: Uint8Array) => Promise<void>): Promise<void> {
  const stream = archive.generateInternalStream({ ...ZIP_OPTIONS, type: 'uint8array' });
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  let pendingWrite = Promise.resolve();

  function flushChunks(): Promise<void> {
    const bytes = concatenateBytes(chunks.splice(0));
    byteCount = 0;
    // A paused stream still delivers the rest of its current entry, so writes are chained.
    pendingWrite = pendingWrite.then(() => appendBytes(bytes));
    return pendingWrite;
  }

  return new Promise((resolve, reject) => {
    stream.on('data', (chunk) => {
      chunks.push(chunk);
      byteCount += chunk.length;
      if (byteCount < WRITE_BUFFER_BYTES) return;
      stream.pause();
      flushChunks().then(() => stream.resume(), reject);
    });
    stream.on('error', reject);
    stream.on('end', () => flushChunks().then(resolve, reject));
    stream.resume();
  });
}

export function createZipWriter(fileStorage: FileStorage, date: Date): ZipWriter {
  const archive = new JSZip();
  return {
    // JSZip keeps an added file uncompressed until the end, but keeps the files of a loaded archive
    // compressed and later copies them as they are. So each entry is packed alone and then loaded.
    async addEntry(name, text) {
      const entry = new JSZip().file(name, new TextEncoder().encode(text), { date, createFolders: false });
      await archive.loadAsync(decodeBase64(await entry.generateAsync({ ...ZIP_OPTIONS, type: 'base64' })));
    },
    writeArchive: (path) =>
      streamArchive(archive, (bytes) => fileStorage.writeBytes(path, bytes, { append: true })),
  };
}
