import { getBounds } from '../geo/bounds';
import type { Coordinate } from '../geo/coordinate';
import { getWorldSizePx, projectCoordinate } from '../geo/projection';
import { fitCamera } from './camera';
import { projectToFrame, type MapFrame } from './frame';

/** The spacing at a whole zoom. It doubles before the next whole zoom halves it again. */
const GRID_SPACING_PX = 32;

/** Returns SVG path data in the pixels of `frame`. */
export function createLinePath(frame: MapFrame, points: readonly Coordinate[]): string {
  const pixels = points.map((point) => projectToFrame(frame, point));
  return `M${pixels.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

/** Returns the path of `points`, fitted into a square of `sizePx` with a margin of `marginPx`. */
export function createFittedPath(points: readonly Coordinate[], sizePx: number, marginPx: number): string {
  if (points.length === 0) return '';
  const size = { width: sizePx, height: sizePx };
  const padding = { top: marginPx, right: marginPx, bottom: marginPx, left: marginPx };
  const camera = fitCamera(getBounds(points), size, padding);
  return createLinePath({ ...projectCoordinate(camera), zoom: camera.zoom, ...size }, points);
}

/** Returns a grid that is fixed to the ground, so that movement shows where no map does. */
export function createGridPath(frame: MapFrame): string {
  const spacingPx = GRID_SPACING_PX * 2 ** (frame.zoom % 1);
  const getOffsets = (center: number, lengthPx: number): string[] => {
    const startPx = center * getWorldSizePx(frame.zoom) - lengthPx / 2;
    const firstPx = Math.ceil(startPx / spacingPx) * spacingPx - startPx;
    const length = Math.ceil((lengthPx - firstPx) / spacingPx);
    return Array.from({ length }, (_, index) => (firstPx + index * spacingPx).toFixed(1));
  };
  return [
    ...getOffsets(frame.x, frame.width).map((x) => `M${x} 0V${frame.height}`),
    ...getOffsets(frame.y, frame.height).map((y) => `M0 ${y}H${frame.width}`),
  ].join('');
}
