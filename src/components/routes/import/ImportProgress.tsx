import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Spinner } from '@/components/ui/Spinner';
import type { GpxImportStep } from '@/services/routes/gpxFiles';

const STEPS: Record<GpxImportStep, { message: string; fraction: number }> = {
  opening: { message: 'Opening the file', fraction: 0.1 },
  parsing: { message: 'Reading the points', fraction: 0.4 },
  measuring: { message: 'Measuring distance and climb', fraction: 0.9 },
};

export function ImportProgress({ step }: { step: GpxImportStep }): ReactNode {
  return (
    <EmptyState icon="download" title="Reading your route" message={STEPS[step].message}>
      <View className="gap-5 px-10">
        <ProgressBar label="Import progress" fraction={STEPS[step].fraction} />
        <Spinner />
      </View>
    </EmptyState>
  );
}
