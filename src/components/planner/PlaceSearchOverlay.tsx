import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Portal } from '@/components/ui/Portal';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import type { Coordinate } from '@/domain/geo/coordinate';
import type { Place } from '@/domain/places/types';
import { useOnlineFeatures } from '@/hooks/planner/useOnlineFeatures';
import { useAndroidBackButton } from '@/hooks/useBackNavigation';
import { PlaceResults } from './PlaceResults';
import { SEARCH_LABEL, SEARCH_OFFLINE_NOTE } from './PlannerTopBar';

/** Longer than any place name with its region. */
const MAX_TEXT_LENGTH = 120;

interface PlaceSearchOverlayProps {
  center: Coordinate;
  onSelect: (place: Place) => void;
  onClose: () => void;
}

export function PlaceSearchOverlay(props: PlaceSearchOverlayProps): ReactNode {
  return (
    <Portal>
      <PlaceSearchPage {...props} />
    </Portal>
  );
}

function PlaceSearchPage({ center, onSelect, onClose }: PlaceSearchOverlayProps): ReactNode {
  const [text, setText] = useState('');
  const { canSearch } = useOnlineFeatures();
  useAndroidBackButton(onClose);

  const topBar = (
    <View className="flex-row items-center gap-2 px-4 pb-3 pt-1.5">
      <IconButton icon="arrow-back" label="Back to map" onPress={onClose} />
      <View className="flex-1">
        <SearchField
          label={SEARCH_LABEL}
          value={text}
          onChangeText={setText}
          maxLength={MAX_TEXT_LENGTH}
          readOnly={!canSearch}
          autoFocus
        />
      </View>
    </View>
  );
  return (
    <View
      role="dialog"
      aria-label="Place search"
      onAccessibilityEscape={onClose}
      className="absolute inset-0 bg-background"
    >
      <Screen topBar={topBar}>
        {canSearch ? (
          <PlaceResults text={text} center={center} onSelect={onSelect} />
        ) : (
          <EmptyState
            icon="cloud-offline"
            tone="warning"
            title={SEARCH_OFFLINE_NOTE}
            message="You can still plan on the map."
          />
        )}
      </Screen>
    </View>
  );
}
