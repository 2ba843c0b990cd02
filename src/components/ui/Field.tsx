import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

/** The label above a form control and the hint or error below it. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>): ReactNode {
  const note = error ?? hint;
  return (
    <View className="gap-2">
      <AppText variant="overline" tone="secondary" className="px-1">
        {label}
      </AppText>
      {children}
      {note !== undefined && (
        <AppText
          variant="caption"
          tone={error ? 'danger' : 'secondary'}
          role={error ? 'alert' : undefined}
          className="px-1"
        >
          {note}
        </AppText>
      )}
    </View>
  );
}
