import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Coordinate } from '@/domain/geo/coordinate';
import { createFittedPath } from '@/domain/map/svgPaths';
import { usePalette } from '@/hooks/useTheme';

/** The thumbnail is drawn at this size and scaled to the requested one. */
const VIEW_BOX_SIZE = 84;
const MARGIN = 9;
const GRID_PATH = [14, 28, 42, 56, 70].map((offset) => `M${offset} 0V84M0 ${offset}H84`).join('');

interface RouteThumbnailProps {
  previewLine: readonly Coordinate[];
  size?: number;
  /** Tints the inside of a closed outline. */
  isFilled?: boolean;
}

export function RouteThumbnail({
  previewLine,
  size = VIEW_BOX_SIZE,
  isFilled = false,
}: RouteThumbnailProps): ReactNode {
  const palette = usePalette();
  const path = useMemo(() => createFittedPath(previewLine, VIEW_BOX_SIZE, MARGIN), [previewLine]);
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-chip bg-map-background"
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        <Path d={GRID_PATH} stroke={palette.mapGrid} strokeWidth={1} />
        <Path
          d={path}
          fill={isFilled ? palette.accent : 'none'}
          fillOpacity={0.15}
          stroke={palette.accent}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
