import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

/** The label above a form control and the hint or error below it. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>): ReactNode {
  return (
    <View className="gap-2">
      <AppText variant="overline" tone="secondary" className="px-1">
        {label}
      </AppText>
      {children}
      {error !== undefined && <ErrorText message={error} className="px-1" />}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" tone="secondary" className="px-1">
          {hint}
        </AppText>
      )}
    </View>
  );
}
