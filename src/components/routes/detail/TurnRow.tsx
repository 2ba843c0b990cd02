import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableArea } from '@/components/ui/PressableArea';
import { describeTurn } from '@/domain/routes/describeTurn';
import type { Turn } from '@/domain/routes/types';
import { useUnits } from '@/hooks/useSettings';
import { formatDistance } from '@/utils/formatDistance';
import { getTurnIcon } from '../turnIcons';

export function TurnRow({ turn, onPress }: { turn: Turn; onPress: () => void }): ReactNode {
  const instruction = describeTurn(turn);
  const distance = formatDistance(turn.distanceM, useUnits(), 2);
  return (
    <PressableArea
      aria-label={`${instruction} at ${distance}`}
      accessibilityHint="Shows it on the map"
      onPress={onPress}
      className="flex-row items-center gap-3 px-4 py-1"
    >
      <Icon name={getTurnIcon(turn)} tone="accent" size={22} />
      <AppText variant="label" className="flex-1">
        {instruction}
      </AppText>
      <AppText variant="numberSmall" tone="secondary">
        {distance}
      </AppText>
    </PressableArea>
  );
}
