import palettes from './palettes.json';

export type ColorScheme = 'dark' | 'light';
export type ColorName = keyof typeof palettes.dark;
export type Palette = Record<ColorName, string>;

/** JSON, so that `tailwind.config.js` derives its color classes from the same values. */
export const PALETTES: Record<ColorScheme, Palette> = palettes;

/** Colors with a matching tint for backgrounds. */
export type StatusTone = 'accent' | 'info' | 'warning' | 'danger';
/** Colors of text and icons. `onFill` is for the `*Fill` backgrounds. */
export type Tone = StatusTone | 'primary' | 'secondary' | 'onFill';

/** The background class of each heart-rate zone. */
export const ZONE_FILL_CLASSES = {
  1: 'bg-map-trace',
  2: 'bg-info-fill',
  3: 'bg-accent-fill',
  4: 'bg-warning-fill',
  5: 'bg-danger-fill',
};

export const GUTTER = 16;
export const ITEM_GAP = 12;
