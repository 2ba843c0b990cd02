import type { ByteRange, ExternalFile, FilePicker, FileStorage, FileType, ShareSheet } from '@/ports/files';
import { concatenateBytes } from '@/utils/bytes';

function sliceBytes(bytes: Uint8Array, range?: ByteRange) {
  return range ? bytes.subarray(range.offset, range.offset + range.length) : bytes;
}

export class FakeFileStorage implements FileStorage {
  readonly files = new Map<string, Uint8Array>();
  freeBytes = 10 * 1024 ** 3;

  async getUri(path: string) {
    return `file:///storage/${path}`;
  }

  async getFileSize(path: string) {
    return this.files.get(path)?.length ?? null;
  }

  async getDirectorySize(path: string) {
    return this.listFiles(path).reduce((size, [, bytes]) => size + bytes.length, 0);
  }

  async getFreeBytes() {
    return this.freeBytes;
  }

  async readBytes(path: string, range?: ByteRange) {
    const bytes = this.files.get(path);
    if (!bytes) throw new Error(`No file at ${path}`);
    return sliceBytes(bytes, range);
  }

  async writeBytes(path: string, bytes: Uint8Array, options?: { append: boolean }) {
    const existingBytes = (options?.append && this.files.get(path)) || new Uint8Array();
    this.files.set(path, concatenateBytes([existingBytes, bytes]));
  }

  async moveFile(sourcePath: string, destinationPath: string) {
    this.files.set(destinationPath, await this.readBytes(sourcePath));
    this.files.delete(sourcePath);
  }

  async deleteFile(path: string) {
    this.files.delete(path);
  }

  async deleteDirectory(path: string) {
    for (const [filePath] of this.listFiles(path)) this.files.delete(filePath);
  }

  async deleteAllFiles() {
    this.files.clear();
  }

  private listFiles(directoryPath: string) {
    return [...this.files].filter(([path]) => path.startsWith(`${directoryPath}/`));
  }
}

export class FakeFilePicker implements FilePicker {
  /** The file that `pickFile` and `openFile` return. Null cancels the picker. */
  nextFile: ExternalFile | null = null;

  constructor(private readonly fileStorage: FileStorage) {}

  setNextFile(name: string, content: string | Uint8Array): ExternalFile {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    this.nextFile = {
      name,
      sizeBytes: bytes.length,
      readBytes: async (range) => sliceBytes(bytes, range),
      copyTo: (path) => this.fileStorage.writeBytes(path, bytes),
      release: async () => {},
    };
    return this.nextFile;
  }

  async pickFile() {
    return this.nextFile;
  }

  async openFile(uri: string) {
    if (!this.nextFile) throw new Error(`No file at ${uri}`);
    return this.nextFile;
  }
}

export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: ({ name: string; bytes: Uint8Array } & FileType)[] = [];

  constructor(private readonly fileStorage: FileStorage) {}

  async shareFile(path: string, fileType: FileType) {
    const name = path.slice(path.lastIndexOf('/') + 1);
    this.sharedFiles.push({ name, bytes: await this.fileStorage.readBytes(path), ...fileType });
  }
}
