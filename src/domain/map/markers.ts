import { METERS_PER_UNIT, type Units } from '@/utils/units';
import { BOOKMARK_LABELS } from '../bookmarks/bookmarkDetails';
import { getDistanceM, type Coordinate } from '../geo/coordinate';
import { getCoordinateAtDistance, getCumulativeDistances } from '../geo/line';
import type { MapMarker } from './types';

/** A line that ends this close to its start is a loop, and has no separate finish. */
const MAX_LOOP_GAP_M = 60;

export type DistanceMarker = Extract<MapMarker, { kind: 'distance' }>;

export function createEndpointMarkers(points: readonly Coordinate[]): MapMarker[] {
  if (points.length === 0) return [];
  const first = points[0];
  const last = points[points.length - 1];
  const start: MapMarker = { id: 'start', kind: 'start', lat: first.lat, lon: first.lon };
  const finish: MapMarker = { id: 'finish', kind: 'finish', lat: last.lat, lon: last.lon };
  return getDistanceM(first, last) <= MAX_LOOP_GAP_M ? [start] : [finish, start];
}

/** Returns a marker at every whole kilometer or mile of the line. */
export function createDistanceMarkers(points: readonly Coordinate[], units: Units): DistanceMarker[] {
  if (points.length < 2) return [];
  const distancesM = getCumulativeDistances(points);
  const length = Math.floor(distancesM[points.length - 1] / METERS_PER_UNIT[units]);
  return Array.from({ length }, (_, index) => {
    const value = index + 1;
    const coordinate = getCoordinateAtDistance(points, distancesM, value * METERS_PER_UNIT[units]);
    return { id: `distance:${value}`, kind: 'distance', value, units, ...coordinate };
  });
}

/** Returns the name that screen readers give a pressable marker, and null for a decorative one. */
export function getMarkerLabel(marker: MapMarker): string | null {
  if (marker.kind === 'waypoint') return `Waypoint ${marker.number}`;
  return marker.kind === 'bookmark' ? `${BOOKMARK_LABELS[marker.type]} marker` : null;
}
