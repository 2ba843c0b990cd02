import type { ReactNode } from 'react';
import { LibraryActions } from '@/components/podcasts/LibraryActions';
import { LibraryList } from '@/components/podcasts/LibraryList';
import { PodcastScreen } from '@/components/podcasts/PodcastScreen';
import { useMissingFileCheck } from '@/hooks/podcasts/useDownloads';
import { useRefreshOnOpen } from '@/hooks/podcasts/useFeeds';

export default function PodcastsScreen(): ReactNode {
  useRefreshOnOpen();
  useMissingFileCheck();
  return (
    <PodcastScreen actions={<LibraryActions />}>
      <LibraryList />
    </PodcastScreen>
  );
}
