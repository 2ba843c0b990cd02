import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { InputTrend } from '@/components/coach/InputTrend';
import { BackBar } from '@/components/ui/BackBar';
import { ScrollScreen } from '@/components/ui/Screen';
import { TREND_INPUTS } from '@/domain/coach/trends';

export default function CoachTrendScreen(): ReactNode {
  const params = useLocalSearchParams<{ input: string }>();
  const input = TREND_INPUTS.find((candidate) => candidate === params.input);
  if (!input) return <Redirect href="/coach" />;
  return (
    <ScrollScreen topBar={<BackBar />}>
      <InputTrend input={input} />
    </ScrollScreen>
  );
}
