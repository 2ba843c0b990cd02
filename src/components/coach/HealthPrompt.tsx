import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasHealthData } from '@/hooks/coach/useHasHealthData';
import { useHealthAccess } from '@/hooks/health/useHealthAccess';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Notice } from '../ui/Notice';

/** Shown with a message that was written without health data. */
export function HealthPrompt(): ReactNode {
  const { description, actionLabel, resolveAccess, isResolving } = useHealthAccess();
  const hasHealthData = useHasHealthData();

  if (hasHealthData) {
    return (
      <Notice
        icon="checkmark-circle"
        tone="accent"
        message="Health data is connected. It shapes your plan after your next run or tomorrow morning."
      />
    );
  }
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon="heart" tone="info" size={44} />
        <View className="flex-1 gap-0.5">
          <AppText variant="label">Connect health data for personalized advice</AppText>
          <AppText variant="caption" tone="secondary">
            {description}
          </AppText>
        </View>
      </View>
      {actionLabel !== null && (
        <Button label={actionLabel} variant="neutral" isLoading={isResolving} onPress={resolveAccess} />
      )}
    </Card>
  );
}
