import { useState, type ReactNode } from 'react';
import type { OfflineMap } from '@/domain/ways/types';
import { AppMap } from '../map/AppMap';
import { Card } from '../ui/Card';
import { Sheet } from '../ui/Sheet';
import { OfflineMapCard } from './OfflineMapCard';

export function OfflineMapList({ maps }: { maps: readonly OfflineMap[] }): ReactNode {
  const [openMap, setOpenMap] = useState<OfflineMap | null>(null);
  return (
    <>
      {maps.map((map) => (
        <OfflineMapCard key={map.id} map={map} onPress={() => setOpenMap(map)} />
      ))}
      {openMap && (
        <Sheet title={openMap.name} onClose={() => setOpenMap(null)}>
          <Card isPadded={false} className="overflow-hidden">
            <AppMap
              label={`Map of ${openMap.name}`}
              className="h-[440px]"
              focus={{ mode: 'fit', points: openMap.outline }}
              lines={[{ id: 'outline', kind: 'straight', points: openMap.outline }]}
            />
          </Card>
        </Sheet>
      )}
    </>
  );
}
