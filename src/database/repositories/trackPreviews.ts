import { desc, eq } from 'drizzle-orm';
import type { Coordinate } from '@/domain/geo/coordinate';
import type { Queries } from '../database';
import { routes } from '../schema/routes';
import { runs } from '../schema/runs';

interface TrackPreview {
  id: string;
  previewLine: Coordinate[];
}

/** Newest first. */
export function listGpxRoutePreviews(queries: Queries): Promise<TrackPreview[]> {
  return queries
    .select({ id: routes.id, previewLine: routes.previewLine })
    .from(routes)
    .where(eq(routes.source, 'gpx'))
    .orderBy(desc(routes.createdAt));
}

/** Newest first. */
export function listSavedRunPreviews(queries: Queries): Promise<TrackPreview[]> {
  return queries
    .select({ id: runs.id, previewLine: runs.previewLine })
    .from(runs)
    .where(eq(runs.state, 'saved'))
    .orderBy(desc(runs.endedAt));
}
