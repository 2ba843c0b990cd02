import type { ReactNode } from 'react';
import { HistoryList } from '@/components/coach/HistoryList';
import { BackBar } from '@/components/ui/BackBar';
import { Screen } from '@/components/ui/Screen';

export default function CoachHistoryScreen(): ReactNode {
  return (
    <Screen topBar={<BackBar />}>
      <HistoryList />
    </Screen>
  );
}
