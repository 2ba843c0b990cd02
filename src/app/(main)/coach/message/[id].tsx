import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PastMessage } from '@/components/coach/PastMessage';
import { BackBar } from '@/components/ui/BackBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { ScrollScreen } from '@/components/ui/Screen';
import { useCoachMessage } from '@/hooks/coach/useCoachMessages';

export default function CoachMessageScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const messageQuery = useCoachMessage(id);
  return (
    <ScrollScreen topBar={<BackBar />}>
      <QueryState
        query={messageQuery}
        errorTitle="Couldn't load this message"
        skeletonHeights={[76, 88, 190]}
      >
        {(message) =>
          message ? (
            <PastMessage message={message} />
          ) : (
            <EmptyState icon="time" title="Message not found" message="It is no longer on this phone.">
              <Button label="See today's plan" onPress={() => router.dismissTo('/coach')} />
            </EmptyState>
          )
        }
      </QueryState>
    </ScrollScreen>
  );
}
