import type { ReactNode } from 'react';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { AppText } from './AppText';

/** A validation error, which screen readers speak when it appears. */
export function ErrorText({ message, className }: { message: string; className?: string }): ReactNode {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="caption" tone="danger" className={className}>
      {message}
    </AppText>
  );
}
