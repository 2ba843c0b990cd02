import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../ui/EmptyState';

export function ShortRunHeader(): ReactNode {
  return (
    <View>
      <EmptyState
        icon="timer"
        tone="warning"
        title="Started by accident?"
        message="You moved for less than a minute. Discard this run to keep it out of your history and your plan."
      />
    </View>
  );
}
