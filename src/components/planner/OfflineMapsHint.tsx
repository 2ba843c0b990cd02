import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableArea } from '@/components/ui/PressableArea';
import type { Coordinate } from '@/domain/geo/coordinate';
import { useMapCoverage } from '@/hooks/maps/useMapCoverage';

const HINT = 'Add an offline map to snap here';

/** Renders nothing where an offline map covers `center`. */
export function OfflineMapsHint({ center }: { center: Coordinate }): ReactNode {
  const hasCoverage = useMapCoverage(center) ?? true;
  if (hasCoverage) return null;
  return (
    <PressableArea
      aria-label={HINT}
      onPress={() => router.navigate('/offline-maps')}
      className="max-w-full flex-row items-center gap-2 self-center rounded-full border border-edge bg-surface pl-4 pr-3"
    >
      <Icon name="map" size={16} tone="info" />
      <AppText variant="caption" tone="secondary" className="shrink">
        {HINT}
      </AppText>
      <Icon name="chevron-forward" size={14} tone="secondary" />
    </PressableArea>
  );
}
