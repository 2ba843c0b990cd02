import { listRouteBookmarks } from '@/database/repositories/bookmarks';
import { getRoutePoints } from '@/database/repositories/routes';
import { getCumulativeDistances } from '@/domain/geo/line';
import { assertGpxSize, parseGpx, type GpxRoute } from '@/domain/gpx/parseGpx';
import { GPX_FILE_TYPE, writeRouteGpx } from '@/domain/gpx/writeGpx';
import { calculateElevationGainM } from '@/domain/routes/elevation';
import type { RouteSummary } from '@/domain/routes/types';
import type { GpxSource } from '@/store/gpxImportStore';
import { yieldToEventLoop } from '@/utils/async';
import { createFileName } from '@/utils/text';
import type { CoreServices } from '../core';

export type GpxImportStep = 'opening' | 'parsing' | 'measuring';

export type GpxPreview = GpxRoute & Pick<RouteSummary, 'distanceM' | 'elevationGainM'>;

export interface GpxFiles {
  /** Reads and measures a file without saving anything. Rejects with a `GpxError` for an unusable one. */
  previewGpxFile: (source: GpxSource, onStep?: (step: GpxImportStep) => void) => Promise<GpxPreview>;
  /** Opens the share sheet with the route's line and bookmarks. */
  exportRoute: (route: Pick<RouteSummary, 'id' | 'name'>) => Promise<void>;
}

export function createGpxFiles({ adapters, database, fileSharing }: CoreServices): GpxFiles {
  return {
    async previewGpxFile(source, onStep) {
      /** Lets the screen draw `step` before its synchronous work starts. */
      function beginStep(step: GpxImportStep): Promise<void> {
        onStep?.(step);
        return yieldToEventLoop();
      }

      const file = typeof source === 'string' ? await adapters.filePicker.openFile(source) : source;
      try {
        assertGpxSize(file.sizeBytes);
        await beginStep('opening');
        const bytes = await file.readBytes();
        await beginStep('parsing');
        const route = parseGpx(bytes, file.name);
        await beginStep('measuring');
        const distancesM = getCumulativeDistances(route.points);
        const elevationGainM = calculateElevationGainM(route.points, distancesM);
        return { ...route, distanceM: distancesM[distancesM.length - 1], elevationGainM };
      } finally {
        await file.release();
      }
    },

    async exportRoute({ id, name }) {
      const points = await getRoutePoints(database.queries, id);
      const bookmarks = await listRouteBookmarks(database.queries, id);
      const gpx = writeRouteGpx(name, points, bookmarks);
      await fileSharing.shareContent(createFileName(name, 'gpx'), gpx, GPX_FILE_TYPE);
    },
  };
}
