import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCoachHistory } from '@/hooks/coach/useCoachMessages';
import { useTodayKey } from '@/hooks/coach/useTodayKey';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { QueryState } from '../ui/QueryState';
import { Section } from '../ui/Section';
import { VirtualList } from '../ui/VirtualList';
import { HistoryRow } from './HistoryRow';
import { ReadinessChart } from './ReadinessChart';

export function HistoryList(): ReactNode {
  const today = useTodayKey();
  const historyQuery = useCoachHistory();
  const messages = historyQuery.data ?? [];
  return (
    <VirtualList
      data={messages}
      extraData={today}
      keyExtractor={(message) => message.id}
      renderItem={({ item }) => <HistoryRow message={item} today={today} />}
      ListHeaderComponent={
        <View className="gap-3 pb-2.5">
          <Header overline="Coach" title="History" />
          <ReadinessChart messages={messages} today={today} />
          {messages.length > 0 && <Section title="Messages" />}
        </View>
      }
      ListEmptyComponent={
        <QueryState
          query={historyQuery}
          errorTitle="Couldn't load your history"
          skeletonHeights={[300, 88, 88]}
        >
          {() => (
            <EmptyState
              icon="time"
              title="No messages yet"
              message="Every plan and post-run message is kept here."
            >
              <Button label="See today's plan" onPress={() => router.dismissTo('/coach')} />
            </EmptyState>
          )}
        </QueryState>
      }
    />
  );
}
