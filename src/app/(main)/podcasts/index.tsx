import type { ReactNode } from 'react';
import { LibraryList } from '@/components/podcasts/LibraryList';
import { OpmlMenu } from '@/components/podcasts/OpmlMenu';
import { PodcastScreen } from '@/components/podcasts/PodcastScreen';
import { RefreshButton } from '@/components/podcasts/RefreshControls';
import { useMissingFileCheck } from '@/hooks/podcasts/useDownloads';
import { useRefreshOnOpen } from '@/hooks/podcasts/useFeeds';

export default function PodcastsScreen(): ReactNode {
  useRefreshOnOpen();
  useMissingFileCheck();
  return (
    <PodcastScreen
      actions={
        <>
          <RefreshButton />
          <OpmlMenu />
        </>
      }
    >
      <LibraryList />
    </PodcastScreen>
  );
}
