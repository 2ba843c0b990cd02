import JSZip from 'jszip';
import type { SqlValue } from '@/ports/sql';
import type { Services } from '@/services';
import type { ExportDocument } from '@/services/data/exportFormat';
import { storeSampleData } from './factories/sampleData';
import type { Fakes } from './fakes';
import { openTestServices } from './openTestServices';

interface Installation {
  services: Services;
  fakes: Fakes;
}

export async function openWithSampleData(): Promise<Installation> {
  const { services, fakes } = await openTestServices();
  await storeSampleData(services, fakes);
  return { services, fakes };
}

export async function createExport({ services, fakes }: Installation): Promise<Uint8Array> {
  await services.data.exportAllData();
  return fakes.shareSheet.sharedFiles.at(-1)!.bytes;
}

export function openExport({ services, fakes }: Installation, content: Uint8Array | string) {
  return services.data.openExport(fakes.filePicker.setNextFile('export.zip', content));
}

export async function restoreExport(installation: Installation, bytes: Uint8Array) {
  await installation.services.data.restoreExport(await openExport(installation, bytes));
}

export async function editArchive(bytes: Uint8Array, editEntries: (archive: JSZip) => unknown) {
  const archive = await JSZip.loadAsync(bytes);
  await editEntries(archive);
  return archive.generateAsync({ type: 'uint8array' });
}

export function editDocument(bytes: Uint8Array, editFields: (exportDocument: ExportDocument) => unknown) {
  return editArchive(bytes, async (archive) => {
    const exportDocument = JSON.parse(await archive.file('farstride.json')!.async('text'));
    editFields(exportDocument);
    archive.file('farstride.json', JSON.stringify(exportDocument));
  });
}

/** Returns the rows of every table, read without the app's own queries. */
export async function dumpTables({ fakes: { sqlConnection } }: Installation) {
  const tables: Record<string, SqlValue[][]> = {};
  const names = await sqlConnection.execute(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
  );
  for (const [name] of names) tables[String(name)] = await sqlConnection.execute(`SELECT * FROM ${name}`);
  return tables;
}

/** Returns everything that is stored. Traces replace their batches, whose boundaries carry no meaning. */
export async function dumpData(installation: Installation) {
  const { run, settings } = installation.services;
  const runs = await run.listRuns();
  return {
    ...(await dumpTables(installation)),
    trace_batches: await Promise.all(runs.map(({ id }) => run.getTrace(id))),
    settings: settings.store.getState(),
  };
}
