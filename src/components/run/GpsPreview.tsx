import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { getGpsReadiness, type GpsReadiness } from '@/domain/run/gpsReadiness';
import { useCurrentPosition } from '@/hooks/run/useCurrentPosition';
import { useNow } from '@/hooks/useDeviceState';
import { AppMap } from '../map/AppMap';
import { ContourIllustration } from '../ui/ContourIllustration';
import type { IconName } from '../ui/Icon';
import { MapChip } from './MapChip';

const STALE_FIX_CHECK_INTERVAL_MS = 5000;

const READINESS_CHIPS: Record<GpsReadiness, { icon: IconName; tone: Tone; label: string }> = {
  searching: { icon: 'locate', tone: 'secondary', label: 'Searching for GPS' },
  weak: { icon: 'warning', tone: 'warning', label: 'Weak GPS: find open sky' },
  ready: { icon: 'checkmark-circle', tone: 'accent', label: 'GPS ready' },
};

/** Where the phone thinks the runner is, and whether that is good enough to start. */
export function GpsPreview(): ReactNode {
  const fix = useCurrentPosition();
  const readiness = getGpsReadiness(fix, useNow(STALE_FIX_CHECK_INTERVAL_MS));
  return (
    <View className="h-40 justify-center overflow-hidden rounded-chip bg-map-background">
      {fix ? (
        <AppMap
          label="Map of your position"
          className="flex-1"
          isInScrollView
          focus={{ mode: 'follow', isHeadingUp: false }}
          position={{ lat: fix.lat, lon: fix.lon, headingDeg: null }}
        />
      ) : (
        <ContourIllustration icon="locate" tone="accent" />
      )}
      <View className="absolute left-2 top-2">
        <MapChip {...READINESS_CHIPS[readiness]} />
      </View>
    </View>
  );
}
