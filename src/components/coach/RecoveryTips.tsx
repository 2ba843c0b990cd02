import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tip, TipTopic } from '@/domain/coach/types';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

const TOPIC_ICONS: Record<TipTopic, IconName> = {
  drink: 'water',
  food: 'restaurant',
  walk: 'walk',
  mobility: 'body',
  climb: 'trending-up',
  sleep: 'moon',
  effort: 'speedometer',
};

const TITLE = 'Recover well';

export function RecoveryTips({ tips }: { tips: readonly Tip[] }): ReactNode {
  return (
    <Card className="gap-3">
      <AppText role="heading" variant="overline" tone="accent">
        {TITLE}
      </AppText>
      <View role="list" aria-label={TITLE} className="gap-2.5">
        {tips.map(({ topic, text }) => (
          <View key={topic} role="listitem" className="flex-row items-center gap-3">
            <IconTile icon={TOPIC_ICONS[topic]} />
            <AppText className="flex-1">{text}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}
