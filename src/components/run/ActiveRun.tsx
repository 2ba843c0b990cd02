import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useElapsedTime } from '@/hooks/run/useElapsedTime';
import { useBottomPadding, useLayoutSize } from '@/hooks/useLayout';
import type { RunSnapshot } from '@/store/activeRunStore';
import { MiniPlayer } from '../player/MiniPlayer';
import { Screen } from '../ui/Screen';
import { CueCard } from './CueCard';
import { ElevationPanel } from './ElevationPanel';
import { LiveMap } from './LiveMap';
import { LiveMetrics } from './LiveMetrics';
import { RunButtons } from './RunButtons';
import { hasNotice, RunNotice } from './RunNotice';
import { RunTopBar } from './RunTopBar';

/** Below this height, cards and gaps shrink so that the map stays usable. */
const MIN_REGULAR_HEIGHT = 740;

/** The Run screen. It never scrolls: the map or the elevation profile takes the height that is left. */
export function ActiveRun({ run }: { run: RunSnapshot }): ReactNode {
  const paddingBottom = useBottomPadding();
  const [{ height }, handleLayout] = useLayoutSize();
  const [isProfileShown, setIsProfileShown] = useState(false);
  const elapsedS = useElapsedTime(run.timer);
  const isCompact = height < MIN_REGULAR_HEIGHT;
  const hasRoomForPlayer = !isCompact || !hasNotice(run);

  return (
    <Screen ignoresKeyboard>
      <View onLayout={handleLayout} className="flex-1" style={{ paddingBottom }}>
        <RunTopBar
          run={run}
          isProfileShown={isProfileShown}
          onToggleProfile={() => setIsProfileShown(!isProfileShown)}
        />
        <View className={`flex-1 px-4 ${isCompact ? 'gap-1.5' : 'gap-2.5'}`}>
          <CueCard run={run} elapsedS={elapsedS} isCompact={isCompact} />
          <RunNotice run={run} />
          {isProfileShown && run.route && run.progress ? (
            <ElevationPanel route={run.route} progress={run.progress} />
          ) : (
            <LiveMap run={run} />
          )}
          <LiveMetrics run={run} elapsedS={elapsedS} isCompact={isCompact} />
          {hasRoomForPlayer && <MiniPlayer showsPlaceholder={!isCompact} />}
          <RunButtons isPaused={run.status === 'paused'} />
        </View>
      </View>
    </Screen>
  );
}
