import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useDownloadCount, useDownloadOverview, type DownloadOverview } from '@/hooks/podcasts/useDownloads';
import { formatBytes, formatCount } from '@/utils/formatCount';

function describeStorage({ downloadedEpisodes, storageUsedBytes }: DownloadOverview): string {
  if (downloadedEpisodes.length === 0) return 'Nothing downloaded yet';
  return `${formatCount(downloadedEpisodes.length, 'episode')} · ${formatBytes(storageUsedBytes)}`;
}

export function DownloadsLink(): ReactNode {
  const overview = useDownloadOverview().data;
  const failedCount = useDownloadCount('failed');
  const queuedCount = overview?.queuedEpisodes.length ?? 0;
  const queueText = failedCount > 0 ? `${failedCount} failed` : `${queuedCount} in queue`;
  return (
    <RowGroup>
      <ListRow
        icon="arrow-down-circle"
        label="Downloads"
        description={overview && describeStorage(overview)}
        value={queuedCount > 0 ? queueText : undefined}
        valueTone={failedCount > 0 ? 'danger' : 'info'}
        onPress={() => router.navigate('/podcasts/downloads')}
      />
    </RowGroup>
  );
}
