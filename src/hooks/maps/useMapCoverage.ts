import { keepPreviousData, skipToken } from '@tanstack/react-query';
import type { Coordinate } from '@/domain/geo/coordinate';
import { useLocalQuery } from '../useLocalQuery';
import { useServices } from '../useServices';

/** Returns whether an offline map covers `coordinate`; undefined until that is known. */
export function useMapCoverage(coordinate: Coordinate | null): boolean | undefined {
  const { maps } = useServices();
  return useLocalQuery({
    queryKey: ['mapCoverage', coordinate?.lat, coordinate?.lon],
    queryFn: coordinate ? () => maps.hasCoverage(coordinate) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
    topics: ['maps'],
  }).data;
}
