export interface ByteRange {
  offset: number;
  length: number;
}

/** The app's private files. Paths are relative, because the iOS container moves with each update. */
export interface FileStorage {
  /** Returns a URI that players and image views can load. It must not be stored. */
  getUri(path: string): Promise<string>;
  /** Returns null when the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Returns the total size of the files below `path`; 0 when it does not exist. */
  getDirectorySize(path: string): Promise<number>;
  getFreeBytes(): Promise<number>;
  readBytes(path: string, range?: ByteRange): Promise<Uint8Array>;
  /** Creates missing directories. Replaces an existing file unless `append` is set. */
  writeBytes(path: string, bytes: Uint8Array, options?: { append: boolean }): Promise<void>;
  /** Creates missing directories and replaces an existing destination. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Does nothing when the directory does not exist. */
  deleteDirectory(path: string): Promise<void>;
  /** Deletes every stored file and every cached file. Databases and bundled assets stay. */
  deleteAllFiles(): Promise<void>;
}

/** A file from outside the app. Nothing is read until `readBytes` or `copyTo` is called. */
export interface ExternalFile {
  /** Empty when another app passed a URI that contains no file name. */
  name: string;
  sizeBytes: number;
  /** A `range` that passes the end of the file returns fewer bytes. */
  readBytes(range?: ByteRange): Promise<Uint8Array>;
  /** Copies the file to `path` in `FileStorage`. */
  copyTo(path: string): Promise<void>;
  /** Deletes the temporary copy that the system made for the app, if any. The original stays. */
  release(): Promise<void>;
}

export interface FilePicker {
  /** Returns null when the runner cancels. */
  pickFile(mimeType?: string): Promise<ExternalFile | null>;
  /** Opens a `file:` or `content:` URI that another app passed in. */
  openFile(uri: string): Promise<ExternalFile>;
}

export interface FileType {
  /** Used on Android. iOS reads the type from the file's extension. */
  mimeType: string;
}

export interface ShareSheet {
  /** Presents the file at `path` in `FileStorage`. It resolves on cancellation too. */
  shareFile(path: string, fileType: FileType): Promise<void>;
}
