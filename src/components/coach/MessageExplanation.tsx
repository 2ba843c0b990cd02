import type { PropsWithChildren, ReactNode } from 'react';
import type { CoachMessage } from '@/domain/coach/types';
import type { DayKey } from '@/utils/dayKey';
import { AppText } from '../ui/AppText';
import { InputGrid } from './InputGrid';
import { RecoveryTips } from './RecoveryTips';

/** What follows the plan card: the explanation, `children`, any recovery tips and the inputs. */
export function MessageExplanation({
  message,
  today,
  children,
}: PropsWithChildren<{ message: CoachMessage; today: DayKey }>): ReactNode {
  return (
    <>
      <AppText tone="secondary" className="px-1">
        {message.body}
      </AppText>
      {children}
      {(message.kind === 'post_run' || message.plan === 'rest') && <RecoveryTips tips={message.tips} />}
      <InputGrid inputs={message.inputs} today={today} />
    </>
  );
}
