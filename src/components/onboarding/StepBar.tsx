import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAndroidBackButton } from '@/hooks/useBackNavigation';
import { BackBar } from '../ui/BackBar';
import { ProgressBar } from '../ui/ProgressBar';

const STEP_COUNT = 3;

export function StepBar({ stepNumber, onBack }: { stepNumber: number; onBack: () => void }): ReactNode {
  useAndroidBackButton(onBack);
  return (
    <BackBar onBack={onBack}>
      <View className="flex-1 pl-1 pr-3">
        <ProgressBar label={`Step ${stepNumber} of ${STEP_COUNT}`} fraction={stepNumber / STEP_COUNT} />
      </View>
    </BackBar>
  );
}
