import type { ReactNode } from 'react';
import { BackBar } from '@/components/ui/BackBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { WatchInstructions } from '@/components/watch/WatchInstructions';
import { WatchPicker } from '@/components/watch/WatchPicker';
import { useSelectedWatch } from '@/hooks/health/useDeviceStatusTexts';
import { usePreference } from '@/hooks/useSettings';

export default function WatchScreen(): ReactNode {
  const watch = useSelectedWatch();
  const [, setWatch] = usePreference('watch');

  return (
    <ScrollScreen topBar={<BackBar />}>
      <Header overline="Settings" title="Your watch" />
      <WatchPicker value={watch} onChange={setWatch} />
      {watch ? (
        <>
          <WatchInstructions watch={watch} />
          <Button label="Forget watch" variant="neutral" onPress={() => setWatch(null)} />
        </>
      ) : (
        <EmptyState
          icon="watch"
          title="Not paired"
          message="Choose your watch to take the coach's workouts with you."
        />
      )}
    </ScrollScreen>
  );
}
