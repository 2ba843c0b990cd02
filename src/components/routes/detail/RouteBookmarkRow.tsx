import { useMemo, type ReactNode } from 'react';
import { BookmarkRow } from '@/components/bookmarks/BookmarkRow';
import type { Bookmark } from '@/domain/bookmarks/types';
import { useUnits } from '@/hooks/useSettings';
import { formatDistance } from '@/utils/formatDistance';

interface RouteBookmarkRowProps {
  bookmark: Bookmark;
  /** Returns the distance from the start, or null. It scans the line, so only visible rows call it. */
  locateBookmark: (bookmark: Bookmark) => number | null;
  onPress: () => void;
}

export function RouteBookmarkRow({ bookmark, locateBookmark, onPress }: RouteBookmarkRowProps): ReactNode {
  const units = useUnits();
  const distanceM = useMemo(() => locateBookmark(bookmark), [locateBookmark, bookmark]);
  const position = distanceM === null ? 'Off the route' : formatDistance(distanceM, units);
  return <BookmarkRow bookmark={bookmark} position={position} onPress={onPress} />;
}
