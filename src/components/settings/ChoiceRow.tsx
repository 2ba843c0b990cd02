import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChipGroup, type ChipOption } from '../ui/ChipGroup';
import { ROW_CLASSES, RowContent, type RowContentProps } from '../ui/RowContent';

interface ChoiceRowProps<Value> extends RowContentProps {
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value>({
  options,
  value,
  onChange,
  ...contentProps
}: ChoiceRowProps<Value>): ReactNode {
  return (
    <View>
      <View className={ROW_CLASSES}>
        <RowContent {...contentProps} />
      </View>
      <View className="px-4 pb-4">
        <ChipGroup
          label={contentProps.label}
          options={options}
          value={value}
          onChange={onChange}
          isStretched
        />
      </View>
    </View>
  );
}
