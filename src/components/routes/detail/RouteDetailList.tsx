import { memo, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FillMyRunRow } from '@/components/player/FillMyRunRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { VirtualList } from '@/components/ui/VirtualList';
import type { Bookmark } from '@/domain/bookmarks/types';
import type { Route } from '@/domain/routes/types';
import { useRecentSpeed } from '@/hooks/run/useRecentSpeed';
import { createDetailRows, type SectionName } from './detailRows';
import { DetailRowView, type DetailRowHandlers } from './DetailRowView';
import { RouteOverview } from './RouteOverview';

interface RouteDetailListProps extends DetailRowHandlers {
  route: Route;
  bookmarks: readonly Bookmark[];
  onScrub: (distanceM: number | null) => void;
}

/** Everything below the map. Memoized, so that scrubbing renders only the chart and the map. */
export const RouteDetailList = memo(function RouteDetailList({
  route,
  bookmarks,
  onScrub,
  ...rowHandlers
}: RouteDetailListProps): ReactNode {
  const speedMps = useRecentSpeed();
  const [isExpanded, setIsExpanded] = useState({ turns: false, bookmarks: false });
  const rows = useMemo(
    () => createDetailRows(route.turns, bookmarks, isExpanded),
    [route, bookmarks, isExpanded],
  );

  function toggleSection(section: SectionName): void {
    setIsExpanded({ ...isExpanded, [section]: !isExpanded[section] });
  }

  return (
    <VirtualList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item }) => <DetailRowView row={item} onToggleSection={toggleSection} {...rowHandlers} />}
      ItemSeparatorComponent={null}
      ListHeaderComponent={<RouteOverview route={route} onScrub={onScrub} />}
      ListFooterComponent={
        <View className="mt-3">
          <RowGroup>
            <FillMyRunRow durationS={route.distanceM / speedMps} />
          </RowGroup>
        </View>
      }
    />
  );
});
