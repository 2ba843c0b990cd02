import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { TodayMessage } from '@/components/coach/TodayMessage';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { ScrollScreen } from '@/components/ui/Screen';
import { useTodayMessage } from '@/hooks/coach/useCoachMessages';
import { useTodayKey } from '@/hooks/coach/useTodayKey';
import { getDayStart } from '@/utils/dayKey';
import { formatLongDate } from '@/utils/formatDate';

export default function CoachScreen(): ReactNode {
  const today = useTodayKey();
  const messageQuery = useTodayMessage(today);
  return (
    <ScrollScreen>
      <Header
        overline={formatLongDate(getDayStart(today))}
        title="Coach"
        trailing={
          <IconButton icon="time-outline" label="History" onPress={() => router.navigate('/coach/history')} />
        }
      />
      <QueryState
        query={messageQuery}
        errorTitle="Couldn't prepare today's plan"
        skeletonHeights={[88, 250, 96]}
      >
        {(message) => <TodayMessage key={message.id} message={message} />}
      </QueryState>
    </ScrollScreen>
  );
}
