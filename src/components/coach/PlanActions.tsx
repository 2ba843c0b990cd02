import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { CoachMessage } from '@/domain/coach/types';
import { useMarkSentToWatch } from '@/hooks/coach/useCoachMessages';
import { useSendToWatch } from '@/hooks/health/useSendToWatch';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { WatchOutcomeNotice } from '../watch/WatchOutcomeNotice';
import { StartWorkoutSheet } from './StartWorkoutSheet';

/** Start and Send to watch. A post-run plan is for a later day, so it cannot be started. */
export function PlanActions({ message }: { message: CoachMessage }): ReactNode {
  const { id, kind, workout, distanceM, tips, sentToWatch } = message;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const markSentToWatch = useMarkSentToWatch();
  const { sendWorkout, isSending, outcome } = useSendToWatch(() => markSentToWatch.mutate(id));

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        {workout && kind === 'morning' && (
          <Button label="Start" icon="play" onPress={() => setIsSheetOpen(true)} className="grow" />
        )}
        <Button
          label="Send to watch"
          variant="neutral"
          isDisabled={!workout}
          isLoading={isSending}
          onPress={() => workout && sendWorkout(workout)}
          className="shrink grow"
        />
      </View>
      <WatchOutcomeNotice outcome={outcome} />
      {!workout && <ActionNote text="A rest day has no workout to send." />}
      {sentToWatch && outcome === null && <ActionNote text="Already handed over for your watch." />}
      {isSheetOpen && workout && distanceM !== null && (
        <StartWorkoutSheet
          workout={workout}
          distanceM={distanceM}
          tips={tips}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

function ActionNote({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="caption" tone="secondary" className="text-center">
      {text}
    </AppText>
  );
}
