import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MAP_LINE_STYLES } from '@/constants/mapStyles';
import type { MapFrame } from '@/domain/map/frame';
import { getLineWidthScale } from '@/domain/map/levelOfDetail';
import { createLinePath } from '@/domain/map/svgPaths';
import type { MapLine } from '@/domain/map/types';
import { usePalette } from '@/hooks/useTheme';

const LinePath = memo(function LinePath({
  frame,
  kind,
  points,
}: Omit<MapLine, 'id'> & { frame: MapFrame }): ReactNode {
  const { color, width, dashPattern } = MAP_LINE_STYLES[kind];
  return (
    <Path
      testID={`map-line-${kind}`}
      d={createLinePath(frame, points)}
      fill="none"
      stroke={usePalette()[color]}
      strokeWidth={dashPattern ? width : width * getLineWidthScale(frame.zoom)}
      strokeDasharray={dashPattern}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

/** An SVG of its own, so that the ground is not rasterized again when a line changes with each fix. */
export function LineLayer({ frame, lines }: { frame: MapFrame; lines: readonly MapLine[] }): ReactNode {
  if (lines.length === 0) return null;
  return (
    <Svg width={frame.width} height={frame.height} style={StyleSheet.absoluteFill}>
      {lines.map(({ id, kind, points }) => (
        // On iOS a path keeps a dash pattern whose prop is removed, so a new kind needs a new path.
        <LinePath key={`${id}:${kind}`} frame={frame} kind={kind} points={points} />
      ))}
    </Svg>
  );
}
