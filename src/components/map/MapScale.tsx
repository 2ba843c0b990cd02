import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getMetersPerPixel } from '@/domain/geo/projection';
import { getScaleBar } from '@/domain/map/scaleBar';
import type { MapLocation } from '@/domain/map/types';
import { useUnits } from '@/hooks/useSettings';
import { MapCaption } from './MapCaption';

export function MapScale({ location, marginLeft }: { location: MapLocation; marginLeft: number }): ReactNode {
  const { widthPx, label } = getScaleBar(getMetersPerPixel(location.lat, location.zoom), useUnits());
  return (
    <View aria-hidden className="flex-row items-center gap-0.5" style={{ marginLeft, pointerEvents: 'none' }}>
      <View className="h-1.5 border border-t-0 border-secondary" style={{ width: widthPx }} />
      <MapCaption text={label} />
    </View>
  );
}
