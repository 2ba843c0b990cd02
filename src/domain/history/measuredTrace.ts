import type { Bookmark } from '../bookmarks/types';
import { getDistanceM } from '../geo/coordinate';
import type { Trace, TracePoint } from '../recording/types';

/** A trace point this close to a bookmark counts as passing it. */
const PASSING_RADIUS_M = 25;

/** The points of all segments, each with the distance run up to it. A pause adds no distance. */
export interface MeasuredTrace {
  points: TracePoint[];
  distancesM: number[];
}

export function measureTrace(trace: Trace): MeasuredTrace {
  const distancesM: number[] = [];
  let distanceM = 0;
  for (const segment of trace) {
    segment.forEach((point, index) => {
      if (index > 0) distanceM += getDistanceM(segment[index - 1], point);
      distancesM.push(distanceM);
    });
  }
  return { points: trace.flat(), distancesM };
}

/**
 * Returns how far into the run `bookmark` was dropped. Its position is taken at the tap but its time after
 * the note was typed, so this is the last passage before that time, which also selects the right lap.
 */
export function getBookmarkDistanceM(
  { points, distancesM }: MeasuredTrace,
  bookmark: Pick<Bookmark, 'lat' | 'lon' | 'createdAt'>,
): number {
  const earlierPoints = points.filter((point) => point.t <= bookmark.createdAt);
  const passageIndex = earlierPoints.findLastIndex(
    (point) => getDistanceM(point, bookmark) <= PASSING_RADIUS_M,
  );
  return distancesM[passageIndex === -1 ? earlierPoints.length - 1 : passageIndex] ?? 0;
}
