import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Trend, TrendInput } from '@/domain/coach/trends';
import type { DayKey } from '@/utils/dayKey';
import { useLocalQuery } from '../useLocalQuery';
import { useServices } from '../useServices';

/** Shows the stored values at once, and updates them from the health store. */
export function useTrend(input: TrendInput, today: DayKey): UseQueryResult<Trend> {
  const { coach, health } = useServices();

  useEffect(() => {
    if (input !== 'runs') void health.syncSamples();
  }, [health, input, today]);

  return useLocalQuery({
    queryKey: ['coach', 'trend', input, today],
    queryFn: () => coach.getTrend(input),
    topics: ['health', 'runs'],
  });
}
