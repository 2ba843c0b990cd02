import { eq, getTableColumns } from 'drizzle-orm';
import type { Download } from '@/domain/podcasts/download';
import type { Queries } from '../database';
import { downloads } from '../schema/podcasts';

/** Returns the queue in order. */
export function listDownloads(queries: Queries): Promise<Download[]> {
  const { sequenceNumber, ...columns } = getTableColumns(downloads);
  return queries.select(columns).from(downloads).orderBy(sequenceNumber);
}

export async function insertDownload(queries: Queries, download: Download): Promise<void> {
  await queries.insert(downloads).values(download);
}

export async function updateDownload(
  queries: Queries,
  episodeId: string,
  changes: Partial<Download>,
): Promise<void> {
  await queries.update(downloads).set(changes).where(eq(downloads.episodeId, episodeId));
}

export async function deleteDownload(queries: Queries, episodeId: string): Promise<void> {
  await queries.delete(downloads).where(eq(downloads.episodeId, episodeId));
}
