import { DarkTheme, DefaultTheme, Stack, ThemeProvider, type Theme } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PALETTES, type Palette } from '@/constants/theme';
import { useThemeScheme } from '@/hooks/useTheme';

/** The theme's background fills each screen, and the native container that shows during a transition. */
function createNavigationTheme(baseTheme: Theme, { background }: Palette): Theme {
  return { ...baseTheme, colors: { ...baseTheme.colors, background } };
}

const NAVIGATION_THEMES = {
  dark: createNavigationTheme(DarkTheme, PALETTES.dark),
  light: createNavigationTheme(DefaultTheme, PALETTES.light),
};

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26, a swipe anywhere goes back by default, which competes with maps, charts and sliders.
  fullScreenGestureEnabled: false,
};

/**
 * A stack without native headers: each screen draws its own. It measures its own safe area, so a banner
 * above it takes over the top inset.
 */
export function ThemedStack({ children }: PropsWithChildren): ReactNode {
  return (
    <ThemeProvider value={NAVIGATION_THEMES[useThemeScheme()]}>
      <SafeAreaProvider>
        <Stack screenOptions={SCREEN_OPTIONS}>{children}</Stack>
      </SafeAreaProvider>
    </ThemeProvider>
  );
}
