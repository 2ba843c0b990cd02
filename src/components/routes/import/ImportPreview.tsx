import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { AppMap } from '@/components/map/AppMap';
import { BackBar } from '@/components/ui/BackBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/Screen';
import { Stat } from '@/components/ui/Stat';
import { TextField } from '@/components/ui/TextField';
import { createEndpointMarkers } from '@/domain/map/markers';
import { useSaveGpxRoute } from '@/hooks/routes/useGpxImport';
import { useRouteNameForm } from '@/hooks/routes/useRouteNameForm';
import { useUnits } from '@/hooks/useSettings';
import type { GpxPreview } from '@/services/routes/gpxFiles';
import { formatCount, formatInteger } from '@/utils/formatCount';
import { formatDistanceAhead } from '@/utils/formatDistance';
import type { Units } from '@/utils/units';
import { RouteStats } from '../RouteStats';

function describeGaps(gapsM: number[], units: Units): string {
  const longestGap = formatDistanceAhead(
    gapsM.reduce((maxM, gapM) => Math.max(maxM, gapM)),
    units,
  );
  return gapsM.length === 1
    ? `The merged tracks have a gap of ${longestGap}. The route crosses it in a straight line.`
    : `The merged tracks have ${formatCount(gapsM.length, 'gap')} of up to ${longestGap}. The route crosses them in straight lines.`;
}

function describeWaypoints(count: number): string {
  return `${formatCount(count, 'waypoint')} will be saved as ${count === 1 ? 'a bookmark' : 'bookmarks'}.`;
}

export function ImportPreview({ preview }: { preview: GpxPreview }): ReactNode {
  const { points, waypoints, gapsM } = preview;
  const units = useUnits();
  const bookmarks = useMemo(
    () => waypoints.map(({ lat, lon, type }, index) => ({ id: String(index), lat, lon, type })),
    [waypoints],
  );
  const saveRoute = useSaveGpxRoute(preview);
  const { control, submitForm } = useRouteNameForm(preview.name, (name) =>
    saveRoute.mutate(name, { onSuccess: ({ id }) => router.replace(`/route/${id}`) }),
  );

  return (
    <ScrollScreen
      topBar={<BackBar />}
      footer={
        <Button label="Save route" icon="checkmark" isLoading={saveRoute.isPending} onPress={submitForm} />
      }
    >
      <Header overline="GPX import" title="Preview" />
      <TextField control={control} name="name" label="Route name" enterKeyHint="done" />
      <RouteStats route={preview}>
        <Stat value={formatInteger(points.length)} label="points" />
      </RouteStats>
      {gapsM.length > 0 && <Notice icon="warning" tone="warning" message={describeGaps(gapsM, units)} />}
      {waypoints.length > 0 && <Notice icon="bookmark" message={describeWaypoints(waypoints.length)} />}
      <Card isPadded={false} className="min-h-56 grow overflow-hidden">
        <AppMap
          label="Map of the imported route"
          className="flex-1"
          focus={{ mode: 'fit', points }}
          lines={[{ id: 'route', kind: 'route', points }]}
          markers={createEndpointMarkers(points)}
          bookmarks={bookmarks}
          isInScrollView
        />
      </Card>
    </ScrollScreen>
  );
}
