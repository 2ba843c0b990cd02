import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { BackBar, Header } from '@/components/ui/Header';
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
      <AppText tone="secondary" className="px-1">
        Choose where the coach sends your workouts.
      </AppText>
      <WatchPicker value={watch} onChange={setWatch} />
      {watch && (
        <>
          <WatchInstructions watch={watch} />
          <Button label="Forget watch" variant="neutral" onPress={() => setWatch(null)} />
        </>
      )}
    </ScrollScreen>
  );
}
