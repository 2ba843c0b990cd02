import type { Coordinate } from '../geo/coordinate';
import type { MapLine, MapMarker } from '../map/types';
import { joinLines } from '../paths/joinLines';
import { getWaypointPosition, listDistinctWaypoints, listSegmentLines, type Plan } from './plan';

/** Straight and pending segments are dashed. A return along one is not drawn, as it would fill the gaps. */
export function createPlanMapLines(plan: Plan): MapLine[] {
  const lines = listSegmentLines(plan);
  return plan.segments.flatMap(({ from, to, status }, index): MapLine[] => {
    const id = `segment-${index}`;
    if (status === 'snapped') {
      // Neighboring segments can snap their shared waypoint to different paths.
      return [{ id, kind: 'route', points: joinLines([lines[index - 1]?.slice(-1) ?? [], lines[index]]) }];
    }
    const isRetraced = plan.segments
      .slice(0, index)
      .some((earlier) => earlier.from === to && earlier.to === from && earlier.status === status);
    return isRetraced ? [] : [{ id, kind: 'straight', points: lines[index] }];
  });
}

/** A marker's id is the index of its waypoint in `listDistinctWaypoints`. */
export function createWaypointMarkers(plan: Plan, highlightedWaypoint: Coordinate | undefined): MapMarker[] {
  return listDistinctWaypoints(plan).map((waypoint, index) => {
    const { lat, lon } = getWaypointPosition(plan, waypoint);
    return {
      id: String(index),
      kind: 'waypoint',
      lat,
      lon,
      number: index + 1,
      isHighlighted: waypoint === highlightedWaypoint,
    };
  });
}
