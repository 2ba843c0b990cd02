import { BlurView } from 'expo-blur';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '@/constants/motion';
import { useLayoutSize } from '@/hooks/useLayout';
import { useThemeScheme } from '@/hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { PressableArea } from '../ui/PressableArea';

/** The tabs by route name, in order. */
export const TABS: Record<string, { title: string; icon: IconName }> = {
  index: { title: 'Routes', icon: 'map' },
  run: { title: 'Run', icon: 'navigate' },
  coach: { title: 'Coach', icon: 'pulse' },
  settings: { title: 'Settings', icon: 'settings' },
};

export function FloatingTabBar({ state, navigateToTab }: BottomTabBarProps): ReactNode {
  const scheme = useThemeScheme();
  const [{ width }, handleLayout] = useLayoutSize();
  const tabWidth = width / state.routes.length;
  const selectedIndex = state.index;
  const pillIndex = useDerivedValue(() => withTiming(selectedIndex, { duration: MOTION_DURATION_MS.normal }));
  const pillStyle = useAnimatedStyle(() => ({ transform: [{ translateX: pillIndex.get() * tabWidth }] }));

  return (
    <View className="h-[72px] overflow-hidden rounded-dialog border-2 border-b-6 border-edge">
      <BlurView tint={scheme} intensity={40} style={StyleSheet.absoluteFill} />
      <View role="tablist" onLayout={handleLayout} className="flex-1 flex-row bg-surface/90">
        <Animated.View style={[{ position: 'absolute', top: 0, bottom: 0, width: tabWidth }, pillStyle]}>
          <View className="m-1.5 flex-1 rounded-2xl bg-accent-tint" />
        </Animated.View>
        {state.routes.map((route, index) => {
          const { title, icon } = TABS[route.name];
          const tone = index === selectedIndex ? 'accent' : 'secondary';
          return (
            <PressableArea
              key={route.key}
              role="tab"
              aria-label={title}
              aria-selected={index === selectedIndex}
              onPress={() => navigateToTab(route.key)}
              className="flex-1 items-center justify-center gap-0.5"
            >
              <Icon name={icon} size={22} tone={tone} />
              <AppText variant="tab" tone={tone} numberOfLines={1}>
                {title}
              </AppText>
            </PressableArea>
          );
        })}
      </View>
    </View>
  );
}
