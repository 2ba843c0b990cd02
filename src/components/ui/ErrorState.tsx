import type { ReactNode } from 'react';
import { getErrorMessage } from '@/utils/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  error: unknown;
  /** Shown when `error` has no message for the runner. */
  fallbackMessage?: string;
  onRetry: () => void;
}

export function ErrorState({
  title,
  error,
  fallbackMessage = 'Nothing was lost. Your data is still on this phone.',
  onRetry,
}: ErrorStateProps): ReactNode {
  return (
    <EmptyState icon="warning" tone="danger" title={title} message={getErrorMessage(error, fallbackMessage)}>
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
