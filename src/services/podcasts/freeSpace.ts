import type { FileStorage } from '@/ports/files';
import { BYTES_PER_MB } from '@/utils/units';

/** Kept free, so that podcasts never leave a run without room for its trace. */
const RESERVED_BYTES = 50 * BYTES_PER_MB;

/** Returns how much more audio may be stored. It is negative when the reserve is already in use. */
export async function getUsableBytes(fileStorage: FileStorage): Promise<number> {
  return (await fileStorage.getFreeBytes()) - RESERVED_BYTES;
}
