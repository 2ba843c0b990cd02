import type { CoreAdapters } from '@/ports/core';
import type { FileType } from '@/ports/files';

/** Holds only the last shared file: the receiving app may still read it after the sheet has closed. */
const EXPORT_DIRECTORY = 'exports';

export interface FileSharing {
  /** Writes `content` (a string as UTF-8) to a temporary file and opens the share sheet. */
  shareContent(fileName: string, content: string | Uint8Array, fileType: FileType): Promise<void>;
  /** Lets `writeFile` create the temporary file at `path` in `FileStorage`, then opens the share sheet. */
  shareFile(fileName: string, writeFile: (path: string) => Promise<void>, fileType: FileType): Promise<void>;
}

export function createFileSharing({ fileStorage, shareSheet }: CoreAdapters): FileSharing {
  const shareFile: FileSharing['shareFile'] = async (fileName, writeFile, fileType) => {
    const path = `${EXPORT_DIRECTORY}/${fileName}`;
    await fileStorage.deleteDirectory(EXPORT_DIRECTORY);
    await writeFile(path);
    await shareSheet.shareFile(path, fileType);
  };

  return {
    shareFile,
    shareContent(fileName, content, fileType) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      return shareFile(fileName, (path) => fileStorage.writeBytes(path, bytes), fileType);
    },
  };
}
