import { unzipSync } from 'fflate';
import JSZip from 'jszip';
import type { PointSource } from '@/database/export/replaceRecords';
import { RestoreError } from '@/domain/export/restoreError';
import { parseGpxPoints, parseGpxTrace } from '@/domain/gpx/parseGpx';
import type { ExternalFile } from '@/ports/files';
import { calculateSum } from '@/utils/math';
import { BYTES_PER_MB } from '@/utils/units';
import {
  DOCUMENT_ENTRY_NAME,
  getRouteEntryName,
  getRunEntryName,
  parseExportDocument,
  type ExportDocument,
} from './exportFormat';

/** The archive and one unpacked entry must fit in a phone's memory together. */
const MAX_ARCHIVE_BYTES = 512 * BYTES_PER_MB;
const MAX_ENTRY_BYTES = 200 * BYTES_PER_MB;
const MAX_UNPACKED_BYTES = 8192 * BYTES_PER_MB;

const ZIP_SIGNATURE = [0x50, 0x4b];

/** A validated export. Its readers reject with a `RestoreError` for an entry that is not valid GPX. */
export type OpenedExport = ExportDocument & PointSource;

/** Returns the unpacked size of each entry without unpacking any. JSZip does not expose these sizes. */
function readEntrySizes(bytes: Uint8Array): Map<string, number> {
  const sizes = new Map<string, number>();
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      sizes.set(name, originalSize);
      return false;
    },
  });
  return sizes;
}

async function loadArchive(bytes: Uint8Array): Promise<JSZip> {
  if (ZIP_SIGNATURE.some((byte, index) => bytes[index] !== byte)) throw new RestoreError('foreign');
  const sizesByName = readEntrySizes(bytes);
  if (!sizesByName.has(DOCUMENT_ENTRY_NAME)) throw new RestoreError('foreign');
  const sizes = [...sizesByName.values()];
  if (sizes.some((size) => size > MAX_ENTRY_BYTES) || calculateSum(sizes) > MAX_UNPACKED_BYTES) {
    throw new RestoreError('too_large');
  }
  return JSZip.loadAsync(bytes, { checkCRC32: true });
}

/** The zip, JSON and GPX readers each have errors of their own, and all of them mean damage here. */
function throwRestoreError(error: unknown): never {
  throw error instanceof RestoreError ? error : new RestoreError('damaged');
}

function getEntry(archive: JSZip, name: string): JSZip.JSZipObject {
  const entry = archive.file(name);
  if (!entry) throw new RestoreError('damaged');
  return entry;
}

function parseEntry<Result>(
  archive: JSZip,
  name: string,
  parseBytes: (bytes: Uint8Array) => Result,
): Promise<Result> {
  return getEntry(archive, name).async('uint8array').then(parseBytes).catch(throwRestoreError);
}

/** Checks the size, every checksum and every record of `file`, and changes nothing. */
export async function openExport(file: ExternalFile): Promise<OpenedExport> {
  if (file.sizeBytes > MAX_ARCHIVE_BYTES) throw new RestoreError('too_large');
  const archive = await loadArchive(await file.readBytes()).catch(throwRestoreError);
  const exportDocument = await parseEntry(archive, DOCUMENT_ENTRY_NAME, (bytes) =>
    parseExportDocument(JSON.parse(new TextDecoder().decode(bytes))),
  );
  const { routes, runs, turns } = exportDocument.records;
  const gpxNames = [
    ...routes.map(({ id }) => getRouteEntryName(id)),
    ...runs.map(({ id }) => getRunEntryName(id)),
  ];
  if (gpxNames.some((name) => !archive.file(name))) throw new RestoreError('damaged');

  const finishes = turns.filter(({ direction }) => direction === 'arrive');
  const finishIndexes = new Map(finishes.map(({ routeId, pointIndex }) => [routeId, pointIndex]));

  return {
    ...exportDocument,
    async readRoutePoints(routeId) {
      const points = await parseEntry(archive, getRouteEntryName(routeId), parseGpxPoints);
      // Turns refer to points by index, so they would not fit an entry that was edited in another app.
      if (finishIndexes.get(routeId) !== points.length - 1) throw new RestoreError('damaged');
      return points;
    },
    readTrace: (runId) => parseEntry(archive, getRunEntryName(runId), parseGpxTrace),
  };
}
