import { memo, type ReactNode } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import { MAP_LINE_STYLES } from '@/constants/mapStyles';
import { PALETTES, type ColorScheme } from '@/constants/theme';
import { getMetersPerPixel } from '@/domain/geo/projection';
import { getLineWidthScale } from '@/domain/map/levelOfDetail';
import type { MapLine } from '@/domain/map/types';
import { convertToLatLng } from './conversions';

interface GoogleLineProps extends Omit<MapLine, 'id'> {
  zoom: number;
  zIndex: number;
  colorScheme: ColorScheme;
}

export const GoogleLine = memo(function GoogleLine({
  kind,
  points,
  zoom,
  zIndex,
  colorScheme,
}: GoogleLineProps): ReactNode {
  const { color, width, dashPattern } = MAP_LINE_STYLES[kind];
  // Google measures dashes in meters on iOS and in physical pixels on Android.
  const dashScale = Platform.OS === 'ios' ? getMetersPerPixel(points[0].lat, zoom) : PixelRatio.get();
  return (
    <Polyline
      coordinates={points.map(convertToLatLng)}
      strokeColor={PALETTES[colorScheme][color]}
      strokeWidth={dashPattern ? width : width * getLineWidthScale(zoom)}
      lineDashPattern={dashPattern?.map((length) => length * dashScale)}
      // With round caps, Android draws dots instead of dashes.
      lineCap={dashPattern ? 'butt' : 'round'}
      zIndex={zIndex}
    />
  );
});
