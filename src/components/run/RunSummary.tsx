import { router } from 'expo-router';
import { Children, isValidElement, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { isVeryShortRun } from '@/domain/history/runFigures';
import type { Run, Trace } from '@/domain/recording/types';
import { usePostRun } from '@/hooks/coach/usePostRun';
import { useDiscardRun } from '@/hooks/run/useDiscardRun';
import type { Action } from '@/hooks/useAction';
import { usePlayHaptic } from '@/hooks/useServices';
import { showToast } from '@/store/toastStore';
import { Celebration } from '../coach/Celebration';
import { RecoveryTips } from '../coach/RecoveryTips';
import { SessionTypePicker } from '../coach/SessionTypePicker';
import { RunBookmarks } from '../history/RunBookmarks';
import { DetailRunStats, MainRunStats } from '../history/RunStats';
import { getRunTitle } from '../history/runTexts';
import { SplitsCard } from '../history/SplitsCard';
import { TraceMap } from '../history/TraceMap';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { Notice } from '../ui/Notice';
import { Reveal } from '../ui/Reveal';
import { ScrollScreen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { ShortRunHeader } from './ShortRunHeader';

const STAGGER_MS = 70;

function StaggeredSections({ children }: PropsWithChildren): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((section, index) => (
      <Reveal key={section.key} delayMs={index * STAGGER_MS}>
        {section}
      </Reveal>
    ));
}

/** For a very short run, Discard is the main action. */
function SummaryButtons({ run, saveRun }: { run: Run; saveRun: Action }): ReactNode {
  const discardRun = useDiscardRun(run.id);
  const playHaptic = usePlayHaptic();
  const isShort = isVeryShortRun(run);

  function showNextPlan(): void {
    playHaptic('success');
    router.dismissTo('/coach');
    showToast('Run saved');
  }

  return (
    <View className="flex-row gap-2">
      <Button
        label="Discard"
        variant={isShort ? 'accent' : 'neutral'}
        isDisabled={saveRun.isPending}
        onPress={() => discardRun.mutate()}
        className={isShort ? 'flex-[2]' : 'flex-1'}
      />
      <Button
        label="Save"
        icon="checkmark"
        variant={isShort ? 'neutral' : 'accent'}
        isLoading={saveRun.isPending}
        onPress={() => saveRun.mutate(undefined, { onSuccess: showNextPlan })}
        className={isShort ? 'flex-1' : 'flex-[2]'}
      />
    </View>
  );
}

/** Post-run mode. The run can be saved even when the coach's part fails to load. */
export function RunSummary({ run, trace }: { run: Run; trace: Trace }): ReactNode {
  const { preview, setSessionType, saveRun } = usePostRun();
  const advice = isVeryShortRun(run) ? undefined : preview.data;
  const { refetch: reloadPreview } = preview;
  const isPreviewOutdated = preview.isSuccess && preview.data.run.avgHr !== run.avgHr;

  // A heart rate that arrives late from the health store can change the session type and the tips.
  useEffect(() => {
    if (isPreviewOutdated) void reloadPreview();
  }, [isPreviewOutdated, reloadPreview]);

  return (
    <ScrollScreen footer={<SummaryButtons run={run} saveRun={saveRun} />}>
      {preview.isPending ? (
        <Skeleton heights={[196, 76, 216]} />
      ) : (
        <StaggeredSections>
          {isVeryShortRun(run) && <ShortRunHeader />}
          {advice && <Celebration message={advice.message} />}
          {preview.isError && (
            <View className="gap-3">
              <Header overline="Run complete" title={getRunTitle(run)} />
              <Notice
                tone="warning"
                message="Couldn't load your recovery tips. You can still save the run."
                action={{ label: 'Retry', onPress: reloadPreview }}
              />
            </View>
          )}
          <MainRunStats run={run} />
          <TraceMap runId={run.id} trace={trace} />
          {advice && <RecoveryTips tips={advice.message.tips} />}
          {advice && <SessionTypePicker value={advice.sessionType} onChange={setSessionType} />}
          <View className="gap-3">
            <DetailRunStats run={run} />
            <RunBookmarks runId={run.id} trace={trace} />
            <SplitsCard trace={trace} />
          </View>
        </StaggeredSections>
      )}
    </ScrollScreen>
  );
}
