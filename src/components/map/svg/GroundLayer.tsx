import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import type { ColorName } from '@/constants/theme';
import { projectToFrame, type MapFrame } from '@/domain/map/frame';
import { createGridPath } from '@/domain/map/svgPaths';
import { WAY_LAYERS, type CellDrawing, type WayLayer } from '@/domain/map/wayDrawing';
import { usePalette } from '@/hooks/useTheme';
import { clamp } from '@/utils/math';

/** Widths are in points at `REFERENCE_ZOOM`. */
const LAYER_STYLES: Record<WayLayer, { color: ColorName; width: number; dashPattern?: number[] }> = {
  path: { color: 'mapPath', width: 1, dashPattern: [3.5, 2.5] },
  service: { color: 'mapRoad', width: 1.1 },
  minorRoad: { color: 'mapRoad', width: 2 },
  majorRoad: { color: 'mapRoad', width: 3.2 },
};
const REFERENCE_ZOOM = 14;
const WIDTH_GROWTH_PER_ZOOM = 1.25;

interface GroundLayerProps {
  frame: MapFrame;
  drawings: readonly CellDrawing[];
}

function CellPaths({ frame, drawing }: { frame: MapFrame; drawing: CellDrawing }): ReactNode {
  const palette = usePalette();
  const { x, y } = projectToFrame(frame, drawing.origin);
  const scale = 2 ** (frame.zoom - drawing.zoom);
  const strokeScale = clamp(WIDTH_GROWTH_PER_ZOOM ** (frame.zoom - REFERENCE_ZOOM), 0.5, 2.5) / scale;
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} fill="none" strokeLinejoin="round">
      {WAY_LAYERS.filter((layer) => drawing.paths[layer] !== '').map((layer) => {
        const { color, width, dashPattern } = LAYER_STYLES[layer];
        return (
          <Path
            key={layer}
            d={drawing.paths[layer]}
            stroke={palette[color]}
            strokeWidth={width * strokeScale}
            strokeLinecap={dashPattern ? 'butt' : 'round'}
            strokeDasharray={dashPattern?.map((length) => length * strokeScale)}
          />
        );
      })}
    </G>
  );
}

/** The paths and roads of the offline maps, or a grid where there are none. */
export const GroundLayer = memo(function GroundLayer({ frame, drawings }: GroundLayerProps): ReactNode {
  const palette = usePalette();
  return (
    <Svg width={frame.width} height={frame.height} style={StyleSheet.absoluteFill}>
      {drawings.length === 0 && (
        <Path testID="map-grid" d={createGridPath(frame)} stroke={palette.mapGrid} strokeWidth={1} />
      )}
      {drawings.map((drawing) => (
        <CellPaths key={drawing.id} frame={frame} drawing={drawing} />
      ))}
    </Svg>
  );
});
