import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MiniPlayer } from '@/components/player/MiniPlayer';
import { DockScrim } from '@/components/root/DockScrim';
import { FloatingTabBar, TABS } from '@/components/root/FloatingTabBar';
import { useBottomPadding, useLayoutSize } from '@/hooks/useLayout';
import { DockHeightContext } from '@/providers/layoutContexts';

export default function TabsLayout(): ReactNode {
  const bottom = useBottomPadding();
  const [dockSize, handleDockLayout] = useLayoutSize();
  const dockHeight = dockSize.height + bottom;

  return (
    <DockHeightContext value={dockHeight}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => (
          <>
            <DockScrim height={dockHeight} />
            <View onLayout={handleDockLayout} className="absolute inset-x-4 gap-2" style={{ bottom }}>
              <MiniPlayer />
              <FloatingTabBar {...props} />
            </View>
          </>
        )}
      >
        {Object.keys(TABS).map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </DockHeightContext>
  );
}
