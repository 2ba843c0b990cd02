import { keepPreviousData } from '@tanstack/react-query';
import type { MapFrame } from '@/domain/map/frame';
import type { CellDrawing } from '@/domain/map/wayDrawing';
import { useLocalQuery } from '../useLocalQuery';
import { useServices } from '../useServices';

/** Returns the ways of the offline maps in `frame`, or those of the last frame until they are ready. */
export function useWayDrawings(frame: MapFrame): CellDrawing[] | undefined {
  const { maps } = useServices();
  const query = useLocalQuery({
    queryKey: ['wayDrawings', frame],
    queryFn: ({ signal }) => maps.drawWays(frame, signal),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
    topics: ['maps'],
  });
  return query.isError ? [] : query.data;
}
