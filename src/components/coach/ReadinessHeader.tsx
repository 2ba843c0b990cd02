import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getReadinessBand } from '@/domain/coach/readiness';
import type { CoachMessage } from '@/domain/coach/types';
import { AppText } from '../ui/AppText';
import { BAND_STYLES } from './coachStyles';
import { ReadinessRing } from './ReadinessRing';

export function ReadinessHeader({ message }: { message: CoachMessage }): ReactNode {
  const { kind, readinessScore, headline, achievement } = message;
  const bandName = BAND_STYLES[getReadinessBand(readinessScore)].name;
  return (
    <View className="flex-row items-center gap-4 px-1 pb-1">
      <ReadinessRing score={readinessScore} />
      <View className="flex-1 gap-1">
        <AppText variant="overline" tone="secondary">
          {kind === 'post_run' ? 'After your run' : `Readiness · ${bandName}`}
        </AppText>
        <AppText role="heading" variant="subheading">
          {headline}
        </AppText>
        {achievement && (
          <AppText variant="caption" tone="secondary">
            {achievement.detail}
          </AppText>
        )}
      </View>
    </View>
  );
}
