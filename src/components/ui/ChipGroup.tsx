import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { PressableCard } from './PressableCard';

export interface ChipOption<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Stretches the chips across the row. */
  isStretched?: boolean;
}

/** A single choice among a few chips. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isStretched,
}: ChipGroupProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableCard
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            variant={isSelected ? 'accent' : 'neutral'}
            radius="chip"
            isPadded={false}
            containerClassName={`h-11 min-w-11 ${isStretched ? 'grow' : ''}`}
            className={`items-center justify-center ${isStretched ? 'px-1' : 'px-3'}`}
          >
            {/* A filled surface has no outline. The margin replaces it, so that the chip keeps its size. */}
            <AppText
              variant="chip"
              tone={isSelected ? 'onFill' : 'primary'}
              className={isSelected ? 'mx-0.5 mt-0.5' : ''}
            >
              {option.label}
            </AppText>
          </PressableCard>
        );
      })}
    </View>
  );
}
