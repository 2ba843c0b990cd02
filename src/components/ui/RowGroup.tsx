import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Card isPadded={false}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View className={index > 0 ? 'border-t border-edge' : ''}>{child}</View>
      ))}
    </Card>
  );
}
