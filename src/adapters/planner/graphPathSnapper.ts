import { expandBounds, getBounds, type Bounds } from '@/domain/geo/bounds';
import { getDistanceM, type Coordinate } from '@/domain/geo/coordinate';
import { hasEdgeNearby, MAX_SNAP_OFFSET_M } from '@/domain/paths/edgePositions';
import { findPath } from '@/domain/paths/findPath';
import { findNearestPoint } from '@/domain/paths/nearestPoint';
import { buildPathGraph } from '@/domain/paths/buildPathGraph';
import { countPoints, type PathGraph } from '@/domain/paths/pathGraph';
import { createTrackWays } from '@/domain/paths/trackWays';
import type { WayCell } from '@/domain/ways/types';
import type { PathSnapper, PathSource } from '@/ports/planner';

/** These two limits keep one snap from blocking the JavaScript thread for seconds. */
const MAX_SEGMENT_LENGTH_M = 30_000;
const MAX_GRAPH_POINT_COUNT = 1_500_000;

/** Margins around a segment. The wide one finds the way round a lake or to the next bridge. */
const SEARCH_MARGINS = [
  { minM: 600, lengthFraction: 0.2 },
  { minM: 4000, lengthFraction: 0.6 },
];

/** A track that is not this much nearer to a waypoint than a mapped way is a recording of that way. */
const GPS_ERROR_M = 25;

/** `disconnected` means that both waypoints are near paths, which wider bounds may connect. */
type SearchResult = Coordinate[] | 'disconnected' | null;

function isNearTrack(tracks: Coordinate[][], waypoint: Coordinate, maxOffsetM: number): boolean {
  return tracks.some((track) => findNearestPoint(track, waypoint, maxOffsetM).offsetM < maxOffsetM);
}

/** Routes with A* over the offline maps, and over saved tracks where the maps fall short. */
export function createGraphPathSnapper(source: PathSource): PathSnapper {
  let cache: { cells: Set<WayCell>; graph: PathGraph } | null = null;

  function getMapGraph(cells: WayCell[]): PathGraph {
    if (!cache || cells.length === 0 || cells.some((cell) => !cache?.cells.has(cell))) {
      cache = { cells: new Set(cells), graph: buildPathGraph(cells) };
    }
    return cache.graph;
  }

  async function searchInBounds(from: Coordinate, to: Coordinate, bounds: Bounds): Promise<SearchResult> {
    const cells = await source.loadWayCells(bounds);
    if (countPoints(cells) > MAX_GRAPH_POINT_COUNT) return null;
    const mapGraph = getMapGraph(cells);
    const mapPath = findPath(mapGraph, from, to);
    const findPathWithTracks = (tracks: Coordinate[][]): Coordinate[] | null =>
      findPath(buildPathGraph([...cells, createTrackWays(tracks, cells, bounds)]), from, to);

    if (!mapPath) {
      const tracks = await source.loadTracks(from, to, bounds);
      const areEndsNearPaths = [from, to].every(
        (waypoint) => hasEdgeNearby(mapGraph, waypoint) || isNearTrack(tracks, waypoint, MAX_SNAP_OFFSET_M),
      );
      if (!areEndsNearPaths) return null;
      return (tracks.length > 0 ? findPathWithTracks(tracks) : null) ?? 'disconnected';
    }

    const fromExcessM = getDistanceM(from, mapPath[0]) - GPS_ERROR_M;
    const toExcessM = getDistanceM(to, mapPath[mapPath.length - 1]) - GPS_ERROR_M;
    if (fromExcessM <= 0 && toExcessM <= 0) return mapPath;
    const tracks = await source.loadTracks(from, to, bounds);
    const hasNearerTrack = isNearTrack(tracks, from, fromExcessM) || isNearTrack(tracks, to, toExcessM);
    return (hasNearerTrack ? findPathWithTracks(tracks) : null) ?? mapPath;
  }

  return {
    async snapSegment(from, to) {
      const lengthM = getDistanceM(from, to);
      if (lengthM > MAX_SEGMENT_LENGTH_M) return null;
      for (const { minM, lengthFraction } of SEARCH_MARGINS) {
        const bounds = expandBounds(getBounds([from, to]), Math.max(minM, lengthM * lengthFraction));
        const result = await searchInBounds(from, to, bounds);
        if (result !== 'disconnected') return result;
      }
      return null;
    },
  };
}
