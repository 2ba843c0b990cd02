import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ZONE_FILL_CLASSES } from '@/constants/theme';
import { getMaxHeartRate, getZoneRange, HEART_RATE_ZONES } from '@/domain/profile/heartRateZones';
import { useNow } from '@/hooks/useDeviceState';
import { useProfile } from '@/hooks/useSettings';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { PressableCard } from '../ui/PressableCard';
import { SEX_OPTIONS } from './ProfileInputs';
import { ProfileSheet } from './ProfileSheet';

function ZoneChart({ maxHr }: { maxHr: number }): ReactNode {
  return (
    <View className="flex-row items-end gap-1">
      {HEART_RATE_ZONES.map((zone) => {
        const { minBpm, maxBpm } = getZoneRange(zone, maxHr);
        return (
          <View key={zone} className="flex-1 gap-1">
            <View
              className={`items-center justify-center rounded-md ${ZONE_FILL_CLASSES[zone]}`}
              style={{ height: 18 + 5 * zone }}
            >
              <AppText variant="chip" tone="onFill">{`Z${zone}`}</AppText>
            </View>
            <AppText variant="tab" tone="secondary" numberOfLines={1} className="text-center">
              {`${minBpm}–${maxBpm}`}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

export function ProfileCard(): ReactNode {
  const profile = useProfile();
  const now = useNow();
  const [isEditing, setIsEditing] = useState(false);
  if (!profile) return null;

  const maxHr = getMaxHeartRate(profile, now);
  const sexLabel = profile.sex && SEX_OPTIONS.find((option) => option.value === profile.sex)?.label;
  return (
    <>
      <PressableCard
        accessibilityHint="Edits your profile"
        onPress={() => setIsEditing(true)}
        className="gap-2"
      >
        <View className="flex-row items-start gap-2">
          <View className="flex-1 gap-1">
            <AppText variant="overline" tone="secondary">
              Profile and zones
            </AppText>
            <AppText variant="subheading">
              {[`Born ${profile.birthYear}`, sexLabel].filter(Boolean).join(' · ')}
            </AppText>
            <AppText variant="caption" tone="secondary">
              {`Max heart rate ${maxHr} bpm${profile.maxHr === null ? ', estimated' : ''}`}
            </AppText>
          </View>
          <Icon name="create-outline" size={22} tone="accent" />
        </View>
        <ZoneChart maxHr={maxHr} />
      </PressableCard>
      {isEditing && <ProfileSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
