import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { EditBookmarkSheet } from '@/components/bookmarks/EditBookmarkSheet';
import type { AppMapHandle } from '@/components/map/AppMap';
import { Screen } from '@/components/ui/Screen';
import type { Bookmark } from '@/domain/bookmarks/types';
import { getCoordinateAtDistance, getCumulativeDistances } from '@/domain/geo/line';
import { locateOnRoute } from '@/domain/routes/locateOnRoute';
import type { Route, Turn } from '@/domain/routes/types';
import { RouteDetailList } from './RouteDetailList';
import { RouteMap } from './RouteMap';
import { StartRunButtons } from './StartRunButtons';

/** Close enough to see the shape of a junction. */
const TURN_ZOOM = 16;

interface RouteDetailProps {
  route: Route;
  bookmarks: readonly Bookmark[];
}

export function RouteDetail({ route, bookmarks }: RouteDetailProps): ReactNode {
  const { points } = route;
  const mapRef = useRef<AppMapHandle>(null);
  const [cursorM, setCursorM] = useState<number | null>(null);
  const [editedBookmark, setEditedBookmark] = useState<Bookmark>();
  const distancesM = useMemo(() => getCumulativeDistances(points), [points]);

  const locateBookmark = useCallback(
    (bookmark: Bookmark) => locateOnRoute(points, distancesM, bookmark),
    [points, distancesM],
  );
  const showTurn = useCallback(
    (turn: Turn) => {
      setCursorM(turn.distanceM);
      mapRef.current?.centerOn(points[turn.pointIndex], TURN_ZOOM);
    },
    [points],
  );

  return (
    <Screen isEdgeToEdge ignoresKeyboard footer={<StartRunButtons routeId={route.id} />}>
      <RouteMap
        ref={mapRef}
        route={route}
        bookmarks={bookmarks}
        cursor={cursorM === null ? null : getCoordinateAtDistance(points, distancesM, cursorM)}
        onPressBookmark={(id) => setEditedBookmark(bookmarks.find((bookmark) => bookmark.id === id))}
      />
      <RouteDetailList
        route={route}
        bookmarks={bookmarks}
        onScrub={setCursorM}
        onPressTurn={showTurn}
        locateBookmark={locateBookmark}
        onPressBookmark={setEditedBookmark}
      />
      {editedBookmark && (
        <EditBookmarkSheet bookmark={editedBookmark} onClose={() => setEditedBookmark(undefined)} />
      )}
    </Screen>
  );
}
