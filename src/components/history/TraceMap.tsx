import { useMemo, type ReactNode } from 'react';
import type { Coordinate } from '@/domain/geo/coordinate';
import { createEndpointMarkers } from '@/domain/map/markers';
import type { Trace } from '@/domain/recording/types';
import { useRunBookmarks } from '@/hooks/routes/useBookmarks';
import { AppMap } from '../map/AppMap';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

interface TraceMapProps {
  runId: string;
  trace: Trace;
  /** The position that a chart is scrubbed to. */
  cursor?: Coordinate | null;
}

export function TraceMap({ runId, trace, cursor }: TraceMapProps): ReactNode {
  const points = useMemo(() => trace.flat(), [trace]);
  const bookmarks = useRunBookmarks(runId).data;

  if (points.length === 0) {
    return (
      <RowGroup>
        <ListRow
          icon="map"
          tone="info"
          label="No GPS track"
          description="No position was recorded during this run."
        />
      </RowGroup>
    );
  }
  return (
    <Card isPadded={false}>
      <AppMap
        label="Map of the run"
        className="h-52 rounded-b-[13px] rounded-t-2xl"
        isInScrollView
        focus={{ mode: 'fit', points }}
        lines={trace.map((segment, index) => ({ id: `segment:${index}`, kind: 'route', points: segment }))}
        markers={createEndpointMarkers(points)}
        cursor={cursor}
        bookmarks={bookmarks}
      />
    </Card>
  );
}
