import { keepPreviousData } from '@tanstack/react-query';
import { getDriftPx, type MapFrame } from '@/domain/map/frame';
import type { CellDrawing } from '@/domain/map/wayDrawing';
import { useLocalQuery } from '../useLocalQuery';
import { useServices } from '../useServices';

const NO_DRAWINGS: readonly CellDrawing[] = [];

/**
 * Returns the ways of the offline maps in `frame`; undefined before the first result. While they load, it
 * returns those of the last frame, or none when that frame is too far away to fill the view.
 */
export function useWayDrawings(frame: MapFrame): readonly CellDrawing[] | undefined {
  const { maps } = useServices();
  const { data, isError } = useLocalQuery({
    queryKey: ['wayDrawings', frame],
    queryFn: async ({ signal }) => ({ frame, drawings: await maps.drawWays(frame, signal) }),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
    topics: ['maps'],
  });

  if (isError) return NO_DRAWINGS;
  if (!data) return undefined;
  const isNearby = getDriftPx(data.frame, frame) <= Math.max(frame.width, frame.height) / 2;
  return isNearby ? data.drawings : NO_DRAWINGS;
}
