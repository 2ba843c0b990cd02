import type { ColorName } from './theme';

interface LineStyle {
  color: ColorName;
  width: number;
  /** Lengths of a dash and of a gap, in points. */
  dashPattern?: [number, number];
}

/** Shared by both maps, and keyed by `MapLineKind`. */
export const MAP_LINE_STYLES: Record<'route' | 'trace' | 'straight' | 'guide', LineStyle> = {
  route: { color: 'accent', width: 5.5 },
  trace: { color: 'mapTrace', width: 5.5 },
  straight: { color: 'accent', width: 4, dashPattern: [7, 9] },
  guide: { color: 'danger', width: 3.5, dashPattern: [3, 8] },
};

/** The square that each marker is centered in, and its touch target. */
export const MARKER_SIZE = 44;
