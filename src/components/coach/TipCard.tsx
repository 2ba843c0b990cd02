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

export function TipCard({ title, tips }: { title?: string; tips: readonly Tip[] }): ReactNode {
  return (
    <Card isPadded={false} className={`gap-3 px-4 ${title ? 'py-4' : 'py-3'}`}>
      {title && (
        <AppText role="heading" variant="overline" tone="accent">
          {title}
        </AppText>
      )}
      <View role="list" aria-label={title ?? 'Tips'} className="gap-2.5">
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
