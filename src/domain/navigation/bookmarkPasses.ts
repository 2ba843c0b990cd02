import { findMinimum } from '@/utils/array';
import { BOOKMARK_TYPES, type Bookmark } from '../bookmarks/types';
import { LEAVE_DISTANCE_M } from './motion';
import { findProjections, type Projection, type RouteLine } from './routeLine';
import type { BookmarkAhead } from './types';

/** Projections of a bookmark that are further apart along the line belong to separate passes. */
const MIN_PASS_GAP_M = 100;
/** Some files repeat the track as waypoints. Locating all would take seconds, and speaking them never end. */
const MAX_IMPORTED_COUNT_PER_TYPE = 500;

/** Keeps the runner's own bookmarks, and an even sample of each imported type that exceeds the limit. */
function limitBookmarks(bookmarks: readonly Bookmark[]): Bookmark[] {
  const importedBookmarks = BOOKMARK_TYPES.flatMap((type) => {
    const bookmarksOfType = bookmarks.filter((bookmark) => bookmark.runId === null && bookmark.type === type);
    const stride = Math.ceil(bookmarksOfType.length / MAX_IMPORTED_COUNT_PER_TYPE);
    return bookmarksOfType.filter((_, index) => index % stride === 0);
  });
  return importedBookmarks.concat(bookmarks.filter(({ runId }) => runId !== null));
}

function locateBookmark(line: RouteLine, bookmark: Bookmark): BookmarkAhead[] {
  const projections = findProjections(line, bookmark, LEAVE_DISTANCE_M);
  projections.sort((first, second) => first.progressM - second.progressM);
  const passes: Projection[][] = [];
  projections.forEach((projection, index) => {
    if (index === 0 || projection.progressM - projections[index - 1].progressM > MIN_PASS_GAP_M)
      passes.push([]);
    passes[passes.length - 1].push(projection);
  });
  return passes.map((pass) => ({
    bookmark,
    distanceM: findMinimum(pass, ({ offsetM }) => offsetM).progressM,
  }));
}

/** Returns an entry for each time that the line passes a bookmark, sorted by its distance from the start. */
export function findBookmarkPasses(line: RouteLine, bookmarks: readonly Bookmark[]): BookmarkAhead[] {
  return limitBookmarks(bookmarks)
    .flatMap((bookmark) => locateBookmark(line, bookmark))
    .sort((first, second) => first.distanceM - second.distanceM);
}
