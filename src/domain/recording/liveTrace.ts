import type { Coordinate } from '../geo/coordinate';

const MAX_OPEN_POINT_COUNT = 200;

/** The trace as polylines for the map. A new point copies only `openLine`, whose length is bounded. */
export interface LiveTrace {
  closedLines: Coordinate[][];
  openLine: Coordinate[];
}

export function extendLiveTrace(trace: LiveTrace, point: Coordinate, startsSegment: boolean): LiveTrace {
  const { closedLines, openLine } = trace;
  if (!startsSegment && openLine.length < MAX_OPEN_POINT_COUNT) {
    return { closedLines, openLine: openLine.concat(point) };
  }
  return {
    closedLines: openLine.length > 1 ? [...closedLines, openLine] : closedLines,
    openLine: startsSegment ? [point] : [openLine[openLine.length - 1], point],
  };
}
