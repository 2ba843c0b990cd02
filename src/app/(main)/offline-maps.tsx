import type { ReactNode } from 'react';
import { MapDownloadGuide } from '@/components/offlineMaps/MapDownloadGuide';
import { MapImportStatus } from '@/components/offlineMaps/MapImportStatus';
import { OfflineMapList } from '@/components/offlineMaps/OfflineMapList';
import { BackBar } from '@/components/ui/BackBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { ScrollScreen } from '@/components/ui/Screen';
import type { OfflineMap } from '@/domain/ways/types';
import { useOfflineMaps } from '@/hooks/maps/useOfflineMaps';
import { formatBytes, formatCount } from '@/utils/formatCount';
import { calculateSum } from '@/utils/math';

function describeStorage(maps: readonly OfflineMap[] = []): string {
  if (maps.length === 0) return 'On your phone';
  return `${formatCount(maps.length, 'map')} · ${formatBytes(calculateSum(maps.map((map) => map.sizeBytes)))}`;
}

export default function OfflineMapsScreen(): ReactNode {
  const query = useOfflineMaps();
  return (
    <ScrollScreen topBar={<BackBar />} footer={<MapImportStatus />}>
      <Header overline={describeStorage(query.data)} title="Offline maps" />
      <QueryState query={query} errorTitle="Couldn't load your maps" skeletonHeights={[112]}>
        {(maps) =>
          maps.length > 0 ? (
            <OfflineMapList maps={maps} />
          ) : (
            <EmptyState
              icon="map"
              title="No maps yet"
              message="Add your area to see paths without a connection, plan along them and hear their names at turns."
            />
          )
        }
      </QueryState>
      <MapDownloadGuide />
    </ScrollScreen>
  );
}
