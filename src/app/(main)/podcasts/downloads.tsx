import type { ReactNode } from 'react';
import { DownloadList } from '@/components/podcasts/DownloadList';
import { PodcastScreen } from '@/components/podcasts/PodcastScreen';
import { useMissingFileCheck } from '@/hooks/podcasts/useDownloads';

export default function DownloadsScreen(): ReactNode {
  useMissingFileCheck();
  return (
    <PodcastScreen>
      <DownloadList />
    </PodcastScreen>
  );
}
