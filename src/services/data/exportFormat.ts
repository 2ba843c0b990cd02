import { z } from 'zod';
import { recordsSchema, type ExportRecords } from '@/database/export/recordsSchema';
import { RestoreError } from '@/domain/export/restoreError';
import { preferencesSchema } from '@/domain/profile/preferences';
import { profileSchema } from '@/domain/profile/profile';

export const EXPORT_HEADER = { format: 'farstride-export', version: 1 } as const;

export const DOCUMENT_ENTRY_NAME = 'farstride.json';
export const SUBSCRIPTIONS_ENTRY_NAME = 'subscriptions.opml';

export function getRouteEntryName(routeId: string): string {
  return `routes/${routeId}.gpx`;
}

export function getRunEntryName(runId: string): string {
  return `runs/${runId}.gpx`;
}

const headerSchema = z.object({ format: z.literal(EXPORT_HEADER.format), version: z.int().positive() });

const documentSchema = headerSchema.extend({
  exportedAt: z.iso.datetime(),
  appVersion: z.string(),
  settings: z.object({ profile: profileSchema, preferences: preferencesSchema }),
  records: recordsSchema,
});

export type ExportDocument = z.infer<typeof documentSchema>;

/** True when `ids` are unique and include each non-null one of `references`. */
function containsReferences(ids: string[], references: (string | null)[]): boolean {
  const idSet = new Set(ids);
  return (
    idSet.size === ids.length && references.every((reference) => reference === null || idSet.has(reference))
  );
}

function hasValidReferences(records: ExportRecords): boolean {
  const { routes, routeLines, turns, runs, bookmarks, coachMessages, podcastFeeds, episodes } = records;
  const getIds = (rows: { id: string }[]): string[] => rows.map((row) => row.id);
  const routeReferences = [routeLines, turns, runs, bookmarks].flat().map((row) => row.routeId);
  const runReferences = [...bookmarks.map((row) => row.runId), ...coachMessages.map((row) => row.basisRunId)];
  const lineRouteIds = routeLines.map((line) => line.routeId);
  const feedReferences = episodes.map((episode) => episode.feedId);
  const episodeReferences = records.playQueueEntries.map((entry) => entry.episodeId);
  return (
    containsReferences(getIds(routes), routeReferences) &&
    containsReferences(lineRouteIds, getIds(routes)) &&
    containsReferences(getIds(runs), runReferences) &&
    containsReferences(getIds(podcastFeeds), feedReferences) &&
    containsReferences(getIds(episodes), episodeReferences)
  );
}

/** Validates the parsed JSON entry, or throws a `RestoreError`. */
export function parseExportDocument(json: unknown): ExportDocument {
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new RestoreError('foreign');
  if (header.data.version > EXPORT_HEADER.version) throw new RestoreError('newer_version');
  const result = documentSchema.safeParse(json);
  if (!result.success || !hasValidReferences(result.data.records)) throw new RestoreError('damaged');
  // Zod's copy reorders the keys of nested values, and the records must be stored as they were.
  return { ...result.data, records: (json as ExportDocument).records };
}
