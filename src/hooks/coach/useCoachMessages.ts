import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { CoachMessage, CoachMessageSummary } from '@/domain/coach/types';
import type { DayKey } from '@/utils/dayKey';
import { useAction, type Action } from '../useAction';
import { useIsForeground } from '../useDeviceState';
import { useLocalQuery } from '../useLocalQuery';
import { useServices } from '../useServices';

/** `today` comes from `useTodayKey`. When it changes, the query is pending until that day's message exists. */
export function useTodayMessage(today: DayKey): UseQueryResult<CoachMessage> {
  const { coach } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return useLocalQuery({
    queryKey: ['coach', 'today', today],
    queryFn: coach.getTodayMessage,
    topics: ['coach'],
    // A hidden tab stays mounted. It must not generate the message before the night's sleep has arrived.
    enabled: ({ state }) => (isFocused && isForeground) || state.data !== undefined,
    gcTime: 0,
  });
}

export function useCoachHistory(): UseQueryResult<CoachMessageSummary[]> {
  const { coach } = useServices();
  return useLocalQuery({ queryKey: ['coach', 'history'], queryFn: coach.listMessages, topics: ['coach'] });
}

/** Its data is null for an unknown `id`. */
export function useCoachMessage(id: string): UseQueryResult<CoachMessage | null> {
  const { coach } = useServices();
  return useLocalQuery({
    queryKey: ['coach', 'message', id],
    queryFn: () => coach.getMessage(id),
    topics: ['coach'],
  });
}

export function useMarkSentToWatch(): Action<string> {
  return useAction(useServices().coach.markSentToWatch, "Couldn't note that the workout was handed over.");
}
