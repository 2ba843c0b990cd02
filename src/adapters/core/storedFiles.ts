import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { ByteRange } from '@/ports/files';

/** Below Documents, beside expo-sqlite's `SQLite` directory. */
const ROOT_DIRECTORY_NAME = 'files';

/** expo-file-system leaves characters such as brackets unescaped, and its Android side rejects them. */
function getStoredUri(path: string): string {
  return [Paths.join(Paths.document, ROOT_DIRECTORY_NAME), ...path.split('/').map(encodeURIComponent)].join(
    '/',
  );
}

export function getStoredDirectory(path = ''): Directory {
  return new Directory(getStoredUri(path));
}

export function getStoredFile(path: string): File {
  return new File(getStoredUri(path));
}

/** Returns the file at `path` after creating its parent directories. */
export function prepareStoredFile(path: string): File {
  const file = getStoredFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export async function readFileBytes(file: File, range?: ByteRange): Promise<Uint8Array> {
  if (!range) return file.bytes();
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = range.offset;
    return await handle.readBytes(range.length);
  } finally {
    handle.close();
  }
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** iOS copies a file that is opened with the app into this directory. */
export function getInboxDirectory(): Directory {
  return new Directory(Paths.document, 'Inbox');
}
