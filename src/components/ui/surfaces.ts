import type { StatusTone, Tone } from '@/constants/theme';

/** The fill and edge of each raised surface, and the tone of the content on it. */
export const SURFACES = {
  neutral: { className: 'border-x-2 border-t-2 border-edge bg-surface', contentTone: 'primary' },
  accent: { className: 'border-accent-edge bg-accent-fill', contentTone: 'onFill' },
  warning: { className: 'border-warning-edge bg-warning-fill', contentTone: 'onFill' },
  danger: { className: 'border-danger-edge bg-danger-fill', contentTone: 'onFill' },
  accentOutline: { className: 'border-x-2 border-t-2 border-accent bg-surface', contentTone: 'accent' },
  dangerOutline: { className: 'border-x-2 border-t-2 border-danger-edge bg-surface', contentTone: 'danger' },
} satisfies Record<string, { className: string; contentTone: Tone }>;

export type SurfaceVariant = keyof typeof SURFACES;

export const TINT_CLASSES: Record<StatusTone, string> = {
  accent: 'bg-accent-tint',
  info: 'bg-info-tint',
  warning: 'bg-warning-tint',
  danger: 'bg-danger-tint',
};
