import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PressableCard } from '@/components/ui/PressableCard';
import { useOnlineFeatures } from '@/hooks/planner/useOnlineFeatures';
import { navigateBack } from '@/hooks/useBackNavigation';

export const SEARCH_LABEL = 'Search trails and towns';
export const SEARCH_OFFLINE_NOTE = 'Search needs a connection';

export function PlannerTopBar({ onSearch }: { onSearch: () => void }): ReactNode {
  const { canSearch } = useOnlineFeatures();
  const label = canSearch ? SEARCH_LABEL : SEARCH_OFFLINE_NOTE;
  return (
    <View className="flex-row gap-2">
      <IconButton icon="close" label="Close planner" onPress={navigateBack} />
      <PressableCard
        aria-label={label}
        disabled={!canSearch}
        onPress={onSearch}
        isPadded={false}
        // The disabled state would otherwise let the map show through its note.
        style={{ opacity: 1 }}
        containerClassName="h-12 flex-1"
        className="flex-row items-center gap-2 px-4"
      >
        <Icon name={canSearch ? 'search' : 'cloud-offline'} tone="secondary" />
        <AppText tone="secondary" numberOfLines={1} adjustsFontSizeToFit className="flex-1">
          {label}
        </AppText>
      </PressableCard>
    </View>
  );
}
