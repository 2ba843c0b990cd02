import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { AchievementKind, CoachAdvice } from '@/domain/coach/types';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { Medal } from './Medal';

const MEDALS: Record<AchievementKind, { icon: IconName; hasRays: boolean }> = {
  first_run: { icon: 'star', hasRays: true },
  longest_run: { icon: 'trophy', hasRays: true },
  route_record: { icon: 'trophy', hasRays: true },
  plan_completed: { icon: 'checkmark-done', hasRays: false },
  weekly_total: { icon: 'flame', hasRays: false },
  run_finished: { icon: 'flag', hasRays: false },
};

export function Celebration({ message: { headline, achievement } }: { message: CoachAdvice }): ReactNode {
  if (!achievement) return null;
  return (
    <View className="items-center gap-1 px-2 pb-1 pt-3">
      <Medal {...MEDALS[achievement.kind]} />
      <AppText variant="overline" tone="accent" className="mt-1.5">
        Run complete
      </AppText>
      <AppText role="heading" variant="heading" className="text-center">
        {headline}
      </AppText>
      <AppText tone="secondary" className="text-center">
        {achievement.detail}
      </AppText>
    </View>
  );
}
