import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import type { Tone } from '@/constants/theme';

/** `maxScale` limits the system text size: large type is already legible and has less room to grow. */
const VARIANTS = {
  title: { className: 'text-[36px] font-bold leading-[42px] tracking-[-1px]', maxScale: 1.15 },
  heading: { className: 'text-[26px] font-bold leading-[31px] tracking-[-0.6px]', maxScale: 1.25 },
  subheading: { className: 'text-[21px] font-bold leading-[26px] tracking-[-0.4px]', maxScale: 1.3 },
  cardTitle: { className: 'text-[18px] font-bold leading-[23px] tracking-[-0.3px]', maxScale: 1.5 },
  label: { className: 'text-[15px] font-bold leading-[20px] tracking-[-0.1px]', maxScale: 1.6 },
  body: { className: 'text-[15px] leading-[22px]', maxScale: 2 },
  caption: { className: 'text-[13px] leading-[18px]', maxScale: 1.8 },
  overline: { className: 'text-[12px] uppercase leading-[16px] tracking-[2px]', maxScale: 1.3 },
  button: { className: 'text-[14px] font-bold uppercase leading-[18px] tracking-[1px]', maxScale: 1.3 },
  chip: { className: 'text-[12px] font-bold uppercase leading-[16px] tracking-[0.8px]', maxScale: 1.3 },
  tab: { className: 'text-[12px] font-medium uppercase leading-[16px]', maxScale: 1.1 },
  metricHero: { className: 'font-mono text-[56px] leading-[64px] tracking-[-2px]', maxScale: 1 },
  metric: { className: 'font-mono text-[48px] leading-[56px] tracking-[-2px]', maxScale: 1 },
  numberLarge: { className: 'font-mono text-[34px] leading-[40px] tracking-[-1px]', maxScale: 1.1 },
  number: { className: 'font-mono text-[22px] leading-[28px] tracking-[-0.8px]', maxScale: 1.15 },
  numberSmall: { className: 'font-mono text-[14px] leading-[20px] tracking-[-0.3px]', maxScale: 1.4 },
};

const TONE_CLASSES: Record<Tone, string> = {
  primary: 'text-primary',
  secondary: 'text-secondary',
  onFill: 'text-on-fill',
  accent: 'text-accent',
  info: 'text-info',
  warning: 'text-warning',
  danger: 'text-danger',
};

export type TextVariant = keyof typeof VARIANTS;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** Layout and alignment only. Size and color come from `variant` and `tone`. */
  className?: string;
}

export function AppText({
  variant = 'body',
  tone = 'primary',
  className = '',
  ...props
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={VARIANTS[variant].maxScale}
      className={`${VARIANTS[variant].className} ${TONE_CLASSES[tone]} ${className}`}
      {...props}
    />
  );
}
