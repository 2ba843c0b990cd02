import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getHeartRateZone, getZoneRange, HEART_RATE_ZONES } from '@/domain/profile/heartRateZones';
import { AppText } from '../ui/AppText';

/** The five zones with the bpm at which each starts. The zone of `bpm` is highlighted. */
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
        return (
          <View key={zone} className="flex-1 gap-1">
            <View className={`items-center rounded-lg py-1.5 ${isCurrent ? 'bg-accent-fill' : 'bg-edge'}`}>
              <AppText variant="chip" tone={isCurrent ? 'onFill' : 'secondary'}>
                Z{zone}
              </AppText>
            </View>
            <AppText variant="numberSmall" tone="secondary" className="text-center">
              {getZoneRange(zone, maxHr).minBpm}+
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
