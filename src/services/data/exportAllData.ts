import { readRecords } from '@/database/export/readRecords';
import { getRoutePoints } from '@/database/repositories/routes';
import { getTrace } from '@/database/repositories/traces';
import { writeRouteGpx, writeRunGpx } from '@/domain/gpx/writeGpx';
import { writeOpml } from '@/domain/podcasts/opml';
import { yieldToEventLoop } from '@/utils/async';
import { getDayKey } from '@/utils/dayKey';
import type { CoreServices } from '../core';
import {
  DOCUMENT_ENTRY_NAME,
  EXPORT_HEADER,
  getRouteEntryName,
  getRunEntryName,
  SUBSCRIPTIONS_ENTRY_NAME,
} from './exportFormat';
import { createZipWriter, type ZipWriter } from './zipWriter';

const ZIP_FILE_TYPE = { mimeType: 'application/zip' };

export interface ExportOptions {
  /** Receives the finished fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Aborting ends the export without opening the share sheet. */
  signal?: AbortSignal;
}

interface GpxEntry {
  name: string;
  createText: () => Promise<string>;
}

/** Adds the JSON and OPML entries, and returns the GPX entries that they refer to. */
async function addRecords(
  zip: ZipWriter,
  { adapters, database, settings }: CoreServices,
  date: Date,
): Promise<GpxEntry[]> {
  const { queries } = database;
  const records = await database.runTransaction(readRecords);
  const header = { ...EXPORT_HEADER, exportedAt: date.toISOString(), appVersion: adapters.system.appVersion };
  await zip.addEntry(
    DOCUMENT_ENTRY_NAME,
    JSON.stringify({ ...header, settings: settings.store.getState(), records }),
  );
  await zip.addEntry(SUBSCRIPTIONS_ENTRY_NAME, writeOpml(records.podcastFeeds));

  const routeEntries = records.routes.map(({ id, name }) => ({
    name: getRouteEntryName(id),
    createText: async () => writeRouteGpx(name, await getRoutePoints(queries, id)),
  }));
  const runEntries = records.runs.map(({ id, routeName, startedAt }) => ({
    name: getRunEntryName(id),
    createText: async () =>
      writeRunGpx(`${routeName ?? 'Free run'} ${getDayKey(startedAt)}`, await getTrace(queries, id)),
  }));
  return [...routeEntries, ...runEntries];
}

export async function exportAllData(
  core: CoreServices,
  { onProgress, signal }: ExportOptions = {},
): Promise<void> {
  const date = new Date(core.adapters.clock.now());
  const zip = createZipWriter(core.adapters.fileStorage, date);
  const gpxEntries = await addRecords(zip, core, date);

  for (const [index, entry] of gpxEntries.entries()) {
    if (signal?.aborted) break;
    await zip.addEntry(entry.name, await entry.createText());
    onProgress?.((index + 1) / gpxEntries.length);
    await yieldToEventLoop();
  }
  if (signal?.aborted) return;
  await core.fileSharing.shareFile(
    `farstride-${getDayKey(date.getTime())}.zip`,
    zip.writeArchive,
    ZIP_FILE_TYPE,
  );
}
