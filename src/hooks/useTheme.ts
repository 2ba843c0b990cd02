import { use } from 'react';
import { PALETTES, type ColorScheme, type Palette } from '@/constants/theme';
import { ColorSchemeContext } from '@/providers/ThemeProvider';

export function useThemeScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

/** Color values for SVG and for props that take no `className`. */
export function usePalette(): Palette {
  return PALETTES[useThemeScheme()];
}
