import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import type { Coordinate } from '@/domain/geo/coordinate';
import type { Place } from '@/domain/places/types';
import { useLocalQuery } from '../useLocalQuery';
import { useServices } from '../useServices';

/** The previous results stay while the next load, so that the list does not flicker as the runner types. */
export function usePlaceSearch(text: string, center: Coordinate): UseQueryResult<Place[]> {
  const { planner } = useServices();
  return useLocalQuery({
    queryKey: ['places', text, center.lat, center.lon],
    queryFn: () => planner.searchPlaces(text, center),
    placeholderData: keepPreviousData,
    gcTime: 0,
    topics: ['maps'],
  });
}
