import type { PropsWithChildren, ReactNode } from 'react';
import type { CoachMessage } from '@/domain/coach/types';
import type { DayKey } from '@/utils/dayKey';
import { AppText } from '../ui/AppText';
import { InputGrid } from './InputGrid';
import { RecoveryTips } from './RecoveryTips';
import { TipCard } from './TipCard';

/** What follows the plan card: the explanation, `children`, the tips and the inputs. */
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
      {message.kind === 'post_run' ? <RecoveryTips tips={message.tips} /> : <TipCard tips={message.tips} />}
      <InputGrid inputs={message.inputs} today={today} />
    </>
  );
}
