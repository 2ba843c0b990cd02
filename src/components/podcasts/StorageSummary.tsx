import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Stat, StatCard } from '@/components/ui/Stat';
import { SwitchRow } from '@/components/ui/Switch';
import { getRemainingS } from '@/domain/player/playback';
import { useDeletePlayed, type DownloadOverview } from '@/hooks/podcasts/useDownloads';
import { usePreference } from '@/hooks/useSettings';
import { formatBytes, formatCount, formatInteger } from '@/utils/formatCount';
import { formatDuration } from '@/utils/formatDuration';
import { calculateSum } from '@/utils/math';

export function StorageSummary({ downloadedEpisodes, storageUsedBytes }: DownloadOverview): ReactNode {
  const [asksBeforeMobileData, setAsksBeforeMobileData] = usePreference('askBeforeMobileData');
  const deletePlayed = useDeletePlayed();
  const playedEpisodes = downloadedEpisodes.filter((episode) => episode.isPlayed);
  const unplayedEpisodes = downloadedEpisodes.filter((episode) => !episode.isPlayed);
  const unplayedS = calculateSum(unplayedEpisodes.map((episode) => getRemainingS(episode) ?? 0));
  return (
    <>
      {downloadedEpisodes.length > 0 && (
        <StatCard>
          <Stat value={formatBytes(storageUsedBytes)} label="Used" tone="accent" />
          <Stat
            value={formatInteger(downloadedEpisodes.length)}
            label={downloadedEpisodes.length === 1 ? 'Episode' : 'Episodes'}
          />
          <Stat value={formatDuration(unplayedS)} label="To hear" />
        </StatCard>
      )}
      <RowGroup>
        <SwitchRow
          icon="cellular"
          label="Ask before using mobile data"
          value={asksBeforeMobileData}
          onChange={setAsksBeforeMobileData}
        />
        {playedEpisodes.length > 0 && (
          <ListRow
            icon="trash-outline"
            tone="danger"
            label="Delete played"
            value={formatCount(playedEpisodes.length, 'episode')}
            trailing={null}
            onPress={() => deletePlayed.mutate(playedEpisodes)}
          />
        )}
      </RowGroup>
    </>
  );
}
