import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { RowGroup } from '@/components/ui/RowGroup';
import { GUTTER, ITEM_GAP, type StatusTone } from '@/constants/theme';
import { getDistanceM, type Coordinate } from '@/domain/geo/coordinate';
import { parsePlaceQuery } from '@/domain/places/searchTerms';
import type { Place, PlaceKind } from '@/domain/places/types';
import { usePlaceSearch } from '@/hooks/planner/usePlaceSearch';
import { useBottomPadding } from '@/hooks/useLayout';
import { useUnits } from '@/hooks/useSettings';
import { formatDistance } from '@/utils/formatDistance';

const PLACE_STYLES: Record<PlaceKind, { icon: IconName; tone: StatusTone }> = {
  town: { icon: 'business', tone: 'info' },
  trail: { icon: 'trail-sign', tone: 'accent' },
  path: { icon: 'footsteps', tone: 'warning' },
};

/** A greater distance is shown without a decimal. */
const MAX_DECIMAL_DISTANCE_M = 20_000;
const SKELETON_HEIGHTS = [64, 64, 64];

interface PlaceResultsProps {
  text: string;
  center: Coordinate;
  onSelect: (place: Place) => void;
}

export function PlaceResults(props: PlaceResultsProps): ReactNode {
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ flexGrow: 1, gap: ITEM_GAP, paddingHorizontal: GUTTER, paddingBottom }}
    >
      {parsePlaceQuery(props.text) ? (
        <PlaceList {...props} />
      ) : (
        <EmptyState
          icon="trail-sign"
          title="Where to?"
          message="Find a town, a well-known trail or a path in your offline maps."
        />
      )}
      <AppText variant="caption" tone="secondary" className="text-center">
        {'Places © GeoNames, CC BY 4.0\nPaths © OpenStreetMap contributors'}
      </AppText>
    </ScrollView>
  );
}

function PlaceList({ text, center, onSelect }: PlaceResultsProps): ReactNode {
  const query = usePlaceSearch(text, center);
  const units = useUnits();

  function renderPlace(place: Place, index: number): ReactNode {
    const distanceM = getDistanceM(center, place);
    return (
      <ListRow
        key={index}
        {...PLACE_STYLES[place.kind]}
        label={place.name}
        description={place.kind === 'trail' ? `Trail near ${place.area}` : place.area}
        value={formatDistance(distanceM, units, distanceM > MAX_DECIMAL_DISTANCE_M ? 0 : 1)}
        trailing={null}
        onPress={() => onSelect(place)}
      />
    );
  }

  return (
    <QueryState query={query} errorTitle="Couldn't search" skeletonHeights={SKELETON_HEIGHTS}>
      {(places) =>
        places.length > 0 ? (
          <RowGroup>{places.map(renderPlace)}</RowGroup>
        ) : (
          <EmptyState
            icon="search"
            title="No places found"
            message="Check the spelling, or try the nearest town."
          />
        )
      }
    </QueryState>
  );
}
