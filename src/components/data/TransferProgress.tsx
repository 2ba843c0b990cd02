import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';

/** `progress` runs from 0 to 1. */
export function TransferProgress({ label, progress }: { label: string; progress: number }): ReactNode {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center justify-between gap-2">
        <AppText variant="label">{label}</AppText>
        <AppText variant="numberSmall" tone="accent">
          {`${Math.floor(progress * 100)}%`}
        </AppText>
      </View>
      <ProgressBar label={label} fraction={progress} />
    </Card>
  );
}
