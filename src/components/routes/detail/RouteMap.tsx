import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppMap, type AppMapHandle } from '@/components/map/AppMap';
import { IconButton } from '@/components/ui/IconButton';
import type { Bookmark } from '@/domain/bookmarks/types';
import type { Coordinate } from '@/domain/geo/coordinate';
import { createEndpointMarkers } from '@/domain/map/markers';
import type { Route } from '@/domain/routes/types';
import { useExportRoute } from '@/hooks/routes/useRouteActions';
import { navigateBack } from '@/hooks/useBackNavigation';
import { MapOverlay } from '../../map/MapOverlay';

const BUTTON_ROW_HEIGHT = 48;

interface RouteMapProps {
  route: Route;
  bookmarks: readonly Bookmark[];
  /** The scrubbed position or the selected turn. */
  cursor: Coordinate | null;
  onPressBookmark: (id: string) => void;
  ref: Ref<AppMapHandle>;
}

/** The map at the top of Route detail. It stays in view while the list below it scrolls. */
export function RouteMap({ route, bookmarks, cursor, onPressBookmark, ref }: RouteMapProps): ReactNode {
  const { points } = route;
  const { top } = useSafeAreaInsets();
  const exportRoute = useExportRoute();

  return (
    <View className="h-[42%]">
      <AppMap
        ref={ref}
        label={`Map of ${route.name}`}
        className="flex-1"
        focus={{ mode: 'fit', points }}
        lines={[{ id: 'route', kind: 'route', points }]}
        markers={createEndpointMarkers(points)}
        cursor={cursor}
        bookmarks={bookmarks}
        padding={{ top: top + BUTTON_ROW_HEIGHT }}
        onMarkerPress={onPressBookmark}
      />
      <MapOverlay className="inset-x-4 mt-1 flex-row justify-between" style={{ top }}>
        <IconButton icon="arrow-back" label="Back" onPress={navigateBack} />
        <IconButton
          icon="share-outline"
          label="Export GPX"
          isDisabled={exportRoute.isPending}
          onPress={() => exportRoute.mutate(route)}
        />
      </MapOverlay>
    </View>
  );
}
