import { useLocalQuery } from '../useLocalQuery';
import { useServices } from '../useServices';

/** Reads the health store again whenever a permission may have changed. False while loading. */
export function useHasHealthData(): boolean {
  const { coach } = useServices();
  const { data = false } = useLocalQuery({
    queryKey: ['coach', 'hasHealthData'],
    queryFn: coach.checkForHealthData,
    topics: ['permissions'],
    gcTime: 0,
  });
  return data;
}
