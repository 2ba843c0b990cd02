import type { Queries } from '@/database/database';
import { getRoutePoints } from '@/database/repositories/routes';
import { getTrace } from '@/database/repositories/traces';
import { listGpxRoutePreviews, listSavedRunPreviews } from '@/database/repositories/trackPreviews';
import { getBounds } from '@/domain/geo/bounds';
import type { Coordinate } from '@/domain/geo/coordinate';
import { createTrackLines } from '@/domain/paths/trackLines';
import { selectTracks, type TrackOutline } from '@/domain/paths/trackSelection';
import type { PathSource } from '@/ports/planner';

interface StoredTrack extends TrackOutline {
  /** Reads the full line, in parts between which the runner paused. */
  loadParts: () => Promise<Coordinate[][]>;
  /** Set once the track has been used. */
  lines?: Coordinate[][];
}

interface TrackSource extends Pick<PathSource, 'loadTracks'> {
  clearCache(): void;
}

async function listStoredTracks(queries: Queries): Promise<StoredTrack[]> {
  const [gpxRoutes, runs] = await Promise.all([listGpxRoutePreviews(queries), listSavedRunPreviews(queries)]);
  return [
    ...gpxRoutes.map(({ id, previewLine }) => ({
      previewLine,
      loadParts: async () => [await getRoutePoints(queries, id)],
    })),
    ...runs.map(({ id, previewLine }) => ({ previewLine, loadParts: () => getTrace(queries, id) })),
  ]
    .filter(({ previewLine }) => previewLine.length > 1)
    .map((track) => ({ ...track, bounds: getBounds(track.previewLine) }));
}

/** Supplies saved GPX routes and runs as paths. Planned routes are left out: they can cut across anything. */
export function createTrackSource(queries: Queries): TrackSource {
  let cache: { tracks?: StoredTrack[] } = {};

  return {
    async loadTracks(from, to, bounds) {
      // A read that `clearCache` overtakes is stored in the discarded object.
      const currentCache = cache;
      currentCache.tracks ??= await listStoredTracks(queries);
      const tracks = selectTracks(currentCache.tracks, from, to, bounds);
      for (const track of tracks) track.lines ??= (await track.loadParts()).flatMap(createTrackLines);
      return tracks.flatMap(({ lines = [] }) => lines);
    },
    clearCache() {
      cache = {};
    },
  };
}
