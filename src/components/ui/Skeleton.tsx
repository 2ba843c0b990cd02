import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';

/** Placeholder cards of the given `heights`, shown while content loads. */
export function Skeleton({ heights = [104, 104, 104] }: { heights?: readonly number[] }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3">
      {heights.map((height, index) => (
        <Card key={index} className="justify-center gap-2.5 overflow-hidden" style={{ height }}>
          <View className="h-2.5 w-1/4 rounded-full bg-edge" />
          <View className="h-4 w-2/3 rounded-full bg-edge" />
        </Card>
      ))}
    </View>
  );
}
