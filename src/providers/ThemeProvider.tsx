import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { PALETTES, type ColorScheme, type Palette } from '@/constants/theme';
import type { Preferences } from '@/domain/profile/preferences';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

/** Tailwind's opacity modifiers need "r g b" channels instead of a hex color. */
function convertToChannels(hexColor: string): string {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16)).join(' ');
}

function createVariables(palette: Palette): ReturnType<typeof vars> {
  const entries = Object.entries(palette).map(([name, color]) => [`--${name}`, convertToChannels(color)]);
  return vars(Object.fromEntries(entries));
}

const VARIABLES = { dark: createVariables(PALETTES.dark), light: createVariables(PALETTES.light) };

export function ThemeProvider({
  appearance,
  children,
}: PropsWithChildren<{ appearance: Preferences['appearance'] }>): ReactNode {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1" style={VARIABLES[scheme]}>
        <View className="flex-1 bg-background">{children}</View>
      </View>
    </ColorSchemeContext>
  );
}
