import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../ui/AppText';

/** Small print on a map. Its backing keeps it legible over lines. */
export function MapCaption({ text }: { text: string }): ReactNode {
  return (
    <View className="rounded bg-map-background/80 px-1">
      <AppText variant="tab" tone="secondary" style={{ textTransform: 'none' }}>
        {text}
      </AppText>
    </View>
  );
}
