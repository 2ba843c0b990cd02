import { DEFAULT_SPEED_MPS } from '@/domain/run/recentSpeed';
import { useLocalQuery } from '../useLocalQuery';
import { useServices } from '../useServices';

/** Returns the average speed of the latest saved runs in m/s, or a typical speed without any. */
export function useRecentSpeed(): number {
  const { run } = useServices();
  const { data } = useLocalQuery({
    queryKey: ['recentSpeed'],
    queryFn: () => run.getRecentSpeedMps(),
    topics: ['runs'],
  });
  return data ?? DEFAULT_SPEED_MPS;
}
