import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { BOOKMARK_LABELS } from '@/domain/bookmarks/bookmarkDetails';
import { createEndpointMarkers } from '@/domain/map/markers';
import type { MapFocus, ProgressLine } from '@/domain/map/types';
import type { BookmarkAhead } from '@/domain/navigation/types';
import { useLiveBookmarks } from '@/hooks/run/useLiveBookmarks';
import { useIsOnline } from '@/hooks/useDeviceState';
import { usePreference, useUnits } from '@/hooks/useSettings';
import type { RunSnapshot } from '@/store/activeRunStore';
import { formatDistanceAhead } from '@/utils/formatDistance';
import { BOOKMARK_STYLES } from '../bookmarks/bookmarkStyles';
import { AppMap } from '../map/AppMap';
import { MapButton } from '../map/MapButton';
import { Card } from '../ui/Card';
import { ContourIllustration } from '../ui/ContourIllustration';
import { MapChip } from './MapChip';

/** From this distance to the route, the map zooms out to show the whole way back. */
const FOLLOW_VIEW_RADIUS_M = 100;

/** A route shows the part already run; a free run shows its trace. */
function createLines({ route, progress, liveTrace, guidance, position }: RunSnapshot): ProgressLine[] {
  if (!route) {
    const traceLines = [...liveTrace.closedLines, liveTrace.openLine];
    return traceLines.map((points, index) => ({ id: `trace:${index}`, kind: 'route', points }));
  }
  const routeLine: ProgressLine = {
    id: 'route',
    kind: 'route',
    points: route.points,
    progressM: progress?.progressM,
  };
  if (!position || !('pointer' in guidance)) return [routeLine];
  return [routeLine, { id: 'guide', kind: 'guide', points: [position, guidance.pointer.target] }];
}

function getFocus({ guidance, position }: RunSnapshot, isHeadingUp: boolean): MapFocus {
  const isRouteOutOfView = 'pointer' in guidance && guidance.pointer.distanceM > FOLLOW_VIEW_RADIUS_M;
  return position && isRouteOutOfView
    ? { mode: 'fit', points: [position, guidance.pointer.target] }
    : { mode: 'follow', isHeadingUp };
}

function NextBookmarkChip({ bookmark, distanceM }: BookmarkAhead): ReactNode {
  const label = `${BOOKMARK_LABELS[bookmark.type]} in ${formatDistanceAhead(distanceM, useUnits())}`;
  return <MapChip {...BOOKMARK_STYLES[bookmark.type]} label={label} />;
}

/** Memoized, so that a tick of the timer causes no map work. */
export const LiveMap = memo(function LiveMap({ run }: { run: RunSnapshot }): ReactNode {
  const { route, position, headingDeg, progress } = run;
  const isOnline = useIsOnline();
  const bookmarks = useLiveBookmarks(run);
  const [orientation, setOrientation] = usePreference('mapOrientation');
  const isHeadingUp = orientation === 'heading_up';
  // Away from the route, the distance would be wrong and the chip could cover the way back.
  const nextBookmark = run.guidance.type === 'turn' ? progress?.nextBookmark : null;

  if (!route && !position) {
    return (
      <Card isPadded={false} className="flex-1 justify-center overflow-hidden">
        <ContourIllustration icon="locate" tone="accent" />
      </Card>
    );
  }
  return (
    <Card isPadded={false} className="flex-1">
      <AppMap
        label="Map of your run"
        className="flex-1 rounded-b-[13px] rounded-t-2xl"
        focus={getFocus(run, isHeadingUp)}
        lines={createLines(run)}
        markers={route ? createEndpointMarkers(route.points) : undefined}
        bookmarks={bookmarks}
        position={position && { lat: position.lat, lon: position.lon, headingDeg }}
        badge={nextBookmark && <NextBookmarkChip {...nextBookmark} />}
        controls={
          <MapButton
            icon={isHeadingUp ? { material: 'navigation' } : 'compass'}
            label={isHeadingUp ? 'Show north up' : 'Show heading up'}
            onPress={() => setOrientation(isHeadingUp ? 'north_up' : 'heading_up')}
          />
        }
      />
      {!isOnline && (
        <View className="absolute left-2.5 top-2">
          <MapChip icon="cloud-offline" label="Offline" />
        </View>
      )}
    </Card>
  );
});
