import { expandBounds } from '@/domain/geo/bounds';
import { getFrameBounds, type MapFrame } from '@/domain/map/frame';
import { getLevelOfDetail } from '@/domain/map/levelOfDetail';
import { drawCell, type CellDrawing, type DrawingOptions } from '@/domain/map/wayDrawing';
import type { WayCell } from '@/domain/ways/types';
import { yieldToEventLoop } from '@/utils/async';
import type { CellLoader } from './cellLoader';

/** Half the longest stored segment, so that one which crosses the frame has a point within this margin. */
const CLIP_MARGIN_M = 120;
const POINTS_PER_SLICE = 20_000;

const lastDrawings = new WeakMap<WayCell, { options: DrawingOptions; drawing: CellDrawing }>();

function getCachedDrawing(cell: WayCell, { zoom, layers, bounds }: DrawingOptions): CellDrawing | undefined {
  const last = lastDrawings.get(cell);
  const isCurrent =
    last?.options.zoom === zoom && last.options.layers === layers && last.options.bounds === bounds;
  return isCurrent ? last.drawing : undefined;
}

/** Returns the ways in `frame`. Panning draws only the cells that come into view. */
export async function drawWays(
  { loadWayCells }: CellLoader,
  frame: MapFrame,
  signal?: AbortSignal,
): Promise<CellDrawing[]> {
  const detail = getLevelOfDetail(frame);
  if (!detail) return [];
  const frameBounds = getFrameBounds(frame);
  const bounds = detail.isClipped ? expandBounds(frameBounds, CLIP_MARGIN_M) : null;
  const options = { zoom: Math.ceil(frame.zoom), layers: detail.layers, bounds };

  const drawings: CellDrawing[] = [];
  let slicePointCount = 0;
  for (const cell of await loadWayCells(frameBounds, detail.level)) {
    if (slicePointCount > POINTS_PER_SLICE) {
      await yieldToEventLoop();
      slicePointCount = 0;
    }
    if (signal?.aborted) break;
    let drawing = getCachedDrawing(cell, options);
    if (!drawing) {
      drawing = drawCell(cell, options);
      lastDrawings.set(cell, { options, drawing });
      slicePointCount += cell.latitudesE7.length;
    }
    drawings.push(drawing);
  }
  return drawings.filter(({ paths }) => Object.values(paths).some((path) => path !== ''));
}
