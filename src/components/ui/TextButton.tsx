import type { ReactNode } from 'react';
import type { Tone } from '@/constants/theme';
import { AppText } from './AppText';
import { PressableArea } from './PressableArea';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  tone?: Tone;
}

/** A secondary action without a surface. */
export function TextButton({ label, onPress, tone = 'accent' }: TextButtonProps): ReactNode {
  return (
    <PressableArea aria-label={label} onPress={onPress} className="items-center justify-center px-2">
      <AppText variant="chip" tone={tone}>
        {label}
      </AppText>
    </PressableArea>
  );
}
