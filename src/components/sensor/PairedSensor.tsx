import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StatusTone } from '@/constants/theme';
import { getMaxHeartRate } from '@/domain/profile/heartRateZones';
import { useLiveSensor } from '@/hooks/health/useLiveSensor';
import { useNow } from '@/hooks/useDeviceState';
import { useProfile } from '@/hooks/useSettings';
import type { SensorStatus } from '@/store/sensorStore';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Notice } from '../ui/Notice';
import { Stat } from '../ui/Stat';
import { ZoneScale } from './ZoneScale';

const USAGE_HINT =
  'The sensor connects when you start a run and disconnects afterwards, to save its battery.';

function describeConnection(
  status: SensorStatus,
  bpm: number | null,
): { label: string; tone: StatusTone; hint: string } {
  if (status === 'reconnecting') {
    return {
      label: 'Out of range',
      tone: 'warning',
      hint: 'Put the sensor on and close other apps that use it. Farstride keeps trying.',
    };
  }
  if (status !== 'connected') return { label: 'Connecting', tone: 'info', hint: USAGE_HINT };
  if (bpm !== null) return { label: 'Connected', tone: 'accent', hint: USAGE_HINT };
  return { label: 'Waiting for a pulse', tone: 'info', hint: 'Moisten the contacts and tighten the strap.' };
}

export function PairedSensor({ name }: { name: string }): ReactNode {
  const { status, bpm } = useLiveSensor();
  const profile = useProfile();
  const now = useNow();
  const { label, tone, hint } = describeConnection(status, bpm);

  return (
    <>
      <Card variant={bpm === null ? 'neutral' : 'accentOutline'} className="mt-2 gap-5">
        <View className="flex-row items-center gap-3">
          <IconTile icon="heart" tone={tone} size={44} />
          <View className="flex-1 gap-0.5">
            <AppText variant="overline" tone={tone}>
              {label}
            </AppText>
            <AppText variant="cardTitle">{name}</AppText>
          </View>
        </View>
        <Stat
          value={String(bpm ?? '––')}
          label="bpm"
          variant="metricHero"
          tone={bpm === null ? 'secondary' : 'primary'}
        />
        {profile && <ZoneScale bpm={bpm} maxHr={getMaxHeartRate(profile, now)} />}
      </Card>
      <Notice tone={tone} message={hint} />
    </>
  );
}
