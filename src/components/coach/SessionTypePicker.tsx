import type { ReactNode } from 'react';
import type { SessionType } from '@/domain/workout/types';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ChipGroup, type ChipOption } from '../ui/ChipGroup';

const OPTIONS: ChipOption<SessionType>[] = [
  { value: 'easy', label: 'Easy' },
  { value: 'tempo', label: 'Tempo' },
  { value: 'intervals', label: 'Intervals' },
  { value: 'long', label: 'Long' },
];

const HARD_SESSION_HINT = 'Counts as a hard session. The coach plans at most two in seven days.';

const HINTS: Record<SessionType, string> = {
  easy: 'Harder than that? Change it, and your next plan adjusts.',
  tempo: HARD_SESSION_HINT,
  intervals: HARD_SESSION_HINT,
  long: 'Counts as your long run for the next seven days.',
};

interface SessionTypePickerProps {
  value: SessionType;
  onChange: (sessionType: SessionType) => void;
}

export function SessionTypePicker({ value, onChange }: SessionTypePickerProps): ReactNode {
  return (
    <Card className="gap-3">
      <AppText role="heading" variant="overline" tone="secondary">
        Session type
      </AppText>
      <ChipGroup label="Session type" options={OPTIONS} value={value} onChange={onChange} isStretched />
      <AppText variant="caption" tone="secondary">
        {HINTS[value]}
      </AppText>
    </Card>
  );
}
