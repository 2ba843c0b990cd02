import type { ReactNode } from 'react';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { EpisodeStatus } from '@/domain/podcasts/episodeStatus';

export function EpisodeProgressBar({ type, fraction }: NonNullable<EpisodeStatus['progress']>): ReactNode {
  return type === 'download' ? (
    <ProgressBar label="Download progress" tone="info" fraction={fraction} />
  ) : (
    <ProgressBar label="Listening progress" fraction={fraction} />
  );
}
