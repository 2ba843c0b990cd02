import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { AppText, type TextVariant } from './AppText';
import { Card } from './Card';

interface StatProps {
  value: string;
  label: string;
  variant?: TextVariant;
  tone?: Tone;
}

/** A number above its label. Stats in a row share the free width. */
export function Stat({ value, label, variant = 'number', tone }: StatProps): ReactNode {
  return (
    <View accessible role="group" aria-label={`${value} ${label}`} className="shrink grow items-center">
      <AppText variant={variant} tone={tone} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="overline" tone="secondary" numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

export function StatCard({ children }: PropsWithChildren): ReactNode {
  return (
    <Card isPadded={false} className="flex-row gap-1 px-2 py-3">
      {children}
    </Card>
  );
}
