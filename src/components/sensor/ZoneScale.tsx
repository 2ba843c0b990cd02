import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ZONE_FILL_CLASSES } from '@/constants/theme';
import { getHeartRateZone, getZoneRange, HEART_RATE_ZONES } from '@/domain/profile/heartRateZones';
import { AppText } from '../ui/AppText';

/** The five zones with the bpm at which each starts. The zone of `bpm` is raised. */
export function ZoneScale({ bpm, maxHr }: { bpm: number | null; maxHr: number }): ReactNode {
  const currentZone = bpm === null ? null : getHeartRateZone(bpm, maxHr);
  return (
    <View
      accessible
      role="img"
      aria-label={currentZone ? `Zone ${currentZone}` : 'No zone'}
      className="flex-row gap-1"
    >
      {HEART_RATE_ZONES.map((zone) => {
        const isCurrent = zone === currentZone;
        const tone = isCurrent ? 'primary' : 'secondary';
        return (
          <View key={zone} className="flex-1">
            <View className="mb-2 h-6 justify-end">
              <View className={`rounded-md ${ZONE_FILL_CLASSES[zone]} ${isCurrent ? 'h-6' : 'h-2'}`} />
            </View>
            <AppText variant="chip" tone={tone} className="text-center">
              Z{zone}
            </AppText>
            <AppText variant="numberSmall" tone={tone} className="text-center">
              {getZoneRange(zone, maxHr).minBpm}+
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
