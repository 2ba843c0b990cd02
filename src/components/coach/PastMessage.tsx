import { format } from 'date-fns/format';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { CoachMessage } from '@/domain/coach/types';
import { useTodayKey } from '@/hooks/coach/useTodayKey';
import { getDayStart } from '@/utils/dayKey';
import { formatShortDate, formatTimeOfDay } from '@/utils/formatDate';
import { Header } from '../ui/Header';
import { Notice } from '../ui/Notice';
import { MESSAGE_KIND_NAMES } from './coachStyles';
import { MessageExplanation } from './MessageExplanation';
import { PlanCard } from './PlanCard';
import { ReadinessHeader } from './ReadinessHeader';

/** A message from the history, under its date and without actions. */
export function PastMessage({ message }: { message: CoachMessage }): ReactNode {
  const today = useTodayKey();
  const { dayKey, kind, createdAt, isActive } = message;
  const dayStart = getDayStart(dayKey);
  return (
    <>
      <Header
        overline={`${MESSAGE_KIND_NAMES[kind]} message · ${formatTimeOfDay(createdAt)}`}
        title={`${format(dayStart, 'EEE')} ${formatShortDate(dayStart, getDayStart(today))}`}
      />
      {!(isActive && dayKey === today) && (
        <Notice
          icon="time"
          message={dayKey === today ? 'Replaced after your run.' : "This isn't today's advice."}
          action={{ label: 'See current', onPress: () => router.dismissTo('/coach') }}
        />
      )}
      <ReadinessHeader message={message} />
      <PlanCard message={message} overline={kind === 'morning' ? 'Plan for the day' : 'Planned next'} />
      <MessageExplanation message={message} today={today} />
    </>
  );
}
