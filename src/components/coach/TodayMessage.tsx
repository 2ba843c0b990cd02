import type { ReactNode } from 'react';
import { View } from 'react-native';
import { hasHealthInputs } from '@/domain/coach/readiness';
import type { CoachMessage } from '@/domain/coach/types';
import { useIsForeground } from '@/hooks/useDeviceState';
import { formatTimeOfDay } from '@/utils/formatDate';
import { Notice } from '../ui/Notice';
import { HealthPrompt } from './HealthPrompt';
import { MessageExplanation } from './MessageExplanation';
import { PlanActions } from './PlanActions';
import { PlanCard } from './PlanCard';
import { ReadinessHeader } from './ReadinessHeader';

function getPlanOverline({ kind, plan }: CoachMessage): string {
  if (kind === 'morning') return "Today's plan";
  return plan === 'rest' ? 'Up next · Tomorrow' : 'Next run · From tomorrow';
}

export function TodayMessage({ message }: { message: CoachMessage }): ReactNode {
  // A resumed app shows its last frame before any code runs. That frame must not hold yesterday's advice.
  const isVisible = useIsForeground();
  return (
    <View role="article" aria-label="Today's advice" className="gap-3" style={{ opacity: isVisible ? 1 : 0 }}>
      <ReadinessHeader message={message} />
      <PlanCard message={message} overline={getPlanOverline(message)} isHighlighted>
        <PlanActions message={message} />
      </PlanCard>
      <MessageExplanation message={message} today={message.dayKey}>
        {!hasHealthInputs(message.inputs) && <HealthPrompt />}
      </MessageExplanation>
      <Notice
        icon="lock-closed"
        message={`Set at ${formatTimeOfDay(message.createdAt)}, on this phone. New health data and settings apply after your next run or tomorrow morning.`}
      />
    </View>
  );
}
