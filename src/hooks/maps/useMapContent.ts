import { useMemo, useState } from 'react';
import type { Coordinate } from '@/domain/geo/coordinate';
import { canReuseFrame, createFrame, type MapFrame } from '@/domain/map/frame';
import { createDistanceMarkers } from '@/domain/map/markers';
import type { MapBookmark, MapCamera, MapMarker, MapPosition, MapSize } from '@/domain/map/types';
import { getVisibleDistanceMarkers, getVisibleItems, removeOverlaps } from '@/domain/map/visibleMarkers';
import { useUnits } from '../useSettings';

export interface MarkerSources {
  markers?: readonly MapMarker[];
  /** Any number: they are thinned so that none overlap. */
  bookmarks?: readonly MapBookmark[];
  /** The line to mark kilometers or miles on. */
  distanceMarkerLine?: readonly Coordinate[];
  /** The position that a chart is scrubbed to, or the selected turn. */
  cursor?: Coordinate | null;
  position?: MapPosition | null;
}

/** Returns the same frame for as long as it covers what `camera` shows. */
export function useMapFrame(camera: MapCamera, size: MapSize): MapFrame {
  const nextFrame = createFrame(camera, size);
  const [frame, setFrame] = useState(nextFrame);
  if (canReuseFrame(frame, nextFrame)) return frame;
  setFrame(nextFrame);
  return nextFrame;
}

/** Returns the markers to draw in `frame`, in drawing order. */
export function useVisibleMarkers(
  { markers = [], bookmarks, distanceMarkerLine, cursor, position }: MarkerSources,
  frame: MapFrame,
): MapMarker[] {
  const units = useUnits();
  const allDistanceMarkers = useMemo(
    () => createDistanceMarkers(distanceMarkerLine ?? [], units),
    [distanceMarkerLine, units],
  );
  const distanceMarkers = useMemo(
    () => getVisibleDistanceMarkers(allDistanceMarkers, frame, units),
    [allDistanceMarkers, frame, units],
  );
  const bookmarkMarkers = useMemo(
    () =>
      removeOverlaps(getVisibleItems(bookmarks ?? [], frame), frame).map(
        ({ id, type, lat, lon }): MapMarker => ({ id, kind: 'bookmark', type, lat, lon }),
      ),
    [bookmarks, frame],
  );

  const cursorMarkers: MapMarker[] = cursor ? [{ ...cursor, id: 'cursor', kind: 'cursor' }] : [];
  const screenMarkers = getVisibleItems([...markers, ...cursorMarkers], frame);
  const visibleMarkers = [
    ...removeOverlaps(distanceMarkers, frame, screenMarkers),
    ...bookmarkMarkers,
    ...screenMarkers,
  ];
  if (!position) return visibleMarkers;
  const { lat, lon, headingDeg } = position;
  // A route often starts where the runner stands, and that waypoint must stay readable and draggable.
  return [
    ...visibleMarkers.filter(({ kind }) => kind !== 'waypoint'),
    { id: 'position', kind: 'position', lat, lon, headingDeg },
    ...visibleMarkers.filter(({ kind }) => kind === 'waypoint'),
  ];
}
